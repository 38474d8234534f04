import { StyleSheet } from 'react-native';
import { useGoBack } from '../../hooks/useGoBack';
import { speakText } from '../../platform/speech';
import { cardShadow, colors } from '../../styles';
import { IconButton } from '../ui';

/** A raised round IconButton of a child's target size. */
export function RoundButton({ variant = 'light', size = 'large', ...buttonProps }) {
  return <IconButton variant={variant} size={size} style={styles.raised} {...buttonProps} />;
}

export function SpeakButton({ text }) {
  return <RoundButton icon="volume-high" label="Read it to me" onPress={() => speakText(text)} />;
}

/** Leaves a child's lesson or game, for the `left` of an app bar. */
export function HomeButton() {
  return (
    <IconButton
      icon="home"
      label="Go home"
      size="large"
      color={colors.primary}
      onPress={useGoBack()}
    />
  );
}

const styles = StyleSheet.create({ raised: cardShadow });
