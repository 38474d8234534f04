import { createContext, useContext } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../styles';
import { AppButton } from './AppButton';
import { AppText } from './AppText';
import { IconDisc } from './IconDisc';

function TextStatusView({ icon, tone = 'blue', title, message, actionTitle, onAction }) {
  return (
    <View style={styles.container}>
      <IconDisc icon={icon} tone={tone} size="large" />
      <AppText variant="heading" centered style={styles.text}>
        {title}
      </AppText>
      {message ? (
        <AppText muted centered style={styles.text}>
          {message}
        </AppText>
      ) : null}
      {actionTitle && <AppButton title={actionTitle} onPress={onAction} />}
    </View>
  );
}

/** The component that renders each StatusView. A child's screens provide one that is read aloud. */
export const StatusViewContext = createContext(null);

/** An empty, error or offline state: an icon, a line and the next action. */
export function StatusView(statusProps) {
  const Component = useContext(StatusViewContext) ?? TextStatusView;
  return <Component {...statusProps} />;
}

export function LoadingView({ label = 'Loading' }) {
  return (
    <View style={styles.container}>
      <ActivityIndicator size="large" color={colors.primary} aria-label={label} />
    </View>
  );
}

export function OfflineView({
  message = 'This will load as soon as you are back online.',
  ...rest
}) {
  return (
    <StatusView
      icon="cloud-offline"
      tone="gray"
      title="You're offline"
      message={message}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.xl,
  },
  text: { maxWidth: 360 },
});
