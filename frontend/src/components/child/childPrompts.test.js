import { buildSkillProfile, createRound } from '@sureline/core/trainers';
import { getGamePrompt } from './childPrompts';

const round = createRound({ trainerId: 'fromMemory', seed: 1, profile: buildSkillProfile({}) });

test.each([
  ['preview', /^Remember this/],
  ['drawing', /^Now draw/],
])('the %s phase of a memory exercise has its own prompt', (phase, expectedPattern) => {
  expect(getGamePrompt({ phase, round }).spokenText).toMatch(expectedPattern);
});

test('a missed exercise points to the arrow instead of asking for a redraw', () => {
  const missedRound = { ...round, judgement: { score: 0 } };
  expect(getGamePrompt({ phase: 'judged', round: missedRound }).spokenText).toBe(
    'That was tricky! Press the green arrow.',
  );
});
