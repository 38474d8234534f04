import { drawingSchema } from '@sureline/core/drawing';
import { progressSchema } from '@sureline/core/progress';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { drawGesture, layOutCanvas, pressButton } from '../../../../test/native/gestures';
import {
  PREMIUM_ENTITLEMENT,
  createErrorHandler,
  createUser,
  startMemoryApi,
} from '../../../../test/native/memoryApi';
import { renderRoutes } from '../../../../test/native/renderRoutes';
import { createCourse, createLesson } from '../../../../test/native/sampleLibrary';
import { tracePath } from '../../../../test/support/simulatedHand';
import { lessonRoutes } from '../../navigation/routes/lessonRoutes';
import * as fileStore from '../../platform/fileStore';
import { updateStoredUser } from '../../stores/sessionStore';

const GUIDE_PATH = 'M100 500L900 500';
const STEADY_POINTS = tracePath(GUIDE_PATH, { speed: 1000, sampleRate: 40 });
const EXPIRED_ENTITLEMENT = { ...PREMIUM_ENTITLEMENT, expiresAt: '2000-01-01T00:00:00.000Z' };

jest.useFakeTimers();

function startApi({ guidePaths = [GUIDE_PATH], lessonFields, courseFields, ...apiOptions } = {}) {
  const lesson = createLesson([{ guidePaths }], lessonFields);
  return startMemoryApi({ courses: [createCourse([lesson], courseFields)], ...apiOptions });
}

function renderLesson({ session }) {
  return renderRoutes(lessonRoutes, { session, name: 'Lesson', params: { lessonId: 'flag' } });
}

async function openLesson(api = startApi()) {
  await renderLesson(api);
  await layOutCanvas();
  return api;
}

async function finishLesson(api) {
  await pressButton('Next');
  await pressButton('Finish');
  const findProgress = () => api.requests.find(({ body }) => body?.status === 'completed');
  await screen.findByLabelText(/^Lesson score/);
  await waitFor(() => expect(findProgress()).toBeDefined());
  const upload = api.requests.find(({ route }) => route === 'POST /artworks');
  return {
    progress: progressSchema.parse(findProgress().body),
    drawing: drawingSchema.parse(JSON.parse(upload.body.get('drawing'))),
  };
}

test('scores a steady gesture on the guide at 80 or more', async () => {
  await openLesson();
  await drawGesture(STEADY_POINTS);
  expect(screen.getByText(/Step score (8\d|9\d|100)$/)).toBeOnTheScreen();
});

test('says how many guides remain after a good stroke', async () => {
  await openLesson(startApi({ guidePaths: [GUIDE_PATH, 'M100 700H900', 'M100 900H900'] }));
  await drawGesture(STEADY_POINTS);
  expect(screen.getByText('2 more strokes to go.')).toBeOnTheScreen();
});

test('lists a step with no strokes as skipped', async () => {
  await finishLesson(await openLesson());
  expect(screen.getByText('Skipped')).toBeOnTheScreen();
});

test('offers a retry after a gesture far from the guide', async () => {
  await openLesson();
  await drawGesture(STEADY_POINTS.map((point) => ({ ...point, y: 100 })));
  await pressButton('Try again');
  expect(screen.getByLabelText('Drawing canvas, 0 strokes')).toBeOnTheScreen();
});

test('shows no numbers while drawing a calm lesson', async () => {
  await openLesson(startApi({ lessonFields: { isCalm: true } }));
  await drawGesture(STEADY_POINTS);
  expect(screen.getByLabelText('Drawing canvas, 1 stroke')).toBeOnTheScreen();
  expect(screen.queryByText(/score|^\d+$/)).toBeNull();
});

test.each([
  [true, 0.25],
  [false, undefined],
])('with pressureEnabled %s, records stylus pressure as %s', async (pressureEnabled, expected) => {
  const api = await openLesson(startApi({ user: createUser({ pressureEnabled }) }));
  await drawGesture(STEADY_POINTS.map((point) => ({ ...point, p: 0.25 })));
  const [stroke] = (await finishLesson(api)).drawing.strokes;
  expect(new Set(stroke.points.map((point) => point.p))).toEqual(new Set([expected]));
});

test('credits the daily to the date on which the lesson started', async () => {
  jest.setSystemTime(new Date(2027, 0, 8, 23, 58));
  const api = await openLesson(startApi({ dailyLessonId: 'flag' }));
  api.routes['GET /daily'] = () => ({ date: '2027-01-09', lessonId: 'other', upcoming: [] });
  await act(() => jest.advanceTimersByTimeAsync(3 * 60_000));
  expect((await finishLesson(api)).progress.dailyDate).toBe('2027-01-08');
});

test('starts a finished lesson afresh', async () => {
  const api = await openLesson();
  await drawGesture(STEADY_POINTS);
  await finishLesson(api);
  screen.unmount();
  await openLesson(api);
  expect(screen.getByLabelText('Drawing canvas, 0 strokes')).toBeOnTheScreen();
});

test('keeps the drawing and says why when the picture cannot be stored', async () => {
  await openLesson();
  await drawGesture(STEADY_POINTS);
  await pressButton('Next');
  jest.spyOn(fileStore, 'writeJsonFile').mockRejectedValueOnce(new Error('ENOSPC'));
  await pressButton('Finish');
  expect(await screen.findByText("We couldn't save your picture")).toBeOnTheScreen();
  expect(screen.getByLabelText('Drawing canvas, 1 stroke')).toBeOnTheScreen();
});

describe('a premium lesson', () => {
  const startPremiumApi = (entitlement) =>
    startApi({
      courseFields: { isFree: false, startFor: undefined },
      user: createUser({ entitlement }),
    });

  test('is locked without premium, even if the device has it', async () => {
    await renderLesson(startPremiumApi(EXPIRED_ENTITLEMENT));
    expect(await screen.findByText('This lesson is part of Premium')).toBeOnTheScreen();
  });

  test('can be finished after premium expires', async () => {
    const api = await openLesson(startPremiumApi(PREMIUM_ENTITLEMENT));
    await act(() => updateStoredUser(api.session.user.id, { entitlement: EXPIRED_ENTITLEMENT }));
    await drawGesture(STEADY_POINTS);
    expect((await finishLesson(api)).progress.stars).toBe(3);
  });

  test('resumes from its draft after premium expires', async () => {
    const api = await openLesson(startPremiumApi(PREMIUM_ENTITLEMENT));
    await drawGesture(STEADY_POINTS);
    screen.unmount();
    api.session.user.entitlement = EXPIRED_ENTITLEMENT;
    api.routes['GET /lessons/flag'] = createErrorHandler(403, 'premium_required');
    await openLesson(api);
    expect(screen.getByLabelText('Drawing canvas, 1 stroke')).toBeOnTheScreen();
  });
});

test('confirms a restart in the open modal, because iOS cannot swap two at once', async () => {
  await openLesson();
  await drawGesture(STEADY_POINTS);
  await pressButton('See the finished picture');
  const { instance: pictureModal } = screen.UNSAFE_getByType(Modal);
  fireEvent.press(screen.getByText('Start this lesson again'));
  await screen.findByText('Start again?');
  expect(screen.UNSAFE_getByType(Modal).instance).toBe(pictureModal);
});
