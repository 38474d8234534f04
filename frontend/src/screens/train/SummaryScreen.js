import { StyleSheet, View } from 'react-native';
import { AppButton, AppText, GradientView, IconDisc, Screen } from '../../components/ui';
import { useLayout } from '../../hooks/useLayout';
import { cardShadow, colors, radii, sizes, spacing } from '../../styles';

/**
 * The page before or after rounds: a banner (`icon`, `headline`, `message`) with `overview` under it,
 * then `children`, which move to a second column on a landscape tablet. `actions` lists the props
 * of the buttons that stay in view.
 */
export function SummaryScreen({ title, icon, headline, message, overview, actions, children }) {
  const { isTablet, isLandscape } = useLayout();
  const hasColumns = isTablet && isLandscape;
  const columnStyle = [styles.stack, hasColumns && styles.fill];
  const footer = (
    <View style={[styles.actions, isLandscape && styles.actionRow]}>
      {actions.map((buttonProps) => (
        <AppButton key={buttonProps.title} {...buttonProps} style={styles.action} />
      ))}
    </View>
  );
  return (
    <Screen title={title} back="close" footer={footer}>
      <View style={[styles.stack, hasColumns && styles.columns]}>
        <View style={columnStyle}>
          <GradientView gradient="brand" style={styles.banner}>
            <IconDisc icon={icon} tone="white" />
            <View style={styles.fill}>
              <AppText role="heading" aria-level={2} variant="title" color={colors.textOnColor}>
                {headline}
              </AppText>
              <AppText variant="small" color={colors.textOnColor}>
                {message}
              </AppText>
            </View>
          </GradientView>
          {overview}
        </View>
        <View style={columnStyle}>{children}</View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  stack: { gap: spacing.lg },
  columns: { flexDirection: 'row' },
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    ...cardShadow,
  },
  actions: { width: '100%', maxWidth: sizes.formMaxWidth, alignSelf: 'center', gap: spacing.sm },
  actionRow: { flexDirection: 'row-reverse' },
  action: { flexGrow: 1 },
});
