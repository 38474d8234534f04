import { ContentError } from '../ContentError.js';

const SETTING_NAMES = [
  ...['lesson', 'focus', 'calm', 'free', 'role'],
  ...['step', 'label', 'title', 'instruction', 'tolerance', 'tools', 'directed', 'guide', 'layer'],
  ...['fill-step', 'fill-label', 'fill-title', 'fill-instruction', 'fill-tolerance', 'fill-guide'],
];

/** Reverses the suffixes and escapes that Figma and Illustrator add to make a layer name an id. */
function decodeId(id) {
  return id
    .replace(/_x([0-9A-F]{2,4})_|_\d+_?$|_/g, (match, hexCode) =>
      hexCode ? String.fromCharCode(parseInt(hexCode, 16)) : ' ',
    )
    .trim();
}

function getLayerName({ attributes }) {
  return attributes['inkscape:label'] ?? attributes['data-name'] ?? decodeId(attributes.id ?? '');
}

/** Parses a layer name such as "step=2 | label=Ears" into [name, value] entries. */
function parseLayerName(layerName) {
  if (!/^\s*[\w-]+\s*=/.test(layerName)) return [];
  return layerName.split('|').map((field) => {
    const [key, ...valueParts] = field.split('=');
    const name = key.trim().toLowerCase();
    if (!SETTING_NAMES.includes(name)) {
      throw new ContentError(`unknown setting "${name}" in the layer name`);
    }
    return [name, valueParts.join('=')];
  });
}

export function collapseWhitespace(text) {
  return text.replace(/\s+/g, ' ').trim();
}

/** Returns the lesson settings on `node` itself, from its layer name and data-* attributes. */
export function readSettings(node) {
  const attributeEntries = SETTING_NAMES.map((name) => [name, node.attributes[`data-${name}`]]);
  return Object.fromEntries(
    [...parseLayerName(getLayerName(node)), ...attributeEntries]
      .filter(([, value]) => value !== undefined)
      .map(([name, value]) => [name, collapseWhitespace(value)]),
  );
}

/** Formats `node` as a start tag with one identifying attribute, for error messages. */
export function describeNode({ name, attributes }) {
  const key = ['data-label', 'id', 'data-step', 'd', 'points', 'cx', 'x', 'x1', 'href'].find(
    (candidate) => attributes[candidate],
  );
  return key
    ? `<${name} ${key}="${collapseWhitespace(attributes[key]).slice(0, 28)}">`
    : `<${name}>`;
}
