import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useGoBack } from '../../hooks/useGoBack';
import { colors, sizes, spacing } from '../../styles';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

const BACK_BUTTONS = {
  arrow: { icon: 'arrow-back', label: 'Back' },
  close: { icon: 'close', label: 'Close' },
};

/** `back` is 'arrow' or 'close'; `onBack` replaces its default action. `left` and `right` are nodes. */
export function AppBar({ title, back, onBack, left, right }) {
  const goBack = useGoBack();
  return (
    <SafeAreaView edges={['top', 'left', 'right']} style={styles.container}>
      <View style={styles.bar}>
        <View style={styles.side}>
          {back && <IconButton {...BACK_BUTTONS[back]} onPress={onBack ?? goBack} />}
          {left}
        </View>
        <AppText role="heading" variant="heading" numberOfLines={1} centered style={styles.title}>
          {title}
        </AppText>
        <View style={[styles.side, styles.rightSide]}>{right}</View>
      </View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  container: { backgroundColor: colors.surface, borderBottomWidth: 1, borderColor: colors.track },
  bar: {
    height: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
  },
  side: { flex: 1, minWidth: 72, flexDirection: 'row', alignItems: 'center' },
  rightSide: { justifyContent: 'flex-end' },
  title: { flexShrink: 1 },
});
