import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { cardShadow, spacing } from '../../../styles';
import { IconButton } from '../../ui';

export function ResetZoomButton({ viewport, onPress }) {
  const [isZoomed, setIsZoomed] = useState(false);
  useAnimatedReaction(
    () => viewport.get().zoom > 1,
    (current, previous) => {
      if (current !== Boolean(previous)) scheduleOnRN(setIsZoomed, current);
    },
  );
  if (!isZoomed) return null;
  return (
    <IconButton
      icon="contract"
      label="Show the whole picture"
      variant="light"
      size="large"
      style={styles.button}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  button: { position: 'absolute', top: spacing.sm, right: spacing.sm, ...cardShadow },
});
