import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildLessonPicture, formatPictureSvg } from './picture.js';

test('paints the backdrop, then fills by depth, then ink', () => {
  const picture = buildLessonPicture({
    backdrop: [{ path: 'horizon' }],
    steps: [
      { kind: 'ink', layerId: 'main', guidePaths: ['outline'] },
      {
        kind: 'fill',
        layerId: 'main',
        guidePaths: ['cheek', 'face'],
        guideColors: ['#ff0000', '#ffff00'],
        guideDepths: [4, 2],
      },
    ],
  });
  assert.deepEqual(
    picture.map(({ path }) => path),
    ['horizon', 'face', 'cheek', 'outline'],
  );
});

test('formats a line without a fill', () => {
  const svg = formatPictureSvg([{ path: 'M0 0L9 9', stroke: '#000000', width: 4 }]);
  assert.match(svg, /<path d="M0 0L9 9" fill="none" stroke="#000000" stroke-width="4"\/>/);
});

test('escapes markup in attribute values', () => {
  assert.match(formatPictureSvg([{ path: '"/><g>' }]), /d="&quot;\/&gt;&lt;g&gt;"/);
});
