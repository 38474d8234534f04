import { summarizeResults } from '@sureline/core/trainers';
import { CompassCard } from '../../components/trainers';
import { Section } from '../../components/ui';
import { useGoBack } from '../../hooks/useGoBack';
import { useLayout } from '../../hooks/useLayout';
import { ResultFigures } from './FigureRow';
import { SkillChangeList } from './SkillChangeList';
import { SummaryScreen } from './SummaryScreen';

/** `earlierHistory` is the trainer history from before the warm-up. */
export function WarmUpSummary({ results, earlierHistory }) {
  const goBack = useGoBack();
  const { isTablet } = useLayout();
  const summary = summarizeResults(earlierHistory, results);
  return (
    <SummaryScreen
      title="Warm-up"
      icon="flame"
      headline="Warmed up!"
      message={`${results.length} rounds done. Your hand is ready to draw.`}
      overview={
        <>
          <ResultFigures {...summary} />
          <CompassCard
            compass={summary.compass}
            title="Your stroke compass"
            size={isTablet ? 'large' : 'small'}
          />
        </>
      }
      actions={[{ title: 'Done', onPress: goBack }]}
    >
      <Section title="What changed">
        <SkillChangeList changes={summary.changes} />
      </Section>
    </SummaryScreen>
  );
}
