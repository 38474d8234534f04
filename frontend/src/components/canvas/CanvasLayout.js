import { ScrollView, StyleSheet, View } from 'react-native';
import { spacing } from '../../styles';
import { useCanvasLayout } from './useCanvasLayout';

const FLEX_DIRECTIONS = { bottom: 'column', right: 'row', left: 'row-reverse' };
const MIN_PANEL_WIDTH = 250;

/**
 * Arranges a drawing screen around its canvas (`children`). In portrait `header` is above the
 * canvas and `footer` below; in landscape they share a side panel with `aside` between them.
 * The footer gets at least `footerHeight` and scrolls beyond its space, so that its content never
 * moves the canvas under the pen. The canvas stays mounted when the device rotates.
 */
export function CanvasLayout({ header, aside, footer, footerHeight = 96, toolbar, children }) {
  const { isLandscape, isCompact, toolbarEdge } = useCanvasLayout();
  const direction = { flexDirection: FLEX_DIRECTIONS[toolbarEdge] };
  const footerStyle = [styles.footer, isCompact && styles.compactFooter];
  return (
    <View style={[styles.fill, direction]}>
      <View style={[styles.fill, isLandscape && direction]}>
        {isLandscape ? (
          <ScrollView style={styles.panel} contentContainerStyle={styles.panelContent}>
            {header}
            <View style={styles.aside}>{aside}</View>
            <View style={footerStyle}>{footer}</View>
          </ScrollView>
        ) : (
          header
        )}
        <View style={[styles.canvas, isLandscape ? styles.fullHeight : styles.fullWidth]}>
          {children}
        </View>
        {!isLandscape && (
          <ScrollView
            style={[styles.footerScroll, { flexBasis: footerHeight }]}
            contentContainerStyle={footerStyle}
          >
            {footer}
          </ScrollView>
        )}
      </View>
      {toolbar}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  canvas: { aspectRatio: 1, flexShrink: 1 },
  fullWidth: { width: '100%', minWidth: '100%' },
  fullHeight: { height: '100%', minHeight: '100%' },
  panel: { flexGrow: 1, flexShrink: 0, flexBasis: MIN_PANEL_WIDTH },
  panelContent: { flexGrow: 1 },
  aside: { flexGrow: 1, justifyContent: 'center', gap: spacing.sm, paddingHorizontal: spacing.lg },
  footerScroll: { flexGrow: 1, flexShrink: 0 },
  footer: { padding: spacing.lg, gap: spacing.md },
  compactFooter: { padding: spacing.sm },
});
