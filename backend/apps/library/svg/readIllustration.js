import { CANVAS_SIZE } from '@sureline/core/geometry';
import { ContentError, mapCollectingProblems, runWithLocation } from '../ContentError.js';
import { flattenSubpath, parseSubpaths } from '../geometry/curves.js';
import {
  containsRegion,
  createRegion,
  intersectRegions,
  uniteRegions,
} from '../geometry/regions.js';
import { getChildElements, listElements, parseDocument } from './parseDocument.js';
import { collapseWhitespace, describeNode, readSettings } from './settings.js';
import { PATH_FORMATTERS } from './shapePaths.js';
import { appendTransform, getCanvasTransform, getTransformScale } from './transforms.js';
import { readDashLengths, readLength, readOpacity, readPaint } from './values.js';

const MAX_ELEMENT_COUNT = 3000;
const CONTAINER_ELEMENTS = ['g', 'a', 'switch'];
const UNSUPPORTED_ELEMENTS = new Map([
  ['text', 'text is not supported; draw the letters as paths'],
  ['flowRoot', 'text is not supported; draw the letters as paths'],
  ['image', 'images are not supported; hide or delete it'],
  ['svg', 'a nested <svg> is not supported; use a group'],
]);
const UNSUPPORTED_PROPERTIES = [
  'filter',
  'mask',
  'marker-start',
  'marker-mid',
  'marker-end',
  'transform-origin',
];
const INITIAL_STYLE = {
  color: 'black',
  fill: 'black',
  'fill-opacity': '1',
  'fill-rule': 'nonzero',
  stroke: 'none',
  'stroke-dasharray': 'none',
  'stroke-opacity': '1',
  'stroke-width': '1',
  visibility: 'visible',
};
const CANVAS_REGION = createRegion(
  parseSubpaths(`M0 0H${CANVAS_SIZE}V${CANVAS_SIZE}H0Z`).map(flattenSubpath),
);

function findReference(reference, document) {
  const id = /^(?:url\(\s*['"]?)?#([^'")]+)/.exec(reference)?.[1];
  const target = document.elementsById.get(id);
  if (!id || !target) throw new ContentError(`"${reference}" refers to no element in this file`);
  return target;
}

/** Returns the nodes that `node` renders: a container's children, or the target of a <use>. */
function getRenderedChildren(node, { document, ancestors }) {
  if (node.name !== 'use') return PATH_FORMATTERS.has(node.name) ? [] : getChildElements(node);
  const target = findReference(node.attributes.href ?? node.attributes['xlink:href'], document);
  if (ancestors.includes(target)) throw new ContentError('circular reference');
  if (target.name !== 'symbol') return [target];
  if (target.attributes.viewBox) {
    throw new ContentError('a <symbol> with a viewBox is not supported; unlink the instance');
  }
  return getChildElements(target);
}

function readClipRegion(reference, context) {
  const clipPath = findReference(reference, context.document);
  if (context.ancestors.includes(clipPath)) throw new ContentError('circular clip-path');
  if (clipPath.attributes.clipPathUnits === 'objectBoundingBox') {
    throw new ContentError('clipPathUnits="objectBoundingBox" is not supported');
  }
  const regions = listShapeNodes(clipPath, context).map(({ node, transform, clipRegion }) => {
    const clipRule = node.attributes['clip-rule'] ?? clipPath.attributes['clip-rule'];
    const region = createRegion(readSubpaths(node, transform).map(flattenSubpath), clipRule);
    return intersectRegions(region, clipRegion);
  });
  return uniteRegions(regions);
}

function inheritStyle(parentStyle, attributes) {
  return Object.fromEntries(
    Object.entries(parentStyle).map(([name, inheritedValue]) => {
      const value = attributes[name]?.trim() ?? 'inherit';
      return [name, value === 'inherit' ? inheritedValue : value];
    }),
  );
}

/** Returns the rendering state of `node`, given the state `parent` of its parent. */
function createContext(node, parent) {
  const { attributes } = node;
  if (parent.node && UNSUPPORTED_ELEMENTS.has(node.name)) {
    throw new ContentError(UNSUPPORTED_ELEMENTS.get(node.name));
  }
  const property = UNSUPPORTED_PROPERTIES.find((name) => (attributes[name] ?? 'none') !== 'none');
  if (property) throw new ContentError(`${property} is not supported; remove it`);

  const context = {
    ...parent,
    node,
    ancestors: [...parent.ancestors, node],
    settingsChain: [...parent.settingsChain, readSettings(node)],
    style: inheritStyle(parent.style, attributes),
    opacity: parent.opacity * readOpacity(attributes, 'opacity'),
    transform: appendTransform(parent.transform, node),
  };
  if (node.name === 'use') {
    context.transform += ` translate(${readLength(attributes, 'x')} ${readLength(attributes, 'y')})`;
  }
  if ((attributes['clip-path'] ?? 'none') !== 'none') {
    context.clipRegion = readClipRegion(attributes['clip-path'], context);
  }
  return context;
}

function isRendered({ name, attributes }) {
  const isGraphic = name === 'use' || PATH_FORMATTERS.has(name) || UNSUPPORTED_ELEMENTS.has(name);
  return attributes.display !== 'none' && (isGraphic || CONTAINER_ELEMENTS.includes(name));
}

function describeLocation(nodes) {
  return nodes.slice(1).map(describeNode).join(' ') || '<svg>';
}

/** Returns the context of each shape element that `node` renders, in paint order. */
function listShapeNodes(node, parent) {
  parent.document.elementCount += 1;
  if (parent.document.elementCount > MAX_ELEMENT_COUNT) {
    throw new ContentError(`file renders more than ${MAX_ELEMENT_COUNT} elements`);
  }
  const location = describeLocation([...parent.ancestors, node]);
  const context = runWithLocation(location, () => createContext(node, parent));
  if (PATH_FORMATTERS.has(node.name)) return [{ ...context, location }];
  const children = runWithLocation(location, () => getRenderedChildren(node, context));
  return mapCollectingProblems(children.filter(isRendered), (child) =>
    listShapeNodes(child, context),
  ).flat();
}

function readSubpaths(node, transform) {
  return parseSubpaths(PATH_FORMATTERS.get(node.name)(node.attributes), transform);
}

function readStroke({ style, opacity, transform }) {
  const paint = readPaint(style, 'stroke', opacity);
  const scale = getTransformScale(transform);
  const width = Number((readLength(style, 'stroke-width') * scale).toFixed(1));
  if (!paint || width <= 0) return null;
  return { ...paint, width, dashLengths: readDashLengths(style).map((length) => length * scale) };
}

function readFill({ style, opacity, clipRegion }, subpaths) {
  const paint = readPaint(style, 'fill', opacity);
  if (!paint) return null;
  const unclippedRegion = createRegion(subpaths.map(flattenSubpath), style['fill-rule']);
  const region = intersectRegions(unclippedRegion, clipRegion);
  return region.length > 0 ? { ...paint, region } : null;
}

function readElement(context) {
  const { node, transform, location, settingsChain, clipRegion } = context;
  const subpaths = readSubpaths(node, transform);
  return {
    location,
    settingsChain,
    subpaths,
    clipRegion,
    stroke: readStroke(context),
    fill: readFill(context, subpaths),
    isBackdrop: settingsChain.some(({ role }) => role === 'backdrop'),
    isConstruction: settingsChain.some(({ layer }) => layer === 'construction'),
  };
}

/** Tells whether `element` is the page colour that Figma exports with a frame. */
function isPageBackground({ fill, stroke, settingsChain }) {
  const isAssigned = settingsChain.some(
    (settings) => settings.step || settings.label || settings.role || settings['fill-step'],
  );
  return !isAssigned && !stroke && containsRegion(fill.region, CANVAS_REGION);
}

function readLessonSettings(root, elements) {
  const titleNode = getChildElements(root).find(({ name }) => name === 'title');
  const title =
    titleNode && collapseWhitespace(titleNode.children.map(({ value }) => value).join(''));
  const layerSettings = elements
    .flatMap((element) => element.settingsChain)
    .find(({ lesson }) => lesson);
  return { ...readSettings(root), ...layerSettings, title: layerSettings?.lesson ?? title };
}

/**
 * Parses an SVG `source` into its lesson settings and its painted elements, in paint order and in
 * canvas coordinates. An element's `settingsChain` holds its ancestors' settings, then its own.
 */
export function readIllustration(source) {
  const root = parseDocument(source);
  const elementsById = new Map(listElements(root).map((node) => [node.attributes.id, node]));
  const contexts = listShapeNodes(root, {
    document: { elementsById, elementCount: 0 },
    ancestors: [],
    settingsChain: [],
    style: INITIAL_STYLE,
    opacity: 1,
    transform: getCanvasTransform(root),
    clipRegion: CANVAS_REGION,
  }).filter(({ style }) => style.visibility === 'visible');
  const elements = mapCollectingProblems(contexts, (context) =>
    runWithLocation(context.location, () => readElement(context)),
  )
    .filter(({ subpaths, stroke, fill }) => subpaths.length > 0 && (stroke || fill))
    .filter((element) => !isPageBackground(element));
  return { settings: readLessonSettings(root, elements), elements };
}
