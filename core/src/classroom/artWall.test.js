import assert from 'node:assert/strict';
import { test } from 'node:test';
import { mergeGroupArtworks } from './artWall.js';

/** Merges one artwork each of Ada and Ben, both with `fields`. Returns `[id, authorNames]` pairs. */
function mergePair(fields) {
  const artworks = [
    { id: 'newer', authorName: 'Ada', ...fields },
    { id: 'older', authorName: 'Ben', ...fields },
  ];
  return mergeGroupArtworks(artworks).map(({ id, authorNames }) => [id, authorNames]);
}

test('copies of a shared canvas become the newest one, with every author', () => {
  assert.deepEqual(mergePair({ sessionId: 'room', lessonId: null }), [['newer', ['Ada', 'Ben']]]);
});

test('the pictures of a race stay separate', () => {
  assert.equal(mergePair({ sessionId: 'room', lessonId: 'whale' }).length, 2);
});

test('pictures drawn outside a room stay separate', () => {
  assert.equal(mergePair({ sessionId: null, lessonId: null }).length, 2);
});
