import { MAX_BRUSH_WIDTH, MIN_BRUSH_WIDTH } from '@sureline/core/drawing';
import { getMedian } from '@sureline/core/geometry';
import { ContentError, mapCollectingProblems, parseFields } from './ContentError.js';
import { buildFillGuides } from './fillGuides.js';
import { buildLineGuides } from './lineGuides.js';
import { stepSettingsSchema } from './schemas.js';
import { groupIntoSteps } from './stepGroups.js';

const DEFAULT_BRUSH = { color: '#2b2d42', brushWidth: 10 };
/** Scaled copies of a shape may differ from their step's width by this share. */
const MAX_WIDTH_DEVIATION = 0.25;

export function removeAlpha(color) {
  return color.slice(0, '#rrggbb'.length);
}

function findStrokeProblem({ stroke, isConstruction }, { color, brushWidth }) {
  if (stroke.dashLengths.length > 0)
    return 'dashed lines are not supported; draw each dash as a line';
  if (!stroke.isOpaque && !isConstruction) return 'lines must be opaque; use a lighter colour';
  if (stroke.width < MIN_BRUSH_WIDTH || stroke.width > MAX_BRUSH_WIDTH) {
    return `stroke width ${stroke.width} is outside ${MIN_BRUSH_WIDTH}-${MAX_BRUSH_WIDTH}`;
  }
  if (removeAlpha(stroke.color) !== color) {
    return `stroke ${stroke.color} differs from the step's ${color}; a step has one brush`;
  }
  if (Math.abs(stroke.width - brushWidth) > Math.max(0.5, brushWidth * MAX_WIDTH_DEVIATION)) {
    return `stroke width ${stroke.width} differs from the step's ${brushWidth}; a step has one brush`;
  }
  return null;
}

function buildInkFields(elements) {
  const brush = {
    color: removeAlpha(elements[0].stroke.color),
    brushWidth: Math.round(getMedian(elements.map(({ stroke }) => stroke.width))),
  };
  const problems = elements.flatMap((element) => {
    const problem = findStrokeProblem(element, brush);
    return problem ? [`${element.location}: ${problem}`] : [];
  });
  if (problems.length > 0) throw new ContentError(...problems);
  return brush;
}

function buildFillFields(guides) {
  return {
    color: guides[0].color,
    brushWidth: DEFAULT_BRUSH.brushWidth,
    guideColors: guides.map(({ color }) => color),
    guideDepths: guides.map(({ depth }) => depth),
  };
}

function buildScoredStep({ kind, location, settings, elements }, lessonGuides) {
  const { label, title, instruction, ...options } = parseFields(
    stepSettingsSchema,
    settings,
    location,
  );
  const guides = lessonGuides.filter(({ element }) => elements.includes(element));
  if (guides.length === 0) {
    throw new ContentError(`${location}: nothing to draw; its shapes are hidden or off the canvas`);
  }
  const requiredTool = kind === 'ink' ? 'brush' : 'lasso';
  return {
    label,
    title,
    instruction,
    kind,
    guidePaths: guides.map(({ path }) => path),
    tolerancePx: options.tolerance,
    scored: true,
    toolsAllowed: [...new Set([...options.tools, requiredTool])],
    layerId: options.layer,
    directed: options.directed,
    guideStyle: options.guide,
    ...(kind === 'ink' ? buildInkFields(elements) : buildFillFields(guides)),
  };
}

function buildFinalStep(scoredSteps) {
  const { color, brushWidth } =
    scoredSteps.find(({ kind, layerId }) => kind === 'ink' && layerId === 'main') ?? DEFAULT_BRUSH;
  return {
    label: 'Final',
    title: 'Make it yours',
    instruction: 'Tidy up, try a colour or add something of your own. Nothing here is scored.',
    kind: 'final',
    guidePaths: [],
    tolerancePx: 40,
    scored: false,
    toolsAllowed: ['brush', 'lasso', 'eraser', 'color', 'layers'],
    layerId: 'main',
    directed: false,
    guideStyle: 'full',
    color,
    brushWidth,
  };
}

/** Returns the LessonStep records that draw `elements`, followed by the Final step. */
export function buildSteps(lessonId, elements) {
  const groups = groupIntoSteps(elements);
  if (groups.length === 0) throw new ContentError('file has no steps');
  const lineGuides = buildLineGuides(elements);
  const guidesByKind = { ink: lineGuides, fill: buildFillGuides(elements, lineGuides) };
  const scoredSteps = mapCollectingProblems(groups, (group) =>
    buildScoredStep(group, guidesByKind[group.kind]),
  );
  return [...scoredSteps, buildFinalStep(scoredSteps)].map((step, index) => ({
    id: `${lessonId}-${index}`,
    index,
    ...step,
  }));
}
