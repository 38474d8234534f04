import { createCrayon } from '@sureline/core/family';
import { StyleSheet, View } from 'react-native';
import { swatches } from '../../styles/canvasColors';
import { IconButton, Picture } from '../ui';

const CRAYON_NAMES = ['Ink', 'Red', 'Gold', 'Green', 'Blue', 'Purple'];
const CRAYONS = swatches
  .filter(({ name }) => CRAYON_NAMES.includes(name))
  .map((swatch) => ({ ...swatch, shapes: createCrayon(swatch.color) }));

export function CrayonPicker({ value, onChange }) {
  return (
    <View role="group" aria-label="Crayons" style={styles.row}>
      {CRAYONS.map(({ name, color, shapes }) => (
        <IconButton
          key={name}
          label={`${name} crayon`}
          size="large"
          selected={color === value}
          onPress={() => onChange(color)}
        >
          <Picture shapes={shapes} size={color === value ? 54 : 44} />
        </IconButton>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
