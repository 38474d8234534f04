import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo } from 'react';
import { speakText } from '../../platform/speech';

/** Reads `text` aloud while the screen has focus, and again whenever `text` or `repeatKey` changes. */
export function useSpokenText(text, repeatKey) {
  const utterance = useMemo(() => ({ text, repeatKey }), [text, repeatKey]);
  useFocusEffect(
    useCallback(() => (utterance.text ? speakText(utterance.text) : undefined), [utterance]),
  );
}
