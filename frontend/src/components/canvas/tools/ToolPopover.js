import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { cardShadow, colors, radii, spacing } from '../../../styles';
import { AppText, IconButton, ModalBackdrop, OverlayModal } from '../../ui';

const SIDE_TOOLBAR_CLEARANCE = 80;

/** A panel beside the toolbar at `edge`. It has no scrim, so that changes to the picture show. */
export function ToolPopover({ title, edge, size, onClose, children }) {
  const { top, right, bottom, left } = useSafeAreaInsets();
  const margins = { marginTop: top, marginRight: right, marginBottom: bottom, marginLeft: left };
  return (
    <OverlayModal label={title} onClose={onClose}>
      <View style={[styles.frame, styles[edge], margins]}>
        <View style={[styles.card, edge === 'bottom' && styles.sheet]}>
          <View style={styles.header}>
            <AppText role="heading" variant="strong">
              {title}
            </AppText>
            <IconButton
              icon="close"
              label={`Close ${title.toLowerCase()}`}
              size={size}
              onPress={onClose}
            />
          </View>
          <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
        </View>
        <ModalBackdrop onPress={onClose} />
      </View>
    </OverlayModal>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, justifyContent: 'center', padding: spacing.sm },
  bottom: { justifyContent: 'flex-end' },
  left: { alignItems: 'flex-start', paddingLeft: SIDE_TOOLBAR_CLEARANCE },
  right: { alignItems: 'flex-end', paddingRight: SIDE_TOOLBAR_CLEARANCE },
  card: {
    zIndex: 1,
    width: 380,
    flexShrink: 1,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    ...cardShadow,
  },
  sheet: { width: '100%', maxHeight: '64%' },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: spacing.xs,
    paddingLeft: spacing.md,
  },
  content: { padding: spacing.md, paddingTop: 0, gap: spacing.sm },
});
