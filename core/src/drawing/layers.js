export const MAIN_LAYER_ID = 'main';
export const CONSTRUCTION_LAYER_ID = 'construction';

export function createLayer(id, name, order) {
  return { id, name, visible: true, order, opacity: 1 };
}

export const DEFAULT_LAYERS = [createLayer(MAIN_LAYER_ID, 'Drawing', 0)];

/** Returns a copy of `layers` sorted bottom first. */
export function sortLayers(layers) {
  return [...layers].sort((a, b) => a.order - b.order);
}

function renumberLayers(layers) {
  return layers.map((layer, order) => ({ ...layer, order }));
}

/** Adds an empty top layer with an unused name of the form "Layer N". */
export function addLayer(drawing, layerId) {
  const layers = renumberLayers(sortLayers(drawing.layers));
  const names = new Set(layers.map((layer) => layer.name));
  let number = layers.length + 1;
  while (names.has(`Layer ${number}`)) number++;
  return {
    ...drawing,
    layers: [...layers, createLayer(layerId, `Layer ${number}`, layers.length)],
  };
}

export function updateLayer(drawing, layerId, changes) {
  const layers = drawing.layers.map((layer) =>
    layer.id === layerId ? { ...layer, ...changes } : layer,
  );
  return { ...drawing, layers };
}

/** Moves a layer up (positive `offset`) or down the stack, stopping at either end. */
export function moveLayer(drawing, layerId, offset) {
  const layers = sortLayers(drawing.layers);
  const index = layers.findIndex((layer) => layer.id === layerId);
  const [layer] = layers.splice(index, 1);
  layers.splice(Math.max(0, index + offset), 0, layer);
  return { ...drawing, layers: renumberLayers(layers) };
}

/** Deletes a layer and its strokes. The only remaining layer is never deleted. */
export function deleteLayer(drawing, layerId) {
  if (drawing.layers.length === 1) return drawing;
  return {
    strokes: drawing.strokes.filter((stroke) => stroke.layerId !== layerId),
    layers: renumberLayers(sortLayers(drawing.layers).filter((layer) => layer.id !== layerId)),
  };
}
