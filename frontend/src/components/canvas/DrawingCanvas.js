import { DEFAULT_LAYERS, MAIN_LAYER_ID } from '@sureline/core/drawing';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCurrentUser } from '../../stores/sessionStore';
import { colors } from '../../styles';
import { LoadedCanvas } from './canvasLoader';

const EMPTY_LIST = [];

export const DEFAULT_TOOL = { kind: 'ink', color: colors.ink, width: 8, layerId: MAIN_LAYER_ID };

/**
 * The canvas of lessons, trainers and rooms: the largest square that fits this view.
 * It is controlled: `onStroke(stroke)` reports a stroke, and the parent adds it to `strokes`.
 * docs/canvas.md lists the props, the mark formats and the methods of `ref`.
 */
export function DrawingCanvas({
  strokes = EMPTY_LIST,
  layers = DEFAULT_LAYERS,
  backdrop = EMPTY_LIST,
  marks = EMPTY_LIST,
  ghostPaths = EMPTY_LIST,
  tool,
  pressureEnabled,
  disabled = false,
  style,
  ...canvasProps
}) {
  const user = useCurrentUser();
  const [size, setSize] = useState(0);

  function handleLayout({ nativeEvent: { layout } }) {
    const nextSize = Math.floor(Math.min(layout.width, layout.height));
    // A screen covered by another can report zero size, and must keep its canvas.
    if (nextSize > 0) setSize(nextSize);
  }

  return (
    <View style={[styles.container, style]} onLayout={handleLayout} testID="canvas-container">
      {size > 0 && (
        <View style={[styles.paper, { width: size, height: size }]}>
          <LoadedCanvas
            size={size}
            strokes={strokes}
            layers={layers}
            backdrop={backdrop}
            marks={marks}
            ghostPaths={ghostPaths}
            tool={{ ...DEFAULT_TOOL, ...tool }}
            authorId={user?.id}
            pressureEnabled={pressureEnabled ?? user?.pressureEnabled ?? true}
            disabled={disabled}
            {...canvasProps}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  paper: {
    position: 'absolute',
    backgroundColor: colors.paper,
    boxShadow: `0 0 0 1px ${colors.paperEdge}`,
  },
});
