import { StyleSheet, View } from 'react-native';
import { radii, tones } from '../../styles';
import { Icon } from './Icon';

const DIAMETERS = { small: 36, medium: 46, large: 80 };

export function IconDisc({ icon, tone = 'blue', size = 'medium' }) {
  const diameter = DIAMETERS[size];
  const { background, foreground } = tones[tone];
  return (
    <View style={[styles.disc, { width: diameter, height: diameter, backgroundColor: background }]}>
      <Icon name={icon} size={diameter / 2} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
