/**
 * Marks describe what an exercise shows, by meaning. A screen chooses how each role looks.
 *
 * | Role      | Meaning                                                  |
 * | --------- | -------------------------------------------------------- |
 * | given     | a line that is already drawn: a sample, half a figure    |
 * | frame     | a boundary to touch or stay inside                       |
 * | area      | a filled region to cover                                 |
 * | axis      | an axis of symmetry or a horizon                         |
 * | start     | where the stroke begins, and its direction               |
 * | target    | a point to reach or pass through                         |
 * | anchor    | a reference point that is not drawn through              |
 * | hint      | help that fades as the learner improves                  |
 * | ideal     | the correct answer, shown after an attempt               |
 * | extension | a drawn line continued to show where it aims             |
 * | fault     | the position of the named mistake                        |
 */

export const createPathMark = (role, points) => ({ type: 'path', role, points });

export const createPolygonMark = (role, points) => createPathMark(role, [...points, points[0]]);

export const createDotMark = (role, { x, y }) => ({ type: 'dot', role, points: [{ x, y }] });

/** Marks the first of `points` as the start, with the direction in which the polyline leaves it. */
export const createArrowMark = (points) => ({ type: 'arrow', role: 'start', points });
