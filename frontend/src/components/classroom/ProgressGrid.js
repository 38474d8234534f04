import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { useToday } from '../../hooks/useToday';
import { colors, pressedStyle, spacing } from '../../styles';
import { Avatar } from '../family/Avatar';
import { AppText, Stars, Surface, Tag } from '../ui';
import { formatDueDate } from './formatting';

const HEADER_HEIGHT = 84;
const ROW_HEIGHT = 48;
const MIN_COLUMN_WIDTH = 112;

function describeResult({ status, score, doneCount, totalCount }, isOverdue) {
  if (status === 'completed') return `Scored ${score}`;
  if (doneCount > 0) return `${doneCount} of ${totalCount}`;
  if (status === 'in_progress') return 'Started';
  return isOverdue ? 'Overdue' : 'Not started';
}

function ResultMark({ result, isOverdue }) {
  const description = describeResult(result, isOverdue);
  if (result.status === 'completed') {
    return (
      <>
        <Stars count={result.stars} />
        <AppText variant="label">{result.score}</AppText>
      </>
    );
  }
  if (result.status === 'in_progress') return <Tag label={description} icon="brush" />;
  if (isOverdue) return <Tag label={description} icon="time" tone="amber" />;
  return (
    <AppText variant="caption" muted>
      {description}
    </AppText>
  );
}

function AssignmentColumn({ assignment, columnIndex, rows, today }) {
  const isOverdue = assignment.dueDate < today;
  return (
    <View style={styles.column}>
      <View style={styles.header}>
        <AppText variant="label" numberOfLines={2} centered>
          {assignment.title}
        </AppText>
        <AppText variant="caption" numberOfLines={2} muted centered>
          {formatDueDate(assignment.dueDate, today)}
        </AppText>
      </View>
      {rows.map(({ pupil, results }) => (
        <View
          key={pupil.id}
          accessible
          role="img"
          aria-label={`${pupil.displayName}, ${assignment.title}: ${describeResult(results[columnIndex], isOverdue)}`}
          style={[styles.cell, styles.resultCell]}
        >
          <ResultMark result={results[columnIndex]} isOverdue={isOverdue} />
        </View>
      ))}
    </View>
  );
}

/** Pupils by assignments. The names stay in view while the assignments scroll sideways. */
export const ProgressGrid = memo(function ProgressGrid({ assignments, rows }) {
  const navigation = useNavigation();
  const today = useToday();
  const { isTablet, contentWidth } = useLayout();
  const nameWidth = isTablet ? 200 : 132;
  const tableWidth = Math.max(contentWidth - nameWidth, assignments.length * MIN_COLUMN_WIDTH);

  return (
    <Surface variant="flush" style={styles.grid}>
      <View style={[styles.names, { width: nameWidth }]}>
        <View style={[styles.header, styles.nameHeader]}>
          <AppText variant="label">Pupil</AppText>
        </View>
        {rows.map(({ pupil }) => (
          <Pressable
            key={pupil.id}
            role="button"
            onPress={() => navigation.navigate('Child', { childId: pupil.id })}
            style={({ pressed }) => [styles.cell, pressed && pressedStyle]}
          >
            <Avatar avatarId={pupil.avatar} size={32} />
            <AppText variant="label" color={colors.primary} numberOfLines={1} style={styles.column}>
              {pupil.displayName}
            </AppText>
          </Pressable>
        ))}
      </View>
      <ScrollView horizontal tabIndex={0} contentContainerStyle={{ width: tableWidth }}>
        {assignments.map((assignment, index) => (
          <AssignmentColumn
            key={assignment.id}
            assignment={assignment}
            columnIndex={index}
            rows={rows}
            today={today}
          />
        ))}
      </ScrollView>
    </Surface>
  );
});

const styles = StyleSheet.create({
  grid: { flexDirection: 'row' },
  names: { borderRightWidth: 1, borderColor: colors.border },
  column: { flex: 1 },
  header: { height: HEADER_HEIGHT, justifyContent: 'center', paddingHorizontal: spacing.sm },
  nameHeader: { paddingHorizontal: spacing.md },
  cell: {
    height: ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    borderTopWidth: 1,
    borderColor: colors.track,
  },
  resultCell: { justifyContent: 'center' },
});
