import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../styles';
import { CanvasLayout, useCanvasLayout } from '../canvas';
import { GradientView, Picture } from '../ui';
import { RoundButton, SpeakButton } from './ChildButtons';
import { PopIn } from './PopIn';

const COMPACT_PROMPT_HEIGHT = 76;
const PROMPT_HEIGHT = 150;

function CanvasButtons({
  instruction,
  canUndo,
  onUndo,
  onShow,
  toolButton,
  next: { isReady, ...nextProps },
  style,
}) {
  const { isLeftHanded } = useCanvasLayout();
  return (
    <View style={[styles.buttons, isLeftHanded && styles.mirrored, style]}>
      <RoundButton
        icon="arrow-undo"
        label="Undo"
        color={colors.orange}
        disabled={!canUndo}
        onPress={onUndo}
      />
      <SpeakButton text={instruction} />
      {toolButton ?? (
        <RoundButton
          icon="eye"
          label="Show me how"
          color={colors.purple}
          disabled={!onShow}
          onPress={onShow}
        />
      )}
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
  );
}

/**
 * The frame of a child's canvas (`children`): `progress` above it, then `prompt` and the buttons,
 * with the Picture `picture` where there is room. `next` holds the props of the big button, which
 * turns green when `next.isReady`. `header` replaces the padded `progress`, and `toolButton`
 * replaces "Show me how".
 */
export function ChildCanvasLayout({ header, progress, picture, prompt, children, ...buttonProps }) {
  const { isCompact, isLandscape, toolbarEdge } = useCanvasLayout();
  const hasBottomBar = toolbarEdge === 'bottom';

  const promptWithButtons = (
    <View style={[styles.footer, !isLandscape && styles.footerRow]}>
      <View style={!isLandscape && styles.fill}>{prompt}</View>
      <CanvasButtons {...buttonProps} />
    </View>
  );
  const reference = (
    <GradientView gradient="drawing" style={styles.reference}>
      <Picture shapes={picture} style={styles.picture} />
    </GradientView>
  );

  return (
    <CanvasLayout
      header={
        header ?? <View style={isCompact ? styles.compactHeader : styles.header}>{progress}</View>
      }
      aside={picture && !isCompact && reference}
      footer={hasBottomBar ? prompt : promptWithButtons}
      footerHeight={isCompact ? COMPACT_PROMPT_HEIGHT : PROMPT_HEIGHT}
      toolbar={
        hasBottomBar && (
          <CanvasButtons style={isCompact ? styles.compactBar : styles.bar} {...buttonProps} />
        )
      }
    >
      {children}
    </CanvasLayout>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { padding: spacing.lg },
  compactHeader: { padding: spacing.sm },
  reference: { alignItems: 'center', padding: spacing.lg, borderRadius: radii.large },
  picture: { maxWidth: 320 },
  footer: { gap: spacing.lg },
  footerRow: { flexDirection: 'row', alignItems: 'center' },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  mirrored: { flexDirection: 'row-reverse' },
  bar: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xl },
  compactBar: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
