import { AppText } from '@sureline/frontend/src/components/ui';
import { radii, tones } from '@sureline/frontend/src/styles';
import { StyleSheet, View } from 'react-native';

function Placeholder({ label, style }) {
  return (
    <View style={[styles.placeholder, style]}>
      <AppText variant="label" color={tones.gray.foreground}>
        {label}
      </AppText>
    </View>
  );
}

/** The AdSlot interface, as labelled grey boxes. */
export const placeholderAdSlot = {
  Banner: () => <Placeholder label="Sample banner ad" style={styles.banner} />,
  Interstitial: () => <Placeholder label="Sample full-screen ad" style={styles.interstitial} />,
};

const styles = StyleSheet.create({
  placeholder: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: tones.gray.background,
  },
  banner: { height: 50 },
  interstitial: { flexGrow: 1, borderRadius: radii.card },
});
