import { colord, extend } from 'colord';
import namesPlugin from 'colord/plugins/names';
import { ContentError } from '../ContentError.js';

extend([namesPlugin]);

const PIXELS_PER_UNIT = { px: 1, pt: 96 / 72, pc: 16, mm: 96 / 25.4, cm: 96 / 2.54, in: 96 };
const LENGTH_PATTERN = /^([+-]?(?:\d+\.?\d*|\.\d+)(?:e[+-]?\d+)?)(px|pt|pc|mm|cm|in)?$/;

/** Returns the length attribute `name` in user units. */
export function readLength(attributes, name, defaultValue = 0) {
  if (attributes[name] === undefined) return defaultValue;
  const match = LENGTH_PATTERN.exec(attributes[name].trim().toLowerCase());
  if (!match) throw new ContentError(`${name}="${attributes[name]}" is not an absolute length`);
  return Number(match[1]) * PIXELS_PER_UNIT[match[2] ?? 'px'];
}

/** Returns the alternating dash and gap lengths of `style`, or an empty array for a solid line. */
export function readDashLengths(style) {
  const name = 'stroke-dasharray';
  if (style[name] === 'none') return [];
  const lengths = style[name].split(/[\s,]+/).map((value) => readLength({ [name]: value }, name));
  return lengths.some((length) => length > 0) ? lengths : [];
}

/** Returns the opacity attribute `name` as a number from 0 to 1. */
export function readOpacity(attributes, name) {
  const value = attributes[name] ?? '1';
  const opacity = value.endsWith('%') ? Number(value.slice(0, -1)) / 100 : Number(value);
  if (!(opacity >= 0 && opacity <= 1)) {
    throw new ContentError(`${name}="${value}" is not a number from 0 to 1`);
  }
  return opacity;
}

/** Returns the paint `name` ('fill' or 'stroke') as {color, isOpaque}, or null if it is invisible. */
export function readPaint(style, name, groupOpacity) {
  const value = style[name].toLowerCase() === 'currentcolor' ? style.color : style[name];
  if (value === 'none') return null;
  if (value.startsWith('url(')) {
    throw new ContentError(`${name} is a gradient or pattern; use a flat colour`);
  }
  const color = colord(value);
  if (!color.isValid()) throw new ContentError(`${name}="${value}" is not a colour`);
  const alpha = color.alpha() * readOpacity(style, `${name}-opacity`) * groupOpacity;
  return alpha > 0 ? { color: color.alpha(alpha).toHex(), isOpaque: alpha === 1 } : null;
}
