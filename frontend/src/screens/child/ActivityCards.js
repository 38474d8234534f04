import { useNavigation } from '@react-navigation/native';
import { findGame } from '@sureline/core/family';
import { getTrainerInfo } from '@sureline/core/trainers';
import { Pressable, StyleSheet, View } from 'react-native';
import { RoundButton, SpeakButton, useSpokenText } from '../../components/child';
import { LessonPicture } from '../../components/lists';
import { Icon, IconDisc, Picture, Stars } from '../../components/ui';
import { useLessonSummary } from '../../hooks/useCourses';
import { useLayout } from '../../hooks/useLayout';
import { colors, pressedStyle, spacing } from '../../styles';
import { getGamePicture } from './gamePictures';
import { PictureTile } from './PictureTile';
import { getActivityRoute } from './useChildHome';

const MAX_FEATURED_PICTURE_SIZE = 300;

function useActivityTitle({ kind, id }) {
  const lesson = useLessonSummary(id);
  return (kind === 'lesson' ? lesson : (findGame(id) ?? getTrainerInfo(id))).title;
}

function ActivityPicture({ activity: { kind, id }, size }) {
  return kind === 'lesson' ? (
    <LessonPicture lessonId={id} size={size} />
  ) : (
    <Picture shapes={getGamePicture(id)} size={size} />
  );
}

function TeacherBadge() {
  return (
    <View style={styles.badge}>
      <IconDisc icon="school" tone="white" size="small" />
    </View>
  );
}

/** With `isAnnounced`, the card is read aloud whenever its screen gains focus. */
export function FeaturedActivityCard({ activity, isAnnounced }) {
  const navigation = useNavigation();
  const title = useActivityTitle(activity);
  const pictureSize = Math.min(MAX_FEATURED_PICTURE_SIZE, useLayout().contentWidth * 0.6);
  const openActivity = () => navigation.navigate(...getActivityRoute(activity));
  const introduction = activity.isAssigned
    ? 'Your teacher picked this one.'
    : 'Here is your next one.';
  const announcement = `${introduction} ${title}! Press the green button.`;
  useSpokenText(isAnnounced ? announcement : null);

  return (
    <PictureTile gradient="drawing" style={styles.featured}>
      <Pressable
        role="button"
        aria-label={activity.isAssigned ? `${title}, from your teacher` : title}
        onPress={openActivity}
        style={({ pressed }) => pressed && pressedStyle}
      >
        <ActivityPicture activity={activity} size={pictureSize} />
      </Pressable>
      <View style={styles.buttons}>
        <RoundButton
          icon="play"
          label="Play"
          variant="success"
          size="huge"
          onPress={openActivity}
        />
        <SpeakButton text={announcement} />
      </View>
      {activity.isAssigned && <TeacherBadge />}
    </PictureTile>
  );
}

export function ActivityTile({ activity, gradient }) {
  const navigation = useNavigation();
  const { kind, stars, isDone, isAssigned } = activity;
  const status = kind === 'lesson' ? `${stars} of 3 stars` : isDone && 'done';
  const label = [useActivityTitle(activity), isAssigned && 'from your teacher', status];
  return (
    <PictureTile
      gradient={gradient}
      label={label.filter(Boolean).join(', ')}
      onPress={() => navigation.navigate(...getActivityRoute(activity))}
    >
      <ActivityPicture activity={activity} size="86%" />
      {kind === 'lesson' ? (
        <Stars count={stars} size="medium" />
      ) : (
        <Icon
          name={isDone ? 'checkmark-circle' : 'game-controller'}
          size={26}
          color={colors.green}
        />
      )}
      {isAssigned && <TeacherBadge />}
    </PictureTile>
  );
}

const styles = StyleSheet.create({
  featured: { flexDirection: 'row', justifyContent: 'space-evenly' },
  buttons: { alignItems: 'center', gap: spacing.lg },
  badge: { position: 'absolute', top: spacing.sm, left: spacing.sm },
});
