import { useNavigation } from '@react-navigation/native';
import { GAMES, listChildLessons } from '@sureline/core/family';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { PopIn, speakText, Sticker, useSpokenText } from '../../components/child';
import { GradientView, Grid, QueryView } from '../../components/ui';
import { useCourses } from '../../hooks/useCourses';
import { useLayout } from '../../hooks/useLayout';
import { getPictureQueryOptions } from '../../hooks/useLesson';
import { useLessonAccess } from '../../hooks/useLessonAccess';
import { useProgress } from '../../hooks/useProgress';
import { useSkillProfile } from '../../hooks/useSkillProfile';
import { pressedStyle, radii, spacing } from '../../styles';
import { ChildTabScreen } from './ChildTabScreen';
import { getActivityRoute } from './useChildHome';

const TILTS_DEGREES = [-7, 5, -2, 8];

/** An earned sticker bounces and says its name. A silhouette opens the activity that earns it. */
function StickerSlot({ sticker, tiltDegrees }) {
  const navigation = useNavigation();
  const [pressCount, setPressCount] = useState(0);
  const { title, shapes, isEarned } = sticker;

  function handlePress() {
    if (!isEarned) return navigation.navigate(...getActivityRoute(sticker));
    speakText(`${title}!`);
    setPressCount(pressCount + 1);
  }

  return (
    <Pressable
      role="button"
      aria-label={`${title} sticker, ${isEarned ? 'collected' : 'still to win'}`}
      onPress={handlePress}
      style={({ pressed }) => pressed && pressedStyle}
    >
      <PopIn key={pressCount} initialScale={pressCount > 0 ? 1.4 : 1}>
        <Sticker shapes={shapes} isEarned={isEarned} tiltDegrees={tiltDegrees} />
      </PopIn>
    </Pressable>
  );
}

function LessonStickerSlot({ sticker, tiltDegrees }) {
  const { data: shapes = [] } = useQuery(getPictureQueryOptions(sticker.id));
  return <StickerSlot sticker={{ ...sticker, shapes }} tiltDegrees={tiltDegrees} />;
}

/** One sticker for each lesson that is open or finished, and for each game. Earned ones come first. */
function useStickers(catalogue) {
  const progressByLessonId = useProgress();
  const { skills } = useSkillProfile().profile;
  const { isLessonLocked } = useLessonAccess();
  const isCompleted = ({ id }) => progressByLessonId[id]?.status === 'completed';
  const lessons = [
    ...catalogue.lessons.filter(isCompleted),
    ...listChildLessons(catalogue.courses).filter(
      (lesson) => !isCompleted(lesson) && !isLessonLocked(lesson.id),
    ),
  ];
  const lessonStickers = lessons.map((lesson) => ({
    kind: 'lesson',
    id: lesson.id,
    title: lesson.title,
    isEarned: isCompleted(lesson),
  }));
  const gameStickers = GAMES.map(({ trainerId, title, picture }) => ({
    kind: 'trainer',
    id: trainerId,
    title,
    shapes: picture,
    isEarned: skills[trainerId].roundCount > 0,
  }));
  return [...lessonStickers, ...gameStickers].sort(
    (first, second) => second.isEarned - first.isEarned,
  );
}

function StickerBook({ catalogue }) {
  const stickers = useStickers(catalogue);
  const { isTablet, getColumnCount } = useLayout();
  const isComplete = stickers.every(({ isEarned }) => isEarned);
  useSpokenText(isComplete ? 'You won every sticker!' : 'Tap a shadow to win its sticker!');
  return (
    <GradientView gradient="handwriting" style={styles.page}>
      <Grid columnCount={isTablet ? getColumnCount(185) : 3}>
        {stickers.map((sticker, index) => {
          const Slot = sticker.kind === 'lesson' ? LessonStickerSlot : StickerSlot;
          const tiltDegrees = TILTS_DEGREES[index % TILTS_DEGREES.length];
          return (
            <Slot
              key={`${sticker.kind}:${sticker.id}`}
              sticker={sticker}
              tiltDegrees={tiltDegrees}
            />
          );
        })}
      </Grid>
    </GradientView>
  );
}

export function StickersScreen() {
  return (
    <ChildTabScreen title="My stickers">
      <QueryView query={useCourses()}>
        {(catalogue) => <StickerBook catalogue={catalogue} />}
      </QueryView>
    </ChildTabScreen>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, borderRadius: radii.large, padding: spacing.lg },
});
