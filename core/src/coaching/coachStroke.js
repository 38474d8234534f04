import { analyzeAttempts, analyzeStroke, getScoredKind } from '../scoring/analyzeStroke.js';
import { scoreStroke } from '../scoring/scoreStroke.js';
import { getStepModel } from '../scoring/stepModel.js';
import { diagnoseFill, diagnoseInk } from './diagnose.js';
import { listFillTopics, listHeadlineTopics, listInkTopics } from './praise.js';
import {
  FAULT_HEADLINES,
  FAULT_SENTENCES,
  PRAISE_HEADLINES,
  PRAISE_SENTENCES,
} from './sentences.js';

function pickVariation(sentences, rotation) {
  return sentences[rotation % sentences.length];
}

function describeFinding({ fault, variant, detail, spot }, halo, rotation) {
  return {
    fault,
    headline: pickVariation(FAULT_HEADLINES[halo], rotation),
    message: pickVariation(FAULT_SENTENCES[variant ?? fault], rotation).replace('{detail}', detail),
    spot: spot ? { x: spot.x, y: spot.y } : null,
  };
}

function describePraise(topics, scores, rotation) {
  const headlines = listHeadlineTopics(scores).flatMap((topic) => PRAISE_HEADLINES[topic]);
  const sentences = topics.flatMap((topic) => PRAISE_SENTENCES[topic]);
  return {
    fault: null,
    headline: pickVariation(headlines, rotation),
    message: pickVariation(sentences, rotation),
    spot: null,
  };
}

/**
 * Scores `stroke` and says what happened. `earlierStrokes` are the step's strokes before this one.
 * The wording is deterministic, and rotates from stroke to stroke and from step to step.
 *
 * @returns the result of scoreStroke with `fault` (a key of FAULTS, or null for praise), `headline`,
 *   `message` and the `spot` to mark
 */
export function coachStroke(stroke, step, earlierStrokes = []) {
  const result = scoreStroke(stroke, step);
  const analysis = analyzeStroke(stroke, step);
  if (!analysis) return { ...result, ...describeFinding({ fault: 'offGuide' }, result.halo, 0) };

  const { guides, tolerance } = getStepModel(step);
  const earlierAttempts = analyzeAttempts(earlierStrokes, step);
  const context = { analysis, earlierAttempts, guides, tolerance, isDirected: step.directed };
  const rotation = earlierAttempts.length + Math.round(guides[0].length);
  const isFill = getScoredKind(step) === 'fill';
  const finding = isFill ? diagnoseFill(context) : diagnoseInk(context);
  if (finding) return { ...result, ...describeFinding(finding, result.halo, rotation) };
  const topics = isFill ? listFillTopics(context) : listInkTopics(context);
  return { ...result, ...describePraise(topics, result, rotation) };
}
