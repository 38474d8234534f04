import { useNavigation } from '@react-navigation/native';
import { HELP_STATUSES, PENS_DOWN_MINUTES } from '@sureline/core/classroom';
import { formatJoinCode } from '@sureline/core/rooms';
import { StyleSheet, View } from 'react-native';
import { CommonFaultCard } from '../../../components/classroom';
import {
  AppText,
  ChipRow,
  Grid,
  Icon,
  ListGroup,
  ListRow,
  MetricCard,
  Surface,
  TipCard,
} from '../../../components/ui';
import { useClassProgress } from '../../../hooks/useClasses';
import { useLessonSummary } from '../../../hooks/useCourses';
import { useLayout } from '../../../hooks/useLayout';
import { useCardPrinting } from '../../../hooks/usePrinting';
import { spacing, tones } from '../../../styles';

/** From this width the common fault fits beside the counts. */
const SINGLE_ROW_MIN_WIDTH = 1000;

/** What a teacher does before the first pupil signs in. */
function SetupSteps({ schoolClass, onShowCode }) {
  const navigation = useNavigation();
  const printing = useCardPrinting(schoolClass);
  const { id: classId, code, pupils } = schoolClass;
  const latestAssignment = useClassProgress(classId).data?.assignments[0];
  const steps = [
    {
      icon: latestAssignment ? 'checkmark' : 'clipboard',
      tone: latestAssignment ? 'green' : 'blue',
      title: 'Assign a lesson',
      subtitle: latestAssignment
        ? `Latest: ${latestAssignment.title}`
        : "It leads every pupil's home",
      onPress: () => navigation.navigate('Assign', { classId }),
    },
    {
      icon: 'print',
      tone: 'orange',
      title: 'Print sign-in cards',
      subtitle: 'A name and three pictures each',
      onPress: () => printing.mutate(pupils),
    },
    {
      icon: 'qr-code',
      tone: 'purple',
      title: 'Show the class code',
      subtitle: formatJoinCode(code),
      onPress: onShowCode,
    },
  ];
  return (
    <Grid columnCount={useLayout().isTablet ? steps.length : 1}>
      {steps.map((step) => (
        <ListGroup key={step.title} style={styles.step}>
          <ListRow {...step} />
        </ListGroup>
      ))}
    </Grid>
  );
}

function CompactMetric({ icon, tone, value, label, style }) {
  return (
    <Surface accessible style={[styles.compactMetric, style]}>
      <View style={styles.compactValue}>
        <Icon name={icon} size={20} color={tones[tone].foreground} />
        <AppText variant="title">{value}</AppText>
      </View>
      <AppText variant="caption" muted centered>
        {label}
      </AppText>
    </Surface>
  );
}

function BoardSummary({ classId, board: { entries, summary }, onSelectPupil }) {
  const { width, isTablet } = useLayout();
  const lessonTitle = useLessonSummary(summary.lessonId)?.title;
  const isSingleRow = width >= SINGLE_ROW_MIN_WIDTH;
  const Metric = isTablet ? MetricCard : CompactMetric;
  const helpOptions = entries
    .filter(({ status }) => HELP_STATUSES.includes(status))
    .map(({ pupil }) => ({ value: pupil.id, label: pupil.displayName, icon: 'help-buoy' }));

  return (
    <View style={[styles.stack, isSingleRow && styles.row]}>
      <View style={[styles.stack, styles.row, isSingleRow && styles.metrics]}>
        <Metric
          icon="brush"
          tone="blue"
          value={summary.drawingCount}
          label={isTablet && lessonTitle ? `drawing ${lessonTitle}` : 'drawing'}
          style={styles.metric}
        />
        <Metric
          icon="checkmark-circle"
          tone="green"
          value={summary.finishedCount}
          label="finished"
          style={styles.metric}
        />
        <Metric
          icon="help-buoy"
          tone="amber"
          value={summary.helpCount}
          label="may need a hand"
          style={styles.metric}
        />
      </View>
      {/* A phone shows few tiles at a time, so the pupils who need help are also listed here. */}
      {!isTablet && helpOptions.length > 0 && (
        <ChipRow options={helpOptions} onChange={onSelectPupil} />
      )}
      {(isSingleRow || summary.commonFault) && (
        <CommonFaultCard
          classId={classId}
          commonFault={summary.commonFault}
          style={isSingleRow && styles.fault}
        />
      )}
    </View>
  );
}

export function BoardHeader({ schoolClass, board, onShowCode, onSelectPupil }) {
  const hasTiles = board.entries.some(({ tile }) => tile);
  return (
    <View style={styles.stack}>
      {board.connection === 'lost' && (
        <TipCard
          icon="cloud-offline"
          tone="gray"
          title="The board is offline."
          message="Pupils can keep drawing. It catches up when you reconnect."
        />
      )}
      {schoolClass.pensDownMs > 0 && (
        <TipCard
          icon="hand-left"
          title="Pens are down."
          message={`Every screen is paused until you tap Carry on, for ${PENS_DOWN_MINUTES} minutes at most.`}
        />
      )}
      {hasTiles || board.connection === 'connecting' ? (
        <BoardSummary classId={schoolClass.id} board={board} onSelectPupil={onSelectPupil} />
      ) : (
        <SetupSteps schoolClass={schoolClass} onShowCode={onShowCode} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.md },
  row: { flexDirection: 'row' },
  step: { flexGrow: 1, justifyContent: 'center' },
  metrics: { flex: 8 },
  fault: { flex: 5 },
  metric: { flexBasis: 0, flexGrow: 1, paddingVertical: spacing.md },
  compactMetric: { alignItems: 'center', gap: 0, paddingHorizontal: spacing.xs },
  compactValue: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
