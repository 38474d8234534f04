import { buildPracticeWeek } from '@sureline/core/family';
import { StyleSheet, View } from 'react-native';
import { Avatar, PracticeChart, PracticeMetrics } from '../../components/family';
import { DrawWithChildButtons } from '../../components/rooms';
import { AppText, QueryView, Screen, Section, Surface } from '../../components/ui';
import { useChildSummary } from '../../hooks/useFamily';
import { useLayout } from '../../hooks/useLayout';
import { useToday } from '../../hooks/useToday';
import { spacing } from '../../styles';
import { RecentPictures } from './ChildPictures';
import { ChildSettings } from './ChildSettings';
import { GameSkills, LessonSkills } from './ChildSkills';

function ChildSummary({ summary }) {
  const { child, activities, pictureCount, starCount } = summary;
  const week = buildPracticeWeek(activities, useToday());
  const { isTablet } = useLayout();
  return (
    <>
      <PracticeMetrics
        minutes={week.minutes}
        lessonCount={week.lessonCount}
        pictureCount={pictureCount}
        starCount={starCount}
      />
      {!child.classId && <DrawWithChildButtons child={child} />}
      <RecentPictures childId={child.id} />
      <View style={[styles.group, isTablet && styles.columns]}>
        <Section title="This week" style={isTablet && styles.column}>
          <Surface>
            <PracticeChart days={week.days} />
            <AppText variant="caption" muted centered>
              Minutes spent on finished lessons and games
            </AppText>
          </Surface>
        </Section>
        <View style={isTablet && styles.column}>
          <LessonSkills recentAttempts={summary.recentAttempts} />
        </View>
      </View>
      <GameSkills childId={child.id} />
      <ChildSettings child={child} consent={summary.consent} />
    </>
  );
}

/** The page of one family child or pupil, for the adult who owns the profile. */
export function ChildScreen({ route }) {
  const query = useChildSummary(route.params.childId);
  const child = query.data?.child;
  return (
    <Screen
      title={child?.displayName ?? 'Child'}
      back="arrow"
      right={child && <Avatar avatarId={child.avatar} size={44} style={styles.avatar} />}
    >
      <QueryView query={query}>{(summary) => <ChildSummary summary={summary} />}</QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  avatar: { marginRight: spacing.sm },
  group: { gap: spacing.lg },
  columns: { flexDirection: 'row' },
  column: { flex: 1 },
});
