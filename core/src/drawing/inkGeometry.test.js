import assert from 'node:assert/strict';
import { test } from 'node:test';
import { decodeImage, getDifferenceRatio } from '../../../test/support/pixels.js';
import { createScribblePoints, createStroke } from '../../../test/support/strokes.js';
import { formatPictureSvg } from '../lessons/index.js';
import { createRandom } from '../random/index.js';
import { LIVE_CHUNK_POINTS, buildLiveInk, buildStrokeShape, getPointWidth } from './index.js';

function renderShapes(shapes) {
  return decodeImage(Buffer.from(formatPictureSvg(shapes, { size: 1000, background: '#ffffff' })));
}

test('width is size * (0.4 + 0.6p) with pressure', () => {
  const widths = [0, 0.5, 1].map((p) => getPointWidth({ width: 10, hasPressure: true }, { p }));
  assert.deepEqual(widths, [4, 7, 10]);
});

test('width ignores p without pressure', () => {
  assert.equal(getPointWidth({ width: 10, hasPressure: false }, { p: 0.1 }), 10);
});

test('the outline has the pressure width at each point', async () => {
  const points = Array.from({ length: 81 }, (_value, index) => ({
    x: 100 + 10 * index,
    y: 500,
    p: index / 80,
  }));
  const image = await renderShapes([
    buildStrokeShape(createStroke({ points, width: 40, hasPressure: true })),
  ]);
  assert.deepEqual(
    [100, 500, 900].map((x) => image.measureInkWidth(x, 500)),
    [16, 28, 40],
  );
});

for (const hasPressure of [false, true]) {
  test(`a single point is a dot of the brush width (hasPressure: ${hasPressure})`, async () => {
    const stroke = createStroke({ points: [{ x: 500, y: 500, p: 1 }], width: 30, hasPressure });
    assert.equal((await renderShapes([buildStrokeShape(stroke)])).measureInkWidth(500, 500), 30);
  });

  test(`live chunks give the picture of the finished stroke (hasPressure: ${hasPressure})`, async () => {
    const stroke = createStroke({ points: createScribblePoints(500), width: 24, hasPressure });
    const chunks = [];
    let tail;
    for (let count = 1; count <= stroke.points.length; count++) {
      const ink = buildLiveInk({ ...stroke, points: stroke.points.slice(0, count) }, chunks.length);
      chunks.push(...ink.chunks);
      tail = ink.tail;
    }
    const expected = await renderShapes([buildStrokeShape(stroke)]);
    assert.ok(getDifferenceRatio(await renderShapes([...chunks, tail]), expected) < 1e-4);
  });
}

test('the outline of a jittery wide stroke has no holes or spikes', async () => {
  const random = createRandom(1);
  const points = Array.from({ length: 400 }, (_value, index) => ({
    x: 100 + 2 * index + random.nextGaussian(0, 3),
    y: 500 + 150 * Math.sin(index / 30) + random.nextGaussian(0, 3),
    p: 1,
  }));
  const [outlined, stroked] = await Promise.all(
    [true, false].map((hasPressure) =>
      renderShapes([buildStrokeShape(createStroke({ points, width: 40, hasPressure }))]),
    ),
  );
  assert.ok(points.every(({ x, y }) => outlined.isInk(x, y)));
  assert.ok(getDifferenceRatio(outlined, stroked) < 0.002);
});

test('the last points of a 3,600-point scribble read no more points than the first', () => {
  const points = [];
  let readCount = 0;
  const observedPoints = new Proxy(points, {
    get(target, key) {
      readCount++;
      return target[key];
    },
  });
  const stroke = createStroke({ points: observedPoints, hasPressure: true });
  let chunkCount = 0;
  const readCounts = createScribblePoints(3600).map((point) => {
    points.push(point);
    readCount = 0;
    chunkCount += buildLiveInk(stroke, chunkCount).chunks.length;
    return readCount;
  });
  const windowSize = 2 * LIVE_CHUNK_POINTS;
  assert.equal(
    Math.max(...readCounts.slice(-windowSize)),
    Math.max(...readCounts.slice(0, windowSize)),
  );
});
