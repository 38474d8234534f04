import { buildStrokeShape } from './inkGeometry.js';
import { sortLayers } from './layers.js';

export const PAPER_COLOR = '#fffdf8';

function sortByDepth(strokes) {
  const getDepth = (stroke) => stroke.depth ?? Number.MAX_SAFE_INTEGER;
  return strokes
    .map((stroke, index) => ({ stroke, index }))
    .sort((a, b) => getDepth(a.stroke) - getDepth(b.stroke) || a.index - b.index)
    .map(({ stroke }) => stroke);
}

/** Sorts fills by depth without moving any across an erase, which affects only earlier strokes. */
function sortFills(strokes) {
  const sorted = [];
  let run = [];
  for (const stroke of strokes) {
    if (stroke.kind === 'erase') {
      sorted.push(...sortByDepth(run), stroke);
      run = [];
    } else {
      run.push(stroke);
    }
  }
  return [...sorted, ...sortByDepth(run)];
}

/** Returns the strokes of `kind`, and the erase strokes that follow the first of them. */
function selectStrokes(strokes, kind) {
  const firstIndex = strokes.findIndex((stroke) => stroke.kind === kind);
  if (firstIndex === -1) return [];
  return strokes
    .slice(firstIndex)
    .filter((stroke) => stroke.kind === kind || stroke.kind === 'erase');
}

/**
 * Returns the paint passes of a drawing, bottom first: a fill pass and an ink pass for each visible
 * layer, as `{layerId, kind, opacity, strokes}`. An erase stroke clears what precedes it in its pass.
 */
export function getPaintPasses({ strokes, layers }) {
  return sortLayers(layers)
    .filter((layer) => layer.visible)
    .flatMap(({ id: layerId, opacity }) => {
      const layerStrokes = strokes.filter((stroke) => stroke.layerId === layerId);
      return [
        { layerId, kind: 'fill', opacity, strokes: sortFills(selectStrokes(layerStrokes, 'fill')) },
        { layerId, kind: 'ink', opacity, strokes: selectStrokes(layerStrokes, 'ink') },
      ];
    });
}

/**
 * Flattens a drawing to a Picture for thumbnails. A Shape cannot clear pixels, so erase strokes
 * are painted in PAPER_COLOR and also cover lower layers; use getPaintPasses for exact output.
 */
export function buildDrawingShapes(drawing) {
  return getPaintPasses(drawing).flatMap(({ strokes, opacity }) =>
    strokes.map((stroke) =>
      stroke.kind === 'erase'
        ? buildStrokeShape({ ...stroke, color: PAPER_COLOR })
        : { ...buildStrokeShape(stroke), opacity },
    ),
  );
}
