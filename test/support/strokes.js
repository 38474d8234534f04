let strokeCount = 0;

/** Builds a valid Stroke with a unique id. */
export function createStroke(fields) {
  return {
    id: `stroke-${strokeCount++}`,
    kind: 'ink',
    points: [
      { x: 100, y: 100, t: 0 },
      { x: 300, y: 100, t: 200 },
    ],
    width: 10,
    color: '#000000',
    hasPressure: false,
    layerId: 'main',
    ...fields,
  };
}

/** Returns `pointCount` points of a looping scribble with varying pressure, sampled at 120 Hz. */
export function createScribblePoints(pointCount) {
  return Array.from({ length: pointCount }, (_value, index) => ({
    x: 500 + 300 * Math.sin(index / 190) + 60 * Math.cos(index / 9),
    y: 500 + 300 * Math.cos(index / 310) + 60 * Math.sin(index / 9),
    t: (index * 1000) / 120,
    p: 0.6 + 0.3 * Math.sin(index / 25),
  }));
}
