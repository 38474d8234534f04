import { buildSkillProfile, createRound } from '@sureline/core/trainers';
import { getGamePrompt } from './childPrompts';

test.each([
  ['preview', /^Remember this/],
  ['drawing', /^Now draw/],
])('the %s phase of a memory exercise has its own prompt', (phase, expectedPattern) => {
  const round = createRound({ trainerId: 'fromMemory', seed: 1, profile: buildSkillProfile({}) });
  expect(getGamePrompt({ phase, round }).spokenText).toMatch(expectedPattern);
});
