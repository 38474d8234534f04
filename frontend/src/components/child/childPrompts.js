// A prompt is `{text, detail?, halo?, spokenText, instruction}`. SpeechBubble shows the first three,
// `spokenText` is read aloud at once, and `instruction` is read on request.
import { getHalo } from '@sureline/core';

const PRAISE_BY_HALO = {
  green: ['Wow!', 'Lovely!', 'Brilliant!', 'You did it!'],
  amber: ['Good going!', 'Nice one!', 'Good try!'],
  blue: ['Oops! Have another go.', 'Nearly! Try once more.'],
};

/** A judged exercise cannot be redrawn, so a miss in a game does not ask for another go. */
const GAME_PRAISE_BY_HALO = { ...PRAISE_BY_HALO, blue: ['That was tricky!', 'Nearly!'] };

const REJECTION_TEXTS = {
  dab: 'Make it bigger!',
  noPressure: 'This one needs a special pen. Ask a grown-up.',
};

/** Replaces the exercise texts that use an art teacher's terms, by trainer id. */
const PLAIN_WORDINGS = {
  ellipses: {
    title: 'Draw an egg shape that fits',
    instruction: 'Go round two times without stopping.',
  },
  perspectiveBoxes: {
    title: 'Finish the box',
    instruction: 'Start on a big blue dot, and draw each missing edge.',
  },
};

const NEXT_HINT = 'Press the green arrow.';
const FINISH_HINT = 'Press the green tick.';

/** Successive values of `attemptIndex` vary the words. */
function createReaction({ halo, attemptIndex, hint, instruction, praiseByHalo = PRAISE_BY_HALO }) {
  const phrases = praiseByHalo[halo];
  const text = phrases[attemptIndex % phrases.length];
  return { halo, text, detail: hint, spokenText: `${text} ${hint}`, instruction };
}

function createTask(text, detail) {
  const instruction = `${text}. ${detail}`;
  return { text, detail, spokenText: instruction, instruction };
}

function getStepDetail(step) {
  if (!step.scored) return `Pick a crayon and add anything you like. ${FINISH_HINT}`;
  return step.kind === 'fill'
    ? 'Tap each pale part, or draw all the way round it.'
    : step.instruction;
}

/** Returns the prompt for a useLessonSession result: a reaction to its last stroke, or its task. */
export function getLessonPrompt({ step, feedback, isStepDrawn, drawing }) {
  const task = createTask(step.title, getStepDetail(step));
  if (!feedback) return task;
  return createReaction({
    // A finished step never asks for another go.
    halo: isStepDrawn && feedback.halo === 'blue' ? 'amber' : feedback.halo,
    attemptIndex: drawing.strokes.length,
    hint: isStepDrawn ? NEXT_HINT : 'Find the blue dot.',
    instruction: task.instruction,
  });
}

function getExerciseTask({ phase, round: { trainerId, exercise } }, game) {
  if (game) return createTask(game.task, game.instruction);
  if (phase === 'preview') return createTask(exercise.preview.title, 'Look hard, before it hides!');
  const { title, instruction } = { ...exercise, ...PLAIN_WORDINGS[trainerId] };
  return createTask(title, instruction);
}

/** Returns the prompt for a useTrainerRound result, in the words of `game` if there is one. */
export function getGamePrompt({ phase, round, rejection, isComplete }, game) {
  const { judgement, attempts } = round;
  const task = getExerciseTask({ phase, round }, game);
  const { instruction } = task;
  if (phase === 'judged') {
    const hint = isComplete ? FINISH_HINT : NEXT_HINT;
    return createReaction({
      halo: getHalo(judgement.score),
      attemptIndex: attempts.length,
      hint,
      instruction,
      praiseByHalo: GAME_PRAISE_BY_HALO,
    });
  }
  if (rejection)
    return {
      text: REJECTION_TEXTS[rejection],
      spokenText: REJECTION_TEXTS[rejection],
      instruction,
    };
  return game && attempts.length > 0 ? { ...task, spokenText: task.text } : task;
}
