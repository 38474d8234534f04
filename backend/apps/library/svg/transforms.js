import { CANVAS_SIZE } from '@sureline/core/geometry';
import svgpath from 'svgpath';
import { ContentError } from '../ContentError.js';
import { readLength } from './values.js';

const TRANSFORM_PATTERN = /(matrix|translate|scale|rotate|skewX|skewY)\s*\([\d\s,.eE+-]+\)|[\s,]/g;

function readViewBox(attributes) {
  if (attributes.viewBox === undefined) {
    return [0, 0, readLength(attributes, 'width'), readLength(attributes, 'height')];
  }
  return attributes.viewBox
    .trim()
    .split(/[\s,]+/)
    .map(Number);
}

/** Returns the transform that fits and centres the viewBox of `root` on the canvas. */
export function getCanvasTransform(root) {
  const [x, y, width, height] = readViewBox(root.attributes);
  if (!(width > 0 && height > 0 && Number.isFinite(x + y))) {
    throw new ContentError('<svg> needs a viewBox with a positive width and height');
  }
  const scale = CANVAS_SIZE / Math.max(width, height);
  const center = CANVAS_SIZE / 2;
  return `translate(${center} ${center}) scale(${scale}) translate(${-x - width / 2} ${-y - height / 2})`;
}

/** Returns `parentTransform` followed by the transform attribute of `node`. */
export function appendTransform(parentTransform, node) {
  const { transform = 'none' } = node.attributes;
  if (transform === 'none') return parentTransform;
  if (transform.replace(TRANSFORM_PATTERN, '') !== '') {
    throw new ContentError(`transform="${transform}" is not an SVG transform list`);
  }
  return `${parentTransform} ${transform}`;
}

/** Returns the mean factor by which `transform` scales a stroke width. */
export function getTransformScale(transform) {
  const basisVectors = [];
  svgpath('M0 0l1 0l0 1')
    .transform(transform)
    .iterate(([command, x, y]) => {
      if (command === 'l') basisVectors.push({ x, y });
    });
  const [xAxis, yAxis] = basisVectors;
  return Math.sqrt(Math.abs(xAxis.x * yAxis.y - xAxis.y * yAxis.x));
}
