import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { colors, sizes, spacing } from '../../styles';
import { TipCard } from './TipCard';

const TOAST_RENDERERS = {
  success: ({ text1, text2, props, isVisible }) =>
    isVisible && <TipCard title={text1} message={text2} style={styles.toast} {...props} />,
};

export function ToastHost() {
  const insets = useSafeAreaInsets();
  return <Toast config={TOAST_RENDERERS} topOffset={insets.top + sizes.header + spacing.sm} />;
}

const styles = StyleSheet.create({
  toast: { width: '92%', maxWidth: sizes.formMaxWidth, borderWidth: 1, borderColor: colors.border },
});
