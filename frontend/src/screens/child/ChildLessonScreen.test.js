import { screen } from '@testing-library/react-native';
import * as Speech from 'expo-speech';
import { drawGesture, layOutCanvas, pressButton } from '../../../../test/native/gestures';
import { createUser, startMemoryApi } from '../../../../test/native/memoryApi';
import { renderRoutes } from '../../../../test/native/renderRoutes';
import { createCourse, createLesson } from '../../../../test/native/sampleLibrary';
import { tracePath } from '../../../../test/support/simulatedHand';
import * as fileStore from '../../platform/fileStore';
import { ChildLessonScreen } from './ChildLessonScreen';

jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn() }));
jest.useFakeTimers();

const ROUTES = [{ name: 'Lesson', component: ChildLessonScreen }];

function renderLesson(courseFields) {
  const lesson = createLesson([{ title: 'Draw the sea', guidePaths: ['M100 500L900 500'] }]);
  const { session } = startMemoryApi({
    user: createUser({ kind: 'child', avatar: 'fox' }),
    courses: [createCourse([lesson], courseFields)],
  });
  return renderRoutes(ROUTES, { session, name: 'Lesson', params: { lessonId: lesson.id } });
}

async function openLessonAndDraw(path) {
  await renderLesson();
  await layOutCanvas();
  await drawGesture(tracePath(path, { speed: 1000, sampleRate: 40, noise: 0 }));
}

test('a step is read aloud when it opens', async () => {
  await renderLesson();
  await layOutCanvas();
  expect(Speech.speak).toHaveBeenLastCalledWith(
    'Draw the sea. Follow the guide.',
    expect.anything(),
  );
});

test('a line half an adult’s tolerance off the guide gets the laughing face', async () => {
  await openLessonAndDraw('M100 520L900 520');
  expect(await screen.findByLabelText('Laughing face')).toBeOnTheScreen();
});

test('Next does not skip a step that has no stroke', async () => {
  await renderLesson();
  await layOutCanvas();
  await pressButton('Next');
  expect(screen.getByText('Draw the sea')).toBeOnTheScreen();
});

test('a child can move on after missing the guide', async () => {
  await openLessonAndDraw('M100 100L900 100');
  await pressButton('Next');
  expect(screen.getByLabelText('Finish')).toBeOnTheScreen();
});

test('a locked lesson does not mention premium', async () => {
  await renderLesson({ isFree: false, startFor: undefined });
  await screen.findByText("Let's pick a different one!");
  expect(screen.queryByText(/premium/i)).toBeNull();
});

test('a failed save is read aloud', async () => {
  await openLessonAndDraw('M100 500L900 500');
  await screen.findByLabelText('Laughing face');
  const writeFile = jest.spyOn(fileStore, 'writeJsonFile').mockRejectedValue(new Error('ENOSPC'));
  await pressButton('Undo');
  writeFile.mockRestore();
  expect(Speech.speak).toHaveBeenLastCalledWith(
    "Your drawing isn't being saved. Ask a grown-up to help.",
    expect.anything(),
  );
});
