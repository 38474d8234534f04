// Decides which step each line and fill belongs to, from the settings on its ancestors.
import { ContentError, mapCollectingProblems, runWithLocation } from './ContentError.js';
import { isPaperFill } from './fillGuides.js';

const FILL_PREFIX = 'fill-';

function parseStepNumber(value) {
  if (!/^\d+(\.\d+)?$/.test(value)) throw new ContentError(`step "${value}" is not a number`);
  return Number(value);
}

/** Merges the settings that apply to the innermost step of `settingsChain`. */
function findStepReference(settingsChain) {
  const owner =
    settingsChain.findLast(({ step }) => step) ?? settingsChain.findLast(({ label }) => label);
  if (!owner) return null;
  const applicableSettings = settingsChain.filter(({ step }) => !step || step === owner.step);
  return {
    // An unnumbered step is identified by its group's settings object.
    key: owner.step ? parseStepNumber(owner.step) : owner,
    settings: Object.assign({}, ...applicableSettings),
  };
}

function extractFillSettings(settings) {
  return Object.fromEntries(
    Object.entries(settings)
      .filter(([name]) => name.startsWith(FILL_PREFIX))
      .map(([name, value]) => [name.slice(FILL_PREFIX.length), value]),
  );
}

/** Returns {kind, key, settings, element?} for each step that `element` is in or has settings for. */
function listStepReferences(element) {
  const { settingsChain, stroke, fill } = element;
  const groupStep = findStepReference(settingsChain);
  const namedFillStep = findStepReference(settingsChain.map(extractFillSettings));
  const references = [groupStep, namedFillStep].filter(Boolean);
  if (stroke) {
    if (!groupStep) throw new ContentError('line is in no step; put it in a group with data-step');
    references.push({ ...groupStep, kind: 'ink', element });
  }
  if (fill && !isPaperFill(fill)) {
    const fillStep = namedFillStep ?? (stroke ? null : groupStep);
    if (!fillStep) {
      throw new ContentError(
        `fill ${fill.color} is in no colouring step; set data-fill-step or fill="none"`,
      );
    }
    references.push({ ...fillStep, kind: 'fill', element });
  }
  return references;
}

function mergeReferences(references) {
  const members = references.filter(({ element }) => element);
  const [{ key, kind, element }] = members;
  const location = typeof key === 'number' ? `step ${key}` : `step "${key.label}"`;
  const conflict = members.find((member) => member.kind !== kind);
  if (conflict) {
    const filledElement = kind === 'fill' ? element : conflict.element;
    throw new ContentError(
      `${filledElement.location}: ${location} has both lines and fills; give this fill another data-fill-step`,
    );
  }
  return {
    key,
    kind,
    location,
    settings: Object.assign({}, ...references.map(({ settings }) => settings)),
    elements: members.map((member) => member.element),
  };
}

/** Groups `elements` into {kind, location, settings, elements}, one for each step, in step order. */
export function groupIntoSteps(elements) {
  const references = mapCollectingProblems(elements, (element) =>
    runWithLocation(element.location, () => listStepReferences(element)),
  ).flat();
  const keys = new Set(references.filter(({ element }) => element).map(({ key }) => key));
  const groups = mapCollectingProblems([...keys], (key) =>
    mergeReferences(references.filter((reference) => reference.key === key)),
  );
  const unnumberedGroups = groups.filter(({ key }) => typeof key !== 'number');
  if (unnumberedGroups.length === 0) return groups.sort((first, second) => first.key - second.key);
  if (unnumberedGroups.length === groups.length) return groups;
  throw new ContentError(
    `${unnumberedGroups[0].location}: needs data-step, as other steps are numbered`,
  );
}
