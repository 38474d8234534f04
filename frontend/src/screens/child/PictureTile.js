import { StyleSheet } from 'react-native';
import { GradientView, Surface } from '../../components/ui';
import { radii, spacing } from '../../styles';

/** A big pastel button whose `children` are pictures. `label` is its spoken name. */
export function PictureTile({ gradient, label, onPress, style, children }) {
  return (
    <Surface variant="flush" label={label} onPress={onPress} style={styles.tile}>
      <GradientView gradient={gradient} style={[styles.content, style]}>
        {children}
      </GradientView>
    </Surface>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, borderRadius: radii.large },
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.md },
});
