import { getTrainerInfo, WARM_UP_MINUTES } from '@sureline/core/trainers';
import { CompassCard, TrainerArt } from '../../components/trainers';
import { ChipRow, ListGroup, ListRow } from '../../components/ui';
import { useLayout } from '../../hooks/useLayout';
import { useSkillProfile } from '../../hooks/useSkillProfile';
import { useWarmUpPlan } from '../../hooks/useWarmUpPlan';
import { SummaryScreen } from './SummaryScreen';

const MINUTE_OPTIONS = WARM_UP_MINUTES.map((value) => ({ value, label: `${value} min` }));

/** Lists the planned rounds with the reason for each. `onStart` receives the plan's items. */
export function WarmUpPlan({ minutes, onMinutesChange, onStart }) {
  const { items, summary } = useWarmUpPlan(minutes);
  const { profile } = useSkillProfile();
  const { isTablet, isLandscape } = useLayout();
  return (
    <SummaryScreen
      title="Warm-up"
      icon="stopwatch"
      headline={`${items.length} short rounds`}
      message={summary}
      overview={
        <>
          <ChipRow options={MINUTE_OPTIONS} value={minutes} onChange={onMinutesChange} />
          {isTablet && isLandscape && (
            <CompassCard compass={profile.compass} title="Your stroke compass" size="large" />
          )}
        </>
      }
      actions={[{ title: 'Start warm-up', icon: 'play', onPress: () => onStart(items) }]}
    >
      <ListGroup>
        {items.map(({ trainerId, reason }, index) => (
          <ListRow
            key={index}
            left={<TrainerArt trainerId={trainerId} />}
            title={getTrainerInfo(trainerId).title}
            subtitle={reason}
          />
        ))}
      </ListGroup>
    </SummaryScreen>
  );
}
