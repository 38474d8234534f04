import { addResultToHistory, trainerResultSchema } from '@sureline/core/trainers';
import { act, screen } from '@testing-library/react-native';
import {
  advanceTime,
  drawGesture,
  layOutCanvas,
  pressButton,
} from '../../../../test/native/gestures';
import { PREMIUM_ENTITLEMENT, createUser, startMemoryApi } from '../../../../test/native/memoryApi';
import { renderRoutes } from '../../../../test/native/renderRoutes';
import { createTrainerResult } from '../../../../test/support/trainers/results';
import { trainerRoutes } from '../../navigation/routes/trainerRoutes';
import { updateStoredUser } from '../../stores/sessionStore';

const LINE = [
  { x: 200, y: 500, t: 0 },
  { x: 800, y: 500, t: 200 },
];
const PEN_LINE = LINE.map((point) => ({ ...point, p: 0.6 }));

jest.useFakeTimers();

async function renderTrainer(trainerId, { history = {}, ...userFields } = {}) {
  const api = startMemoryApi({ user: createUser(userFields) });
  api.routes['GET /trainers/history'] = () => history;
  api.routes['POST /trainers/results'] = () => null;
  await renderRoutes(trainerRoutes, { ...api, name: 'Trainer', params: { trainerId } });
  return api;
}

async function startFirstRound(trainerId, userFields) {
  const api = await renderTrainer(trainerId, userFields);
  await layOutCanvas();
  await pressButton('My turn');
  return api;
}

/** Draws `lineCount` lines of Dot to dot, leaves the screen and returns the results that were sent. */
async function drawLinesAndLeave(lineCount) {
  const { requests } = await startFirstRound('dotToDot');
  for (let index = 0; index < lineCount; index++) {
    if (index > 0) await pressButton('Next line');
    await drawGesture(LINE);
  }
  screen.unmount();
  await advanceTime(1000);
  return requests
    .filter(({ route }) => route === 'POST /trainers/results')
    .map(({ body }) => trainerResultSchema.parse(body));
}

test('opens with an animated example on first use', async () => {
  await renderTrainer('circles');
  await layOutCanvas();
  expect(screen.getByTestId('ghost-pen')).toBeOnTheScreen();
});

test('starts at the level stored in the account', async () => {
  const history = addResultToHistory({}, createTrainerResult({ difficulty: 3.4 }));
  await renderTrainer('circles', { history });
  expect(await screen.findByLabelText('Level 3')).toBeOnTheScreen();
});

test('does not count a tap as an attempt', async () => {
  await startFirstRound('dotToDot');
  await drawGesture([LINE[0]]);
  expect(screen.getByText('That was just a tap.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Next line')).toBeDisabled();
});

test('undoes a stroke of an unfinished attempt', async () => {
  await startFirstRound('hatching');
  await drawGesture(LINE);
  await drawGesture(LINE);
  await pressButton('Undo');
  expect(screen.getByText('1 of 5 strokes')).toBeOnTheScreen();
});

test('shows the shape of From memory for three seconds', async () => {
  await startFirstRound('fromMemory', { entitlement: PREMIUM_ENTITLEMENT });
  await advanceTime(2900);
  expect(screen.getByText(/^Remember this/)).toBeOnTheScreen();
  await advanceTime(200);
  expect(screen.getByText(/^Now draw the/)).toBeOnTheScreen();
});

test('saves a complete round once', async () => {
  const results = await drawLinesAndLeave(10);
  expect(results.map(({ attempts }) => attempts.length)).toEqual([10]);
});

test('saves a round that is left after half of its exercises', async () => {
  const results = await drawLinesAndLeave(5);
  expect(results.map(({ attempts }) => attempts.length)).toEqual([5]);
});

test('saves nothing for a round that is left after one exercise', async () => {
  expect(await drawLinesAndLeave(1)).toEqual([]);
});

test('locks a premium trainer for a free user', async () => {
  await renderTrainer('ellipses');
  expect(await screen.findByText('Ellipses is part of Premium')).toBeOnTheScreen();
});

test('continues a round when premium expires during it', async () => {
  const { session } = await startFirstRound('ellipses', { entitlement: PREMIUM_ENTITLEMENT });
  const entitlement = { ...PREMIUM_ENTITLEMENT, isPro: false };
  await act(() => updateStoredUser(session.user.id, { entitlement }));
  expect(screen.getByText('1 of 8')).toBeOnTheScreen();
});

test('explains that Pressure needs the pressure setting', async () => {
  await renderTrainer('pressure', { entitlement: PREMIUM_ENTITLEMENT, pressureEnabled: false });
  expect(await screen.findByText('Pressure sensitivity is off')).toBeOnTheScreen();
});

test('does not score a finger stroke in Pressure', async () => {
  await renderTrainer('pressure', { entitlement: PREMIUM_ENTITLEMENT });
  await layOutCanvas();
  await drawGesture(PEN_LINE);
  await screen.findByLabelText('My turn');
  await layOutCanvas();
  await pressButton('My turn');
  await drawGesture(LINE);
  expect(screen.getByText('That stroke had no pressure.')).toBeOnTheScreen();
});

test('explains a link to an unknown trainer', async () => {
  await renderTrainer('juggling');
  expect(await screen.findByText("We can't find that trainer")).toBeOnTheScreen();
});
