/** Plays trainer rounds in Chromium. Exercises derive from the user's id, so a test can compute them. */
import { advanceRound, buildSkillProfile, createRound, getTrainer } from '@sureline/core/trainers';
import waitFor from 'p-wait-for';
import { getButton, waitForText } from '../browser.js';
import { drawStroke, waitForFrames, waitForStrokeCount } from '../pointer.js';
import { drawIdealAttempt } from './attempts.js';

const QUICK_HAND = { speed: 1000, sampleRate: 40 };

/** Resolves to the user's history once the server holds `roundCount` rounds in all. */
export function waitForHistory(server, session, roundCount) {
  return waitFor(
    async () => {
      const { body: history } = await server.request('get', '/trainers/history', session);
      const storedCount = Object.values(history).reduce((sum, entry) => sum + entry.roundCount, 0);
      return storedCount === roundCount && waitFor.resolveWith(history);
    },
    { timeout: 60_000 },
  );
}

/** Resolves to the number on the figure card named `label`. */
export async function readFigure(page, label) {
  const figure = page.getByRole('img', { name: new RegExp(`^${label} \\d+$`) });
  return Number((await figure.getAttribute('aria-label')).slice(label.length));
}

/** Waits until the exercise at `index` of a round accepts strokes, and resolves to that exercise. */
async function waitForExercise(page, { session, trainerId, history = {} }, index) {
  const round = createRound({
    trainerId,
    seed: session.user.id,
    profile: buildSkillProfile(history),
  });
  const difficulty = await readFigure(page, 'Level');
  const { exercise } = advanceRound({ ...round, difficulty, attempts: new Array(index) });
  if (exercise.preview) await waitForText(page, exercise.title);
  await waitForStrokeCount(page, 0);
  await waitForFrames(page);
  return exercise;
}

async function drawExercise(page, exercise, strokeOptions) {
  for (const { points } of drawIdealAttempt(exercise, QUICK_HAND)) {
    await drawStroke(page, points, strokeOptions);
  }
}

/** Draws the first `exerciseCount` exercises of the open round well, and stops at the last judgement. */
export async function playRound(page, options) {
  const { trainerId, history = {}, pointerType } = options;
  const trainer = getTrainer(trainerId);
  const { exerciseCount = trainer.exerciseCount } = options;
  if (!history[trainerId]) await getButton(page, 'My turn').click();
  for (let index = 0; index < exerciseCount; index++) {
    if (index > 0) await getButton(page, `Next ${trainer.exerciseNoun}`).click();
    await drawExercise(page, await waitForExercise(page, options, index), { pointerType });
  }
  await readFigure(page, 'Confidence');
}
