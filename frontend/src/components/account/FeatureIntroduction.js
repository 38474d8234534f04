import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../styles';
import { AppText } from '../ui';

/** The empty state of a feature: `illustration`, `title` and `children` in one centred column. */
export function FeatureIntroduction({ illustration, title, children }) {
  return (
    <View style={styles.column}>
      {illustration}
      <AppText variant="title" centered>
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  column: {
    flexGrow: 1,
    justifyContent: 'center',
    width: '100%',
    maxWidth: sizes.formMaxWidth,
    alignSelf: 'center',
    gap: spacing.lg,
  },
});
