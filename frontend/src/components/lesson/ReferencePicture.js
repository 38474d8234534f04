import { useState } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { colors, pressedStyle, radii, sizes, spacing } from '../../styles';
import { AppButton, AppText, ConfirmationPrompt, Dialog, Picture, Surface } from '../ui';

const MIN_CARD_WIDTH = 150;
const MAX_CARD_WIDTH = 300;
/** Height of the app bar, step header and coach card that share the screen with ReferenceCard. */
const OTHER_CONTENT_HEIGHT = 450;

const RESTART_CONFIRMATION = {
  title: 'Start again?',
  message: 'This clears what you have drawn in this lesson.',
  confirmTitle: 'Start again',
  cancelTitle: 'Keep drawing',
  isDestructive: true,
};

function ReferenceDialog({ lesson, onRestart, onClose }) {
  const [isConfirming, setIsConfirming] = useState(false);

  function handleAnswer(isConfirmed) {
    onClose();
    if (isConfirmed) onRestart();
  }

  if (isConfirming) {
    return (
      <Dialog title={RESTART_CONFIRMATION.title} onClose={onClose}>
        <ConfirmationPrompt options={RESTART_CONFIRMATION} onAnswer={handleAnswer} />
      </Dialog>
    );
  }
  return (
    <Dialog title="What you're drawing" onClose={onClose}>
      <Picture shapes={lesson.picture} label={lesson.title} style={styles.picture} />
      {onRestart && (
        <AppButton
          title="Start this lesson again"
          variant="outline"
          onPress={() => setIsConfirming(true)}
        />
      )}
    </Dialog>
  );
}

/** The finished picture as an app bar thumbnail that enlarges. `onRestart` adds "Start again". */
export function ReferenceButton({ lesson, onRestart }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Pressable
        role="button"
        aria-label="See the finished picture"
        onPress={() => setIsOpen(true)}
        style={({ pressed }) => [styles.button, pressed && pressedStyle]}
      >
        <Picture shapes={lesson.picture} style={styles.thumbnail} />
      </Pressable>
      {isOpen && (
        <ReferenceDialog lesson={lesson} onRestart={onRestart} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}

/** The finished picture at a size to draw from, for the `aside` of CanvasLayout. */
export function ReferenceCard({ lesson }) {
  const maxWidth = Math.min(MAX_CARD_WIDTH, useLayout().height - OTHER_CONTENT_HEIGHT);
  if (maxWidth < MIN_CARD_WIDTH) return null;
  return (
    <Surface style={[styles.card, { maxWidth }]}>
      <Picture
        shapes={lesson.picture}
        label={`The finished picture: ${lesson.title}`}
        style={styles.picture}
      />
      <AppText variant="caption" muted centered>
        What you're drawing
      </AppText>
    </Surface>
  );
}

const styles = StyleSheet.create({
  button: { width: sizes.childTarget, padding: spacing.xs },
  thumbnail: { borderRadius: radii.control, overflow: 'hidden' },
  picture: { borderRadius: radii.control, overflow: 'hidden', backgroundColor: colors.paper },
  card: { width: '100%', alignSelf: 'center', padding: spacing.sm },
});
