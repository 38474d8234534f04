import {
  MAX_LAYERS,
  addLayer,
  deleteLayer,
  moveLayer,
  sortLayers,
  updateLayer,
} from '@sureline/core/drawing';
import { Pressable, StyleSheet, View } from 'react-native';
import { createId } from '../../../platform/createId';
import { colors, pressedStyle, radii, sizes, spacing, tones } from '../../../styles';
import { AppButton, AppText, IconButton } from '../../ui';
import { DrawingPreview } from '../DrawingPreview';

function LayerRow({ drawing, layer, isActive, isTop, isBottom, onSelect, onChange }) {
  const { id, name, visible } = layer;
  const thumbnail = { strokes: drawing.strokes, layers: [{ ...layer, visible: true, opacity: 1 }] };
  return (
    <View style={[styles.row, isActive && styles.activeRow]}>
      <Pressable
        role="button"
        aria-label={`Draw on ${name}`}
        aria-pressed={isActive}
        accessibilityState={{ selected: isActive }}
        onPress={() => onSelect(id)}
        style={({ pressed }) => [styles.summary, pressed && pressedStyle]}
      >
        <DrawingPreview drawing={thumbnail} size={sizes.target} style={styles.thumbnail} />
        <View style={styles.text}>
          <AppText variant="label" numberOfLines={1}>
            {name}
          </AppText>
          {(isActive || !visible) && (
            <AppText variant="caption" color={tones.gray.foreground} numberOfLines={1}>
              {visible ? 'In use' : 'Hidden'}
            </AppText>
          )}
        </View>
      </Pressable>
      <IconButton
        icon={visible ? 'eye-outline' : 'eye-off-outline'}
        label={`${visible ? 'Hide' : 'Show'} ${name}`}
        onPress={() => onChange(updateLayer(drawing, id, { visible: !visible }))}
      />
      <IconButton
        icon="arrow-up"
        label={`Move ${name} up`}
        disabled={isTop}
        onPress={() => onChange(moveLayer(drawing, id, 1))}
      />
      <IconButton
        icon="arrow-down"
        label={`Move ${name} down`}
        disabled={isBottom}
        onPress={() => onChange(moveLayer(drawing, id, -1))}
      />
      <IconButton
        icon="trash-outline"
        label={`Delete ${name}`}
        color={colors.red}
        disabled={isTop && isBottom}
        onPress={() => onChange(deleteLayer(drawing, id))}
      />
    </View>
  );
}

/** Lists the layers of `drawing`, top first. `onChange(drawing)` reports each edit. */
export function LayersPanel({ drawing, activeLayerId, onSelect, onChange }) {
  const layers = sortLayers(drawing.layers).reverse();

  function handleAdd() {
    const layerId = createId();
    onChange(addLayer(drawing, layerId));
    onSelect(layerId);
  }

  return (
    <>
      <View>
        {layers.map((layer, index) => (
          <LayerRow
            key={layer.id}
            drawing={drawing}
            layer={layer}
            isActive={layer.id === activeLayerId}
            isTop={index === 0}
            isBottom={index === layers.length - 1}
            onSelect={onSelect}
            onChange={onChange}
          />
        ))}
      </View>
      <AppButton
        title={layers.length < MAX_LAYERS ? 'Add a layer' : `A picture holds ${MAX_LAYERS} layers`}
        icon="add"
        variant="outline"
        size="small"
        disabled={layers.length >= MAX_LAYERS}
        onPress={handleAdd}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', borderRadius: radii.control },
  activeRow: { backgroundColor: tones.blue.background },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.xs,
  },
  thumbnail: { borderRadius: spacing.xs, borderWidth: 1, borderColor: colors.border },
  text: { flex: 1 },
});
