import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useOwnRooms } from '../../hooks/useRooms';
import { radii, spacing } from '../../styles';
import { useSpokenText } from '../child';
import { LessonPicture } from '../lists';
import { AppText, GradientView, IconDisc, Surface } from '../ui';
import { TogetherPicture } from './TogetherPicture';

const PICTURE_SIZE = 140;

/** A child's way into their newest open room. It renders nothing while there is none. */
export function OpenRoomCard() {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const room = useOwnRooms().data?.rooms[0];
  const isShown = Boolean(room) && isOnline;
  const isRace = room?.type === 'race';
  const title = isRace ? "Let's race!" : 'Draw together!';
  useSpokenText(isShown ? title : null, room?.code);
  if (!isShown) return null;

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
