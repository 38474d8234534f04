import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { canOpenTrainer } from '../access/index.js';
import { findMaxBy, getMedian } from '../geometry/index.js';
import { DIRECTION_NAMES } from './directions.js';
import { getTrainer, TRAINERS } from './registry.js';

/** A round takes about one minute, so these are also round counts. */
export const WARM_UP_MINUTES = [3, 5, 10];

/** Rating points below the median from which the lowest skill counts as weak. */
const WEAK_SKILL_MARGIN = 4;
/** A weak skill gets at least this multiple of each other skill's share of the rounds. */
const WEAK_SKILL_WEIGHT = 2.2;

/** Returns the ids of the trainers that a warm-up may use. */
export function getWarmUpTrainerIds({ entitlement, hasPressurePen, now }) {
  return TRAINERS.filter(({ needsPressure }) => hasPressurePen || !needsPressure)
    .map(({ id }) => id)
    .filter((trainerId) => canOpenTrainer({ trainerId, entitlement, now }));
}

function findWeakSkill(skills) {
  const rated = skills.filter(({ rating }) => rating !== null);
  const lowest = findMaxBy(rated, ({ rating }) => -rating);
  const otherRatings = rated.filter((skill) => skill !== lowest).map(({ rating }) => rating);
  const isWeak = rated.length > 1 && getMedian(otherRatings) - lowest.rating >= WEAK_SKILL_MARGIN;
  return isWeak ? lowest : null;
}

const getLastPlayTime = ({ lastPlayedAt }) => (lastPlayedAt ? Date.parse(lastPlayedAt) : 0);

function createRotationItem({ trainerId, lastPlayedAt }, now) {
  if (!lastPlayedAt) return { trainerId, reasonId: 'new', reason: 'You have not tried this yet.' };
  const dayCount = differenceInCalendarDays(now, new Date(lastPlayedAt));
  const reason =
    dayCount >= 2 ? `Last practised ${dayCount} days ago.` : 'Next in turn, to keep it fresh.';
  return { trainerId, reasonId: 'due', reason };
}

/** Returns `roundCount` items that cycle through `skills`, least recently played first. */
function planRotation(skills, roundCount, now) {
  const queue = [...skills].sort((a, b) => getLastPlayTime(a) - getLastPlayTime(b));
  return Array.from({ length: roundCount }, (_item, index) => {
    const skill = queue[index % queue.length];
    if (index < queue.length) return createRotationItem(skill, now);
    const reason = 'Once more, now that your hand is warm.';
    return { trainerId: skill.trainerId, reasonId: 'repeat', reason };
  });
}

/** Devotes the first directional item of `rotation` to `direction`, or its last item if none is. */
function addDirectionItem(rotation, skills, direction) {
  const isDirectional = ({ trainerId }) => getTrainer(trainerId).isDirectional;
  const plannedItem = rotation.find(isDirectional);
  const source =
    plannedItem ?? findMaxBy(skills.filter(isDirectional), (skill) => -getLastPlayTime(skill));
  if (direction === null || !source) return rotation;

  const replacedItem = plannedItem ?? rotation[rotation.length - 1];
  const directionItem = {
    trainerId: source.trainerId,
    reasonId: 'direction',
    reason: `Lines that run ${DIRECTION_NAMES[direction]} have the most to gain.`,
  };
  return rotation.map((item) => (item === replacedItem ? directionItem : item));
}

function summarizeItems(items, direction) {
  const [firstTitle, secondTitle] = new Set(items.map((item) => getTrainer(item.trainerId).title));
  const hasDirectionItem = items.some(({ reasonId }) => reasonId === 'direction');
  const secondItemText = hasDirectionItem
    ? `lines that run ${DIRECTION_NAMES[direction]}`
    : secondTitle;
  return `${firstTitle}, then ${secondItemText}.`;
}

/**
 * Plans a warm-up of one round a minute from the weakest and the least recently played skills.
 *
 * @param {object} options
 * @param {object} options.profile the result of `buildSkillProfile`
 * @param {string[]} options.trainerIds the result of `getWarmUpTrainerIds`
 * @param {number} options.minutes one of WARM_UP_MINUTES
 * @returns {{summary: string, items: {trainerId: string, reasonId: string, reason: string}[]}}
 */
export function planWarmUp({ profile, trainerIds, minutes, now = new Date() }) {
  if (!WARM_UP_MINUTES.includes(minutes)) {
    throw new RangeError(`minutes must be one of ${WARM_UP_MINUTES.join(', ')}, got ${minutes}`);
  }
  const skills = trainerIds.map((trainerId) => profile.skills[trainerId]);
  const weakSkill = findWeakSkill(skills);
  const otherSkills = skills.filter((skill) => skill !== weakSkill);
  const weakShare = weakSkill ? WEAK_SKILL_WEIGHT / (WEAK_SKILL_WEIGHT + otherSkills.length) : 0;
  const weakRoundCount = Math.ceil(minutes * weakShare);

  const rotation = planRotation(otherSkills, minutes - weakRoundCount, now);
  const items = addDirectionItem(rotation, otherSkills, profile.compass.weakest);
  for (let index = 0; index < weakRoundCount; index++) {
    items.splice(Math.round((index * minutes) / weakRoundCount), 0, {
      trainerId: weakSkill.trainerId,
      reasonId: 'weak',
      reason: index === 0 ? 'This skill has the most to gain.' : 'Another round, to make it stick.',
    });
  }
  return { items, summary: summarizeItems(items, profile.compass.weakest) };
}
