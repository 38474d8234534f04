import escapeHtml from 'escape-html';

/** Returns the shapes that an exact tracing of `step` draws, one for each guide path. */
export function buildStepShapes(step) {
  return step.guidePaths.map((path, guideIndex) =>
    step.kind === 'fill'
      ? { path, fill: step.guideColors[guideIndex] }
      : { path, stroke: step.color, width: step.brushWidth },
  );
}

/**
 * Returns the picture that tracing `steps` gives, in paint order: `backdrop`, fills by depth, then
 * ink in step order. Construction lines are excluded.
 */
export function buildLessonPicture({ backdrop, steps }) {
  const mainSteps = steps.filter((step) => step.layerId === 'main');
  const fillShapes = mainSteps
    .filter((step) => step.kind === 'fill')
    .flatMap((step) =>
      buildStepShapes(step).map((shape, index) => ({ shape, depth: step.guideDepths[index] })),
    )
    .sort((first, second) => first.depth - second.depth)
    .map(({ shape }) => shape);
  const inkShapes = mainSteps.filter((step) => step.kind === 'ink').flatMap(buildStepShapes);
  return [...backdrop, ...fillShapes, ...inkShapes];
}

function formatAttributes(attributes) {
  return Object.entries(attributes)
    .filter(([, value]) => value != null)
    .map(([name, value]) => `${name}="${escapeHtml(value)}"`)
    .join(' ');
}

function formatShape({ path, fill = 'none', stroke, width, opacity }) {
  return `<path ${formatAttributes({ d: path, fill, stroke, 'stroke-width': width, opacity })}/>`;
}

/** Formats `shapes` as a square SVG document, `size` pixels wide, transparent by default. */
export function formatPictureSvg(shapes, { size, background } = {}) {
  const rootAttributes = formatAttributes({
    xmlns: 'http://www.w3.org/2000/svg',
    viewBox: '0 0 1000 1000',
    width: size,
    height: size,
    'stroke-linecap': 'round',
    'stroke-linejoin': 'round',
  });
  const backgroundShapes = background ? [{ path: 'M0 0H1000V1000H0Z', fill: background }] : [];
  const content = [...backgroundShapes, ...shapes].map(formatShape).join('');
  return `<svg ${rootAttributes}>${content}</svg>`;
}
