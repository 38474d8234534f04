import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, describe, test } from 'node:test';
import { MAX_DRAWING_BYTES } from '@sureline/core/drawing';
import sharp from 'sharp';
import { getOutcome } from '../../../test/support/api.js';
import { startServerWithCourses } from '../../../test/support/content.js';
import { SAMPLE_DRAWING, buildArtworkForm, createPng } from '../../../test/support/records.js';
import { MAX_BYTES_PER_USER } from './gallery.js';
import { MAX_IMAGE_SIDE, THUMBNAIL_SIDE } from './images.js';
import { MAX_IMAGE_BYTES } from './multipart.js';

const server = await startServerWithCourses({ courses: [] });
const { request } = server;
after(() => server.close());

const uploadArtwork = async ({ token }, fields) =>
  request('post', '/artworks', { token, body: await buildArtworkForm(fields) });
const getBody = async (path, session) => (await request('get', path, session)).body;
const listIds = async (session, query = '') =>
  (await getBody(`/artworks${query}`, session)).artworks.map(({ id }) => id);
const decodePixels = (image) => sharp(image).raw().toBuffer();

describe('saving', () => {
  test('an upload is served back as an image, a thumbnail and a drawing', async () => {
    const guest = await server.createGuest();
    const image = await createPng({ width: 1000 });
    const { body: artwork } = await uploadArtwork(guest, { image });

    assert.deepEqual((await getBody('/artworks', guest)).artworks, [artwork]);
    assert.ok(
      (await decodePixels(await getBody(artwork.imageUrl, guest))).equals(
        await decodePixels(image),
      ),
    );
    assert.equal(
      (await sharp(await getBody(artwork.thumbnailUrl, guest)).metadata()).width,
      THUMBNAIL_SIDE,
    );
    assert.deepEqual(await getBody(artwork.drawingUrl, guest), SAMPLE_DRAWING);
  });

  test('a client that does not accept gzip gets the drawing uncompressed', async () => {
    const { token } = await server.createGuest();
    const { drawingUrl } = (await uploadArtwork({ token })).body;
    const { headers, body } = await request('get', drawingUrl, {
      token,
      headers: { 'Accept-Encoding': 'identity' },
    });
    assert.deepEqual([headers.get('Content-Encoding'), body], [null, SAMPLE_DRAWING]);
  });

  test('bytes other than pixels are dropped', async () => {
    const guest = await server.createGuest();
    const image = Buffer.concat([await createPng(), Buffer.from('trailing data')]);
    const { imageUrl } = (await uploadArtwork(guest, { image })).body;
    assert.equal((await getBody(imageUrl, guest)).includes('trailing data'), false);
  });

  test('simultaneous uploads of one id make one artwork', async () => {
    const guest = await server.createGuest();
    const id = randomUUID();
    const responses = await Promise.all([
      uploadArtwork(guest, { id }),
      uploadArtwork(guest, { id }),
    ]);
    assert.deepEqual(
      responses.map(({ status }) => status),
      [200, 200],
    );
    assert.deepEqual(await listIds(guest), [id]);
  });

  test('a truncated form stores nothing, and its retry succeeds', async () => {
    const guest = await server.createGuest();
    const id = randomUUID();
    const encoded = new Response(await buildArtworkForm({ id }));
    const response = await fetch(`${server.url}/artworks`, {
      method: 'POST',
      headers: {
        Authorization: `Bearer ${guest.token}`,
        'Content-Type': encoded.headers.get('Content-Type'),
      },
      body: (await encoded.arrayBuffer()).slice(0, -100),
    });
    assert.equal(response.status, 400);
    assert.deepEqual(await listIds(guest), []);
    assert.equal((await uploadArtwork(guest, { id })).status, 200);
  });

  test('pages list each artwork once, newest first, despite equal timestamps', async () => {
    const guest = await server.createGuest();
    for (const id of ['b', 'c', 'd', 'e'])
      await uploadArtwork(guest, { id, createdAt: '2026-01-01T00:00:00Z' });
    await uploadArtwork(guest, { id: 'a', createdAt: '2999-01-01T00:00:00Z' });

    const pages = [await getBody('/artworks?limit=2', guest)];
    while (pages.at(-1).nextCursor)
      pages.push(await getBody(`/artworks?limit=2&cursor=${pages.at(-1).nextCursor}`, guest));

    assert.deepEqual(
      pages.map(({ artworks }) => artworks.map(({ id }) => id).join('')),
      ['ae', 'dc', 'b'],
    );
  });
});

describe('optional fields', () => {
  test('an image and its layers are a complete upload', async () => {
    const guest = await server.createGuest();
    const body = await buildArtworkForm();
    body.delete('drawing');
    body.set('metadata', JSON.stringify({ layers: [{ id: 'main', visible: false, order: 0 }] }));
    const { imageUrl } = (await request('post', '/artworks', { token: guest.token, body })).body;
    assert.equal((await request('get', imageUrl, guest)).status, 200);
  });

  test('a stroke defaults to ink without pressure', async () => {
    const guest = await server.createGuest();
    const strokes = SAMPLE_DRAWING.strokes.map(({ kind, hasPressure, ...stroke }) => stroke);
    const { drawingUrl } = (await uploadArtwork(guest, { drawing: { ...SAMPLE_DRAWING, strokes } }))
      .body;
    assert.deepEqual(await getBody(drawingUrl, guest), SAMPLE_DRAWING);
  });
});

describe('storage limit', () => {
  /** Creates a guest whose only artwork leaves room for exactly one more sample artwork. */
  async function createNearlyFullGallery() {
    const guest = await server.createGuest();
    const { id } = (await uploadArtwork(guest)).body;
    const query = 'UPDATE artworks SET byte_count = $2 - byte_count WHERE id = $1';
    await server.pool.query(query, [id, MAX_BYTES_PER_USER]);
    return guest;
  }

  test('simultaneous uploads cannot exceed it', async () => {
    const guest = await createNearlyFullGallery();
    const responses = await Promise.all([uploadArtwork(guest), uploadArtwork(guest)]);
    assert.deepEqual(responses.map(getOutcome).sort(), [
      [200, undefined],
      [409, 'gallery_full'],
    ]);
  });

  test('deleting an artwork frees its bytes', async () => {
    const guest = await createNearlyFullGallery();
    const { id } = (await uploadArtwork(guest)).body;
    await request('delete', `/artworks/${id}`, guest);
    assert.equal((await uploadArtwork(guest)).status, 200);
  });
});

describe('deleting', () => {
  test('a repeated upload does not restore a deleted artwork', async () => {
    const guest = await server.createGuest();
    const { id, imageUrl } = (await uploadArtwork(guest)).body;
    await request('delete', `/artworks/${id}`, guest);
    assert.deepEqual(getOutcome(await uploadArtwork(guest, { id })), [410, 'artwork_deleted']);
    assert.equal((await request('get', imageUrl, guest)).status, 404);
  });

  test('a delete that overtakes its upload still applies', async () => {
    const guest = await server.createGuest();
    const id = randomUUID();
    assert.equal((await request('delete', `/artworks/${id}`, guest)).status, 204);
    assert.deepEqual(getOutcome(await uploadArtwork(guest, { id })), [410, 'artwork_deleted']);
  });
});

describe('access', () => {
  test('the gallery and its files are excluded from HTTP caches', async () => {
    const guest = await server.createGuest();
    const { imageUrl, thumbnailUrl, drawingUrl } = (await uploadArtwork(guest)).body;
    for (const url of ['/artworks', imageUrl, thumbnailUrl, drawingUrl]) {
      assert.equal((await request('get', url, guest)).headers.get('Cache-Control'), 'no-store');
    }
  });

  test('another user cannot overwrite an artwork by reusing its id', async () => {
    const { id } = (await uploadArtwork(await server.createGuest())).body;
    assert.deepEqual(getOutcome(await uploadArtwork(await server.createGuest(), { id })), [
      409,
      'id_taken',
    ]);
  });

  test('an adult can list, view and delete their child’s artwork', async () => {
    const adult = await server.createAdult();
    const child = await server.createChild(adult.user.id);
    const { id, imageUrl } = (await uploadArtwork(child)).body;
    assert.deepEqual(await listIds(adult, `?userId=${child.user.id}`), [id]);
    assert.equal((await request('get', imageUrl, adult)).status, 200);
    await request('delete', `/artworks/${id}`, adult);
    assert.deepEqual(await listIds(child), []);
  });

  test('a child cannot view the artwork of their adult or a sibling', async () => {
    const adult = await server.createAdult();
    const child = await server.createChild(adult.user.id);
    for (const author of [adult, await server.createChild(adult.user.id)]) {
      const { imageUrl } = (await uploadArtwork(author)).body;
      assert.equal((await request('get', imageUrl, child)).status, 404);
      assert.equal((await request('get', `/artworks?userId=${author.user.id}`, child)).status, 404);
    }
  });
});

describe('invalid uploads', async () => {
  const png = await createPng({ width: 500 });
  const cases = [
    ['a truncated PNG', { image: png.subarray(0, png.length / 2) }, 400, 'image'],
    ['a JPEG', { image: await sharp(png).jpeg().toBuffer() }, 400, 'image'],
    [
      'too many pixels',
      { image: await createPng({ width: MAX_IMAGE_SIDE + 1, height: 1 }) },
      413,
      'image',
    ],
    ['an oversized file', { image: Buffer.alloc(MAX_IMAGE_BYTES + 1) }, 413, 'image'],
    ['an oversized drawing', { drawing: 'x'.repeat(MAX_DRAWING_BYTES) }, 413, 'drawing'],
    ['a drawing without layers', { drawing: { strokes: [], layers: [] } }, 400, 'drawing.layers'],
    ['an id with a slash', { id: 'a/b' }, 400, 'metadata.id'],
  ];
  for (const [name, fields, expectedStatus, expectedField] of cases) {
    test(`${name} gets ${expectedStatus} naming ${expectedField}`, async () => {
      const { status, body } = await uploadArtwork(await server.createGuest(), fields);
      assert.deepEqual([status, Object.keys(body.error.fields)], [expectedStatus, [expectedField]]);
    });
  }
});
