import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, sizes, spacing } from '../../styles';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { ModalBackdrop, OverlayModal } from './OverlayModal';

const MAX_WIDTHS = { medium: sizes.formMaxWidth, large: 760 };

export function Dialog({ visible = true, title, size = 'medium', onClose, children }) {
  const insets = useSafeAreaInsets();
  const cardStyle = {
    maxWidth: MAX_WIDTHS[size],
    marginTop: insets.top + spacing.lg,
    marginBottom: insets.bottom + spacing.lg,
  };
  return (
    <OverlayModal visible={visible} label={title} onClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <View style={[styles.card, cardStyle]}>
          <View style={styles.header}>
            <AppText role="heading" variant="heading" style={styles.title}>
              {title}
            </AppText>
            <IconButton icon="close" label="Close dialog" onPress={onClose} />
          </View>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        </View>
        <ModalBackdrop onPress={onClose} />
      </KeyboardAvoidingView>
    </OverlayModal>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.scrim,
  },
  card: {
    zIndex: 1,
    width: '100%',
    flexShrink: 1,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
  },
  title: { flex: 1 },
  content: { padding: spacing.lg, paddingTop: spacing.xs, gap: spacing.md },
});
