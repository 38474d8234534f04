const PRAISE_BY_HALO = {
  green: ['Wow!', 'Lovely!', 'Brilliant!', 'You did it!'],
  amber: ['Good going!', 'Nice one!', 'Good try!'],
  blue: ['Oops! Have another go.', 'Nearly! Try once more.'],
};

const FINAL_INSTRUCTION = 'Pick a crayon and add anything you like. Then press the green tick.';
const FILL_HINT = 'You can tap each part to colour it, too.';

export const NEXT_HINT = 'Press the green arrow.';

/** Returns a few words for `halo`. Successive values of `attemptIndex` vary them. */
export function getPraise(halo, attemptIndex) {
  const phrases = PRAISE_BY_HALO[halo];
  return phrases[attemptIndex % phrases.length];
}

export function getStepInstruction(step) {
  if (!step.scored) return FINAL_INSTRUCTION;
  const instruction = `${step.title}. ${step.instruction}`;
  return step.kind === 'fill' ? `${instruction} ${FILL_HINT}` : instruction;
}

/** Returns `{text, spokenText, halo?}`: the reaction to the session's last stroke, or its step's task. */
export function getLessonPrompt({ step, feedback, isStepDrawn, drawing }) {
  if (!feedback) return { text: step.title, spokenText: getStepInstruction(step) };
  // A finished step never asks for another go.
  const halo = isStepDrawn && feedback.halo === 'blue' ? 'amber' : feedback.halo;
  const text = getPraise(halo, drawing.strokes.length);
  return { halo, text, spokenText: `${text} ${isStepDrawn ? NEXT_HINT : 'Find the blue dot.'}` };
}
