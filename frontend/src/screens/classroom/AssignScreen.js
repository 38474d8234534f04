import { searchCourses } from '@sureline/core/curriculum';
import { findGame } from '@sureline/core/family';
import { getTrainer, TRAINER_CATALOGUE } from '@sureline/core/trainers';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AssignmentDialog } from '../../components/classroom';
import { TextField } from '../../components/forms';
import { ChipRow, formatCount, GridList, QueryView, Screen, StatusView } from '../../components/ui';
import { useAssignmentAccess } from '../../hooks/useAssignmentAccess';
import { useCourses } from '../../hooks/useCourses';
import { useLayout } from '../../hooks/useLayout';
import { spacing } from '../../styles';
import { AssignmentCard } from './AssignmentCard';

const KIND_OPTIONS = [
  { value: 'lesson', label: 'Lessons' },
  { value: 'course', label: 'Courses' },
  { value: 'trainer', label: 'Trainers' },
];

function describeTrainer({ id, blurb }) {
  if (getTrainer(id).needsPressure) return 'Each pupil needs a pressure pen.';
  const game = findGame(id);
  return game ? `Pupils play it as ${game.title}.` : blurb;
}

/** Lists what can be assigned as `{ kind, targetId, title, caption }`, children's courses first. */
function listCandidates(courses, kind, query) {
  if (kind === 'trainer')
    return TRAINER_CATALOGUE.map((trainer) => ({
      kind,
      targetId: trainer.id,
      title: trainer.title,
      caption: describeTrainer(trainer),
    }));

  const getRank = ({ audience, level }) => (audience === 'kids' ? 0 : level);
  const describeLevel = ({ audience, level }) =>
    audience === 'kids' ? 'Ages 4 to 8' : `Level ${level}`;
  const matchesQuery = (course) => searchCourses([course], { query }).length > 0;
  const sortedCourses = [...courses].sort((first, second) => getRank(first) - getRank(second));
  if (kind === 'course') {
    return sortedCourses.filter(matchesQuery).map((course) => ({
      kind,
      targetId: course.id,
      title: course.title,
      caption: `${describeLevel(course)} · ${formatCount(course.lessons.length, 'lesson')}`,
    }));
  }
  return sortedCourses.flatMap((course) =>
    course.lessons
      .filter((lesson) => matchesQuery({ ...course, lessons: [lesson] }))
      .map(({ id, title, minutes }) => ({
        kind,
        targetId: id,
        title,
        caption: `${describeLevel(course)} · ${minutes} min`,
      })),
  );
}

function CandidateGrid({ courses, onSelect }) {
  const { isTablet } = useLayout();
  const [kind, setKind] = useState('lesson');
  const [query, setQuery] = useState('');
  const isAssignmentLocked = useAssignmentAccess();
  const candidates = listCandidates(courses, kind, query)
    .map((candidate) => ({ ...candidate, isLocked: isAssignmentLocked(candidate) }))
    .sort((first, second) => first.isLocked - second.isLocked);

  const filters = (
    <View style={[styles.filters, isTablet && styles.row]}>
      <ChipRow options={KIND_OPTIONS} value={kind} onChange={setKind} />
      {kind !== 'trainer' && (
        <View style={isTablet && styles.search}>
          <TextField
            variant="search"
            label={`Search ${kind}s`}
            value={query}
            onChangeText={setQuery}
          />
        </View>
      )}
    </View>
  );
  return (
    <GridList
      data={candidates}
      minItemWidth={isTablet ? 175 : 150}
      keyExtractor={({ targetId }) => targetId}
      renderItem={({ item }) => (
        <AssignmentCard
          assignment={item}
          caption={item.caption}
          isLocked={item.isLocked}
          onPress={() => onSelect(item)}
        />
      )}
      ListHeaderComponent={filters}
      ListEmptyComponent={
        <StatusView
          icon="search"
          title="Nothing matches that"
          actionTitle="Clear search"
          onAction={() => setQuery('')}
        />
      }
    />
  );
}

export function AssignScreen({ navigation, route }) {
  const { classId } = route.params;
  const [candidate, setCandidate] = useState(null);

  function handleSaved() {
    setCandidate(null);
    navigation.popTo('Class', { classId }, { merge: true });
  }

  return (
    <Screen variant="fixed" title="Assign or print" back="arrow">
      <QueryView query={useCourses()}>
        {({ courses }) => <CandidateGrid courses={courses} onSelect={setCandidate} />}
      </QueryView>
      {candidate && (
        <AssignmentDialog
          classId={classId}
          assignment={candidate}
          onClose={() => setCandidate(null)}
          onSaved={handleSaved}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  search: { width: 320 },
});
