import { useNavigation } from '@react-navigation/native';
import { GAMES, listChildLessons } from '@sureline/core/family';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { PopIn, speakText, Sticker } from '../../components/child';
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
function StickerSlot({ sticker, shapes, tiltDegrees }) {
  const navigation = useNavigation();
  const [pressCount, setPressCount] = useState(0);
  const { title, isEarned } = sticker;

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
        <Sticker shapes={shapes ?? []} isEarned={isEarned} tiltDegrees={tiltDegrees} />
      </PopIn>
    </Pressable>
  );
}

function LessonStickerSlot(slotProps) {
  const { data: shapes } = useQuery(getPictureQueryOptions(slotProps.sticker.id));
  return <StickerSlot shapes={shapes} {...slotProps} />;
}

function StickerBook({ catalogue }) {
  const progressByLessonId = useProgress();
  const { skills } = useSkillProfile().profile;
  const { isLessonLocked } = useLessonAccess();
  const { isTablet, getColumnCount } = useLayout();
  const isCompleted = (lessonId) => progressByLessonId[lessonId]?.status === 'completed';
  const lessonIds = new Set([
    ...listChildLessons(catalogue.courses)
      .map(({ id }) => id)
      .filter((id) => !isLessonLocked(id)),
    ...catalogue.lessons.map(({ id }) => id).filter(isCompleted),
  ]);
  const getTilt = (index) => TILTS_DEGREES[index % TILTS_DEGREES.length];

  return (
    <GradientView gradient="handwriting" style={styles.page}>
      <Grid columnCount={isTablet ? getColumnCount(180) : 3}>
        {[...lessonIds].map((id, index) => (
          <LessonStickerSlot
            key={id}
            sticker={{
              kind: 'lesson',
              id,
              title: catalogue.lessonsById.get(id).title,
              isEarned: isCompleted(id),
            }}
            tiltDegrees={getTilt(index)}
          />
        ))}
        {GAMES.map(({ trainerId, title, picture }, index) => (
          <StickerSlot
            key={trainerId}
            sticker={{
              kind: 'trainer',
              id: trainerId,
              title,
              isEarned: skills[trainerId].roundCount > 0,
            }}
            shapes={picture}
            tiltDegrees={getTilt(index)}
          />
        ))}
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
