import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../styles';
import { CanvasLayout, useCanvasLayout } from '../canvas';
import { RoundButton, SpeakButton } from './ChildButtons';
import { PopIn } from './PopIn';

const FOOTER_HEIGHTS = { row: 124, compact: 170, regular: 226 };

/**
 * The frame of a child's canvas (`children`): `progress` above it, and `prompt` with the buttons
 * below or beside it. `next` holds the props of the big button, which is green when `next.isReady`.
 */
export function ChildCanvasLayout({
  progress,
  aside,
  prompt,
  instruction,
  canUndo,
  onUndo,
  onShow,
  next: { isReady, ...nextProps },
  children,
}) {
  const { isCompact, isTablet, isLandscape, isLeftHanded } = useCanvasLayout();
  const isFooterRow = isTablet && !isLandscape;
  const stackedHeight = isCompact ? FOOTER_HEIGHTS.compact : FOOTER_HEIGHTS.regular;

  const footer = (
    <View style={[isCompact ? styles.compactFooter : styles.footer, isFooterRow && styles.row]}>
      <View style={[styles.prompt, !isCompact && styles.tallPrompt, isFooterRow && styles.fill]}>
        {prompt}
      </View>
      <View style={[styles.row, isFooterRow && styles.fill, isLeftHanded && styles.mirrored]}>
        <RoundButton
          icon="arrow-undo"
          label="Undo"
          color={colors.orange}
          disabled={!canUndo}
          onPress={onUndo}
        />
        <SpeakButton text={instruction} />
        <RoundButton
          icon="eye"
          label="Show me how"
          color={colors.purple}
          disabled={!onShow}
          onPress={onShow}
        />
        <PopIn key={isReady} initialScale={isReady ? 0.5 : 1}>
          <RoundButton
            icon="arrow-forward"
            label="Next"
            size="huge"
            variant={isReady ? 'success' : 'light'}
            {...nextProps}
          />
        </PopIn>
      </View>
    </View>
  );

  return (
    <CanvasLayout
      header={<View style={isCompact ? styles.compactHeader : styles.header}>{progress}</View>}
      aside={!isCompact && aside}
      footer={footer}
      footerHeight={isFooterRow ? FOOTER_HEIGHTS.row : stackedHeight}
    >
      {children}
    </CanvasLayout>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { padding: spacing.lg },
  compactHeader: { padding: spacing.sm },
  footer: { flexGrow: 1, justifyContent: 'space-evenly', gap: spacing.lg },
  compactFooter: { gap: spacing.sm },
  prompt: { justifyContent: 'center' },
  tallPrompt: { minHeight: 88 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  mirrored: { flexDirection: 'row-reverse' },
});
