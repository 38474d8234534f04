import { PASSWORD_LENGTH, PASSWORD_PICTURES } from '@sureline/core/classroom';
import { clamp } from '@sureline/core/geometry';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { RoundButton, SpeakButton, useSpokenText } from '../../../components/child';
import { PasswordPictures } from '../../../components/classroom';
import { Avatar } from '../../../components/family';
import { AppText, Grid, Picture, Surface } from '../../../components/ui';
import { useLayout } from '../../../hooks/useLayout';
import { colors, disabledStyle, radii, sizes, spacing, tones } from '../../../styles';
import { signInPupil } from '../../../sync/pupilSignIn';

const PROMPT = 'Tap your three pictures.';
const MIN_KEYPAD_SIZE = 240;
const MAX_KEYPAD_SIZE = 560;
/** The height that the app bar, the insets and, in portrait, the prompt take from the keypad. */
const RESERVED_HEIGHTS = { landscape: 130, portrait: 300 };

function usePasswordEntry(roster, pupilId) {
  const [pictureIds, setPictureIds] = useState([]);
  const signIn = useMutation({
    mutationFn: (picturePassword) => signInPupil(roster, pupilId, picturePassword),
    onError: () => setPictureIds([]),
  });

  function addPicture(pictureId) {
    const nextIds = [...pictureIds, pictureId];
    setPictureIds(nextIds);
    if (nextIds.length === PASSWORD_LENGTH) signIn.mutate(nextIds);
  }

  return {
    pictureIds,
    addPicture,
    removePicture: () => setPictureIds(pictureIds.slice(0, -1)),
    isChecking: pictureIds.length === PASSWORD_LENGTH,
    error: pictureIds.length === 0 ? signIn.error : null,
  };
}

export function PictureKeypad({ roster, pupil }) {
  const { pictureIds, addPicture, removePicture, isChecking, error } = usePasswordEntry(
    roster,
    pupil.id,
  );
  const { height, contentWidth, isLandscape, isTablet } = useLayout();
  const freeHeight = height - RESERVED_HEIGHTS[isLandscape ? 'landscape' : 'portrait'];
  const keypadSize = clamp(
    Math.min(freeHeight, contentWidth / (isLandscape ? 2 : 1)),
    MIN_KEYPAD_SIZE,
    MAX_KEYPAD_SIZE,
  );
  const isLarge = isTablet && keypadSize > 400;
  const message = error?.message ?? PROMPT;
  useSpokenText(pictureIds.length === 0 ? message : undefined);

  return (
    <View style={[styles.layout, isLandscape && styles.columns]}>
      <View style={[styles.prompt, { width: isLandscape ? contentWidth * 0.42 : contentWidth }]}>
        <View style={isLarge ? styles.prompt : styles.row}>
          <Avatar avatarId={pupil.avatar} size={isLarge ? 160 : 56} />
          <AppText variant={isLarge ? 'display' : 'title'} numberOfLines={2} style={styles.name}>
            {pupil.displayName}
          </AppText>
        </View>
        <View aria-live="polite" style={[styles.message, error && styles.error]}>
          <AppText variant={isLarge ? 'heading' : 'strong'} centered>
            {message}
          </AppText>
        </View>
        <View style={styles.row}>
          <SpeakButton text={message} />
          <PasswordPictures pictureIds={pictureIds} slotSize={isLarge ? 84 : 56} />
          {isChecking ? (
            <ActivityIndicator
              aria-label="Checking"
              color={colors.primary}
              style={styles.spinner}
            />
          ) : (
            <RoundButton
              icon="backspace"
              label="Take one back"
              disabled={pictureIds.length === 0}
              onPress={removePicture}
            />
          )}
        </View>
      </View>
      <View style={{ width: keypadSize }}>
        <Grid columnCount={3}>
          {Object.entries(PASSWORD_PICTURES).map(([id, { name, shapes }]) => (
            <Surface
              key={id}
              label={name}
              disabled={isChecking || pictureIds.includes(id)}
              onPress={() => addPicture(id)}
              style={styles.key}
            >
              <Picture shapes={shapes} style={pictureIds.includes(id) && disabledStyle} />
            </Surface>
          ))}
        </Grid>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  layout: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.lg },
  columns: { flexDirection: 'row', justifyContent: 'space-evenly' },
  prompt: { alignItems: 'center', gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%', gap: spacing.md },
  name: { flexShrink: 1 },
  message: {
    minHeight: sizes.childTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radii.card,
  },
  error: { backgroundColor: tones.amber.background },
  spinner: { width: sizes.childTarget },
  key: { padding: spacing.sm, borderRadius: radii.large },
});
