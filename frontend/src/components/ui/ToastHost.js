import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { speakText } from '../../platform/speech';
import { getSession } from '../../stores/sessionStore';
import { colors, sizes, spacing } from '../../styles';
import { TipCard } from './TipCard';

const TOAST_RENDERERS = {
  success: ({ text1, text2, props, isVisible }) =>
    isVisible && <TipCard title={text1} message={text2} style={styles.toast} {...props} />,
};

export function showToast(title, { message, icon = 'checkmark-circle', tone = 'green' } = {}) {
  Toast.show({ text1: title, text2: message, props: { icon, tone } });
}

/**
 * Reports a failed action, and reads `title` aloud to a child. `error.message` must be written for
 * users, as an ApiError's is.
 */
export function showErrorToast(title, error) {
  showToast(title, { message: error?.message, icon: 'alert-circle', tone: 'amber' });
  if (getSession()?.user.kind === 'child') speakText(`${title}. Ask a grown-up to help.`);
}

export function ToastHost() {
  const insets = useSafeAreaInsets();
  return <Toast config={TOAST_RENDERERS} topOffset={insets.top + sizes.header + spacing.sm} />;
}

const styles = StyleSheet.create({
  toast: { width: '92%', maxWidth: sizes.formMaxWidth, borderWidth: 1, borderColor: colors.border },
});
