import { addLayer, deleteLayer, updateLayer } from '@sureline/core/drawing';
import { createLesson } from '../../../test/native/sampleLibrary';
import { tracePath } from '../../../test/support/simulatedHand';
import { createStroke } from '../../../test/support/strokes';
import { createLessonStore } from './lessonStore';
import { summarizeWork } from './lessonWork';

const LINE = 'M100 500L900 500';
const LEFT_SQUARE = 'M100 100H400V400H100Z';
const RIGHT_SQUARE = 'M600 100H900V400H600Z';
const LINE_STEP = { guidePaths: [LINE] };
const FILL_STEP = {
  kind: 'fill',
  guidePaths: [LEFT_SQUARE, RIGHT_SQUARE],
  guideColors: ['#ff0000', '#0000ff'],
  guideDepths: [2, 0],
  color: '#ff0000',
};

function startLesson(steps, options) {
  const store = createLessonStore(createLesson(steps), options);
  const { actions } = store.getState();
  return {
    ...actions,
    getWork: () => store.getState().history.present,
    getTool: () => store.getState().tool,
    drawPath(path, handOptions) {
      const stroke = createStroke({
        ...store.getState().tool,
        points: tracePath(path, handOptions),
      });
      actions.addStroke(stroke);
      return stroke.id;
    },
  };
}

const getStrokeIds = (player) => player.getWork().drawing.strokes.map((stroke) => stroke.id);

test('a redraw removes the weaker attempt from the picture', () => {
  const player = startLesson([LINE_STEP]);
  player.drawPath(LINE, { offset: 25 });
  const redrawId = player.drawPath(LINE);
  expect(getStrokeIds(player)).toEqual([redrawId]);
});

test('undoing a redraw restores the attempt that it replaced', () => {
  const player = startLesson([LINE_STEP]);
  const firstId = player.drawPath(LINE, { offset: 25 });
  player.drawPath(LINE);
  player.undo();
  expect(getStrokeIds(player)).toEqual([firstId]);
});

test('an undone stroke does not count, and a skipped step still earns one star', () => {
  const player = startLesson([LINE_STEP]);
  player.drawPath(LINE);
  player.undo();
  player.completeStep();
  expect(summarizeWork(player.getWork())).toMatchObject({ score: 0, stars: 1 });
});

test('a colouring step selects the lasso', () => {
  const player = startLesson([LINE_STEP, FILL_STEP]);
  player.completeStep();
  expect(player.getTool().kind).toBe('fill');
});

test('a lasso takes the colour and depth of its region', () => {
  const player = startLesson([FILL_STEP]);
  player.drawPath(RIGHT_SQUARE);
  expect(player.getWork().drawing.strokes).toMatchObject([{ color: '#0000ff', depth: 0 }]);
});

test('a tap with the lasso adds no stroke', () => {
  const player = startLesson([FILL_STEP]);
  player.drawPath('M200 200L200 200');
  expect(getStrokeIds(player)).toEqual([]);
});

test.each([
  [true, 0],
  [false, 1],
])('with canUndoSteps %s, undo after Next leaves %i completed steps', (canUndoSteps, expected) => {
  const player = startLesson([LINE_STEP], { canUndoSteps });
  player.completeStep();
  player.undo();
  expect(player.getWork().stepResults).toHaveLength(expected);
});

test('construction lines fade, and are hidden in the Final step', () => {
  const player = startLesson([{ ...LINE_STEP, layerId: 'construction' }, LINE_STEP]);
  const getLayer = () => player.getWork().drawing.layers.find(({ id }) => id === 'construction');
  player.completeStep();
  expect(getLayer().visible).toBe(true);
  expect(getLayer().opacity).toBeLessThan(1);
  player.completeStep();
  expect(getLayer().visible).toBe(false);
});

test('deleting a layer in the Final step keeps the score', () => {
  const player = startLesson([LINE_STEP]);
  player.drawPath(LINE);
  player.completeStep();
  player.editDrawing(deleteLayer(addLayer(player.getWork().drawing, 'second'), 'main'));
  expect(summarizeWork(player.getWork()).stars).toBe(3);
});

test('drawing on a hidden layer shows it', () => {
  const player = startLesson([]);
  player.editDrawing(updateLayer(player.getWork().drawing, 'main', { visible: false }));
  player.drawPath(LINE);
  expect(player.getWork().drawing.layers[0].visible).toBe(true);
});

test('the strokes of a resumed step can be undone', () => {
  const player = startLesson([FILL_STEP]);
  const firstId = player.drawPath(LEFT_SQUARE);
  player.drawPath(RIGHT_SQUARE);
  const resumedPlayer = startLesson([FILL_STEP], { draft: { work: player.getWork() } });
  resumedPlayer.undo();
  expect(getStrokeIds(resumedPlayer)).toEqual([firstId]);
});

test('changed work gets a new attempt id', () => {
  const store = createLessonStore(createLesson([]));
  const { attemptId, actions } = store.getState();
  actions.addStroke(createStroke());
  expect(store.getState().attemptId).not.toBe(attemptId);
});

test('restarting clears the strokes and the completed steps', () => {
  const player = startLesson([LINE_STEP]);
  player.drawPath(LINE);
  player.completeStep();
  player.restartLesson();
  expect(player.getWork()).toMatchObject({ drawing: { strokes: [] }, stepResults: [] });
});
