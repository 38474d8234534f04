import { optimize } from 'svgo';
import { ContentError } from '../ContentError.js';

const MAX_SOURCE_LENGTH = 2_000_000;

export function getChildElements(node) {
  return node.children.filter((child) => child.type === 'element');
}

/** Returns `node` and its descendant elements in document order. */
export function listElements(node) {
  return [node, ...getChildElements(node).flatMap(listElements)];
}

/** Returns the root element of `source`, with style sheets and styles resolved to attributes. */
export function parseDocument(source) {
  if (source.length > MAX_SOURCE_LENGTH) {
    throw new ContentError(`file is longer than ${MAX_SOURCE_LENGTH} characters`);
  }
  let root;
  const captureRoot = {
    name: 'captureRoot',
    fn(document) {
      [root] = getChildElements(document);
    },
  };
  const inlineStyles = {
    name: 'inlineStyles',
    params: { onlyMatchedOnce: false, removeMatchedSelectors: false },
  };
  try {
    optimize(source, { plugins: [inlineStyles, 'convertStyleToAttrs', captureRoot] });
  } catch (error) {
    const cause = error.reason ? `line ${error.line}: ${error.reason}` : error.message;
    throw new ContentError(`invalid XML: ${cause}`);
  }
  if (root?.name !== 'svg') throw new ContentError('the root element must be <svg>');
  return root;
}
