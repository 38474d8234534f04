import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { createRoom } from '../../api/roomService';
import { LockBadge } from '../../components/lists';
import {
  AppText,
  GradientView,
  GridList,
  Picture,
  QueryView,
  Screen,
  StatusView,
  Surface,
} from '../../components/ui';
import { useLessonAccess } from '../../hooks/useLessonAccess';
import { useRaceLessons, useRoomEntry } from '../../hooks/useRooms';
import { colors, spacing } from '../../styles';

function RaceLessonTile({ lesson, isLoading, onPress }) {
  const { title, category, picture, stepCount, isLocked } = lesson;
  return (
    <Surface
      variant="flush"
      label={isLocked ? `${title}, locked` : title}
      aria-busy={isLoading}
      style={styles.tile}
      onPress={onPress}
    >
      <GradientView gradient={category} style={styles.art}>
        <Picture shapes={picture} />
        {isLocked && <LockBadge />}
        {isLoading && (
          <ActivityIndicator
            aria-hidden
            size="large"
            color={colors.primary}
            style={StyleSheet.absoluteFill}
          />
        )}
      </GradientView>
      <View style={styles.text}>
        <AppText variant="label">{title}</AppText>
        <AppText variant="caption" muted>{`${stepCount} steps`}</AppText>
      </View>
    </Surface>
  );
}

export function RaceLessonsScreen({ navigation }) {
  const query = useRaceLessons();
  const { isLessonLocked } = useLessonAccess();
  const { enterRoom, pendingKey } = useRoomEntry({ replacesScreen: true });

  function listOpenLessonsFirst(lessons) {
    const items = lessons.map((lesson) => ({ ...lesson, isLocked: isLessonLocked(lesson.id) }));
    return [
      ...items.filter(({ isLocked }) => !isLocked),
      ...items.filter(({ isLocked }) => isLocked),
    ];
  }

  function startRace({ id: lessonId, isLocked }) {
    if (isLocked) navigation.navigate('Paywall');
    else enterRoom(() => createRoom({ type: 'race', lessonId }), lessonId);
  }

  return (
    <Screen variant="fixed" title="Race a lesson" back="arrow">
      <QueryView query={query} offlineMessage="Racing needs a connection.">
        {(lessons) => (
          <GridList
            data={listOpenLessonsFirst(lessons)}
            minItemWidth={150}
            ListHeaderComponent={
              <AppText muted>
                Pick a picture. Your friend can race any lesson that you can open.
              </AppText>
            }
            ListEmptyComponent={
              <StatusView
                icon="flag"
                title="No lessons to race yet"
                message="New lessons arrive every week."
              />
            }
            renderItem={({ item }) => (
              <RaceLessonTile
                lesson={item}
                isLoading={pendingKey === item.id}
                onPress={() => startRace(item)}
              />
            )}
          />
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1 },
  art: { padding: spacing.md },
  text: { padding: spacing.md },
});
