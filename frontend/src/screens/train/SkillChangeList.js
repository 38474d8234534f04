import { getTrainerInfo } from '@sureline/core/trainers';
import { TrainerArt } from '../../components/trainers';
import { ListGroup, ListRow, Tag } from '../../components/ui';

function getRatingTagProps(ratingChange) {
  if (ratingChange === null) return { label: 'First rating', tone: 'blue' };
  if (ratingChange > 0) return { label: `Up ${ratingChange}`, icon: 'arrow-up', tone: 'green' };
  if (ratingChange < 0) return { label: `Down ${-ratingChange}`, icon: 'arrow-down', tone: 'gray' };
  return { label: 'Steady', tone: 'gray' };
}

function describeChange({ rating, level, isLevelUp, isPersonalBest }) {
  const levelText = isLevelUp ? `Now\u00a0level\u00a0${level}!` : `Level ${level}`;
  return `Rating ${rating} · ${levelText}${isPersonalBest ? '\nNew personal best' : ''}`;
}

/** One row for each of `changes`, which come from summarizeResults. */
export function SkillChangeList({ changes }) {
  return (
    <ListGroup>
      {changes.map((change) => (
        <ListRow
          key={change.trainerId}
          left={<TrainerArt trainerId={change.trainerId} />}
          title={getTrainerInfo(change.trainerId).title}
          subtitle={describeChange(change)}
          right={<Tag {...getRatingTagProps(change.ratingChange)} />}
        />
      ))}
    </ListGroup>
  );
}
