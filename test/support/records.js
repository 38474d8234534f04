import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { createStroke } from './strokes.js';

const LAYERS = [{ id: 'main', name: 'Drawing', visible: true, order: 0, opacity: 1 }];

export const SAMPLE_DRAWING = {
  layers: LAYERS,
  strokes: [
    createStroke({
      id: 'sample-stroke',
      points: [
        { x: 100, y: 500, t: 0 },
        { x: 900, y: 500, t: 800 },
      ],
      color: '#2b2d42',
    }),
  ],
};

export function createPng({ width = 64, height = width } = {}) {
  return sharp({ create: { width, height, channels: 3, background: '#007bff' } })
    .png()
    .toBuffer();
}

/** Builds a valid POST /artworks body. Options other than `image` and `drawing` are metadata. */
export async function buildArtworkForm({ image, drawing = SAMPLE_DRAWING, ...fields } = {}) {
  const metadata = {
    id: randomUUID(),
    title: 'Sample picture',
    layers: LAYERS,
    createdAt: new Date().toISOString(),
    ...fields,
  };
  const form = new FormData();
  form.set('metadata', JSON.stringify(metadata));
  form.set('drawing', JSON.stringify(drawing));
  form.set('image', new Blob([image ?? (await createPng())], { type: 'image/png' }), 'image.png');
  return form;
}

/** Builds a valid PUT /progress body for a completed lesson. */
export function buildProgress(lessonId, fields) {
  return {
    lessonId,
    status: 'completed',
    bestScore: 80,
    stars: 2,
    stepIndex: 1,
    updatedAt: '2026-01-01T12:00:00.000Z',
    ...fields,
  };
}

export function buildAttempt(fields) {
  return {
    id: randomUUID(),
    score: 80,
    stepScores: [{ stepIndex: 0, accuracy: 80, confidence: 80, score: 80 }],
    faults: { wobble: 2 },
    durationMs: 60_000,
    finishedAt: new Date().toISOString(),
    ...fields,
  };
}
