import { StyleSheet, View } from 'react-native';
import { colors } from '../../styles';
import { Icon } from './Icon';

const ICON_SIZES = { small: 16, medium: 26, large: 40 };

export function Stars({ count, size = 'small' }) {
  return (
    <View accessible role="img" aria-label={`${count} of 3 stars`} style={styles.row}>
      {[1, 2, 3].map((position) => (
        <Icon
          key={position}
          name={position <= count ? 'star' : 'star-outline'}
          size={ICON_SIZES[size]}
          color={position <= count ? colors.star : colors.inputBorder}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: 2 } });
