import { memo, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, sizes, spacing } from '../../../styles';
import { IconButton } from '../../ui';
import { useCanvasLayout } from '../useCanvasLayout';
import { BrushSizeIcon, BrushSizePanel, BrushSizeSlider } from './BrushSize';
import { ColorPicker, ColorSwatch } from './ColorPicker';
import { EraserIcon } from './EraserIcon';
import { ToolPopover } from './ToolPopover';

const BUTTON_DIAMETERS = { medium: sizes.target, large: sizes.childTarget };
const SLIDER_BUTTON_COUNT = 2;
const MIN_TRACK_WIDTH = 80;
const POPOVER_TITLES = { size: 'Brush size', color: 'Colours', layers: 'Layers' };

function KindButtons({ tools, kind, size, onChange }) {
  const getProps = (buttonKind) => ({
    size,
    selected: kind === buttonKind,
    onPress: () => onChange(buttonKind),
  });
  return (
    <>
      {tools.includes('brush') && (
        <IconButton
          icon={kind === 'ink' ? 'brush' : 'brush-outline'}
          label="Brush"
          {...getProps('ink')}
        />
      )}
      {tools.includes('lasso') && (
        <IconButton
          icon={kind === 'fill' ? 'color-fill' : 'color-fill-outline'}
          label="Lasso fill"
          {...getProps('fill')}
        />
      )}
      {tools.includes('eraser') && (
        <IconButton label="Eraser" {...getProps('erase')}>
          <EraserIcon
            size={size === 'large' ? 32 : 26}
            color={kind === 'erase' ? colors.primary : colors.text}
          />
        </IconButton>
      )}
    </>
  );
}

/**
 * The drawing tools, for the `toolbar` slot of CanvasLayout.
 *
 * `tools` lists which of 'brush', 'lasso', 'eraser', 'color' and 'layers' to offer; 'layers' opens
 * the node `layersPanel`. `onToolChange` receives the changed fields of `tool`. The redo and replay
 * buttons appear when their handlers are set. `size` is 'medium' or 'large'.
 */
export const Toolbar = memo(function Toolbar({
  tools = ['brush'],
  tool,
  palette,
  layersPanel,
  size = 'medium',
  canUndo,
  canRedo,
  onToolChange,
  onUndo,
  onRedo,
  onReplay,
}) {
  const { toolbarEdge, isLeftHanded, width: screenWidth, height } = useCanvasLayout();
  const [popover, setPopover] = useState(null);
  const buttonCount = tools.length + [onUndo, onRedo, onReplay].filter(Boolean).length;
  const trackWidth = screenWidth - (buttonCount + SLIDER_BUTTON_COUNT) * BUTTON_DIAMETERS[size];
  const hasInlineSlider = toolbarEdge === 'bottom' && trackWidth >= MIN_TRACK_WIDTH;
  // A side toolbar that would hide Undo below the screen's edge takes a second column.
  const columnHeight = (buttonCount + 1) * (BUTTON_DIAMETERS[size] + spacing.sm);
  const sideStyle =
    columnHeight > height - sizes.header
      ? [styles.grid, { width: 2 * (BUTTON_DIAMETERS[size] + spacing.xs) }]
      : styles.column;
  const isSizeDisabled = tool.kind === 'fill';

  function selectColor(color) {
    onToolChange({ color, kind: tool.kind === 'erase' ? 'ink' : tool.kind });
  }

  const sliderProps = { width: tool.width, size, onChange: (width) => onToolChange({ width }) };
  const buttons = (
    <>
      <KindButtons
        tools={tools}
        kind={tool.kind}
        size={size}
        onChange={(kind) => onToolChange({ kind })}
      />
      {hasInlineSlider ? (
        <BrushSizeSlider {...sliderProps} disabled={isSizeDisabled} />
      ) : (
        <IconButton
          label={`Brush size, ${tool.width}`}
          size={size}
          disabled={isSizeDisabled}
          onPress={() => setPopover('size')}
        >
          <BrushSizeIcon width={tool.width} />
        </IconButton>
      )}
      {tools.includes('color') && (
        <IconButton label="Colours" size={size} onPress={() => setPopover('color')}>
          <ColorSwatch color={tool.color} diameter={size === 'large' ? 38 : 30} />
        </IconButton>
      )}
      {tools.includes('layers') && (
        <IconButton
          icon="layers-outline"
          label="Layers"
          size={size}
          onPress={() => setPopover('layers')}
        />
      )}
      <IconButton
        icon="arrow-undo-outline"
        label="Undo"
        size={size}
        disabled={!canUndo}
        onPress={onUndo}
      />
      {onRedo && (
        <IconButton
          icon="arrow-redo-outline"
          label="Redo"
          size={size}
          disabled={!canRedo}
          onPress={onRedo}
        />
      )}
      {onReplay && (
        <IconButton icon="play-circle-outline" label="Show me how" size={size} onPress={onReplay} />
      )}
    </>
  );

  return (
    <View role="toolbar" aria-label="Drawing tools" style={[styles.toolbar, styles[toolbarEdge]]}>
      {toolbarEdge === 'bottom' ? (
        <View style={[styles.row, isLeftHanded && styles.mirrored]}>{buttons}</View>
      ) : (
        <ScrollView contentContainerStyle={sideStyle}>{buttons}</ScrollView>
      )}
      {popover && (
        <ToolPopover
          title={POPOVER_TITLES[popover]}
          edge={toolbarEdge}
          size={size}
          onClose={() => setPopover(null)}
        >
          {popover === 'size' && <BrushSizePanel {...sliderProps} />}
          {popover === 'layers' && layersPanel}
          {popover === 'color' && (
            <ColorPicker
              value={tool.color}
              palette={palette}
              size={size}
              onChange={selectColor}
              onSelect={(color) => {
                selectColor(color);
                setPopover(null);
              }}
            />
          )}
        </ToolPopover>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  toolbar: { backgroundColor: colors.surface, borderColor: colors.track },
  bottom: { borderTopWidth: 1, padding: spacing.xs },
  left: { borderRightWidth: 1 },
  right: { borderLeftWidth: 1 },
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-around' },
  mirrored: { flexDirection: 'row-reverse' },
  column: { flexGrow: 1, justifyContent: 'center', gap: spacing.sm, padding: spacing.sm },
  grid: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    rowGap: spacing.sm,
    padding: spacing.xs,
  },
});
