import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../styles';
import { useSpokenText } from '../child';
import { LessonPicture } from '../lists';
import { AppText, GradientView, IconDisc, Surface } from '../ui';
import { TogetherPicture } from './TogetherPicture';

const PICTURE_SIZE = 140;

/** A child's way into the open `room`, a summary from useLatestOpenRoom. */
export function OpenRoomCard({ room }) {
  const navigation = useNavigation();
  const isRace = room.type === 'race';
  const title = isRace ? "Let's race!" : 'Draw together!';
  useSpokenText(`${title} Press the yellow picture.`, room.code);

  return (
    <Surface
      variant="flush"
      label={title}
      style={styles.card}
      onPress={() => navigation.navigate('Room', { code: room.code })}
    >
      <GradientView gradient="sketching" style={styles.content}>
        {isRace ? (
          <LessonPicture lessonId={room.lessonId} size={PICTURE_SIZE} />
        ) : (
          <TogetherPicture size={PICTURE_SIZE} />
        )}
        <View style={styles.caption}>
          <IconDisc icon={isRace ? 'flag' : 'people'} tone="white" size="large" />
          <AppText variant="heading" centered>
            {title}
          </AppText>
        </View>
      </GradientView>
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.large },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-evenly',
    gap: spacing.lg,
    padding: spacing.lg,
  },
  caption: { flexShrink: 1, alignItems: 'center', gap: spacing.sm },
});
