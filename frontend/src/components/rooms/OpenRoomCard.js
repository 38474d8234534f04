import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useOwnRooms } from '../../hooks/useRooms';
import { radii, spacing } from '../../styles';
import { LessonPicture } from '../lists';
import { AppText, GradientView, IconDisc, Surface } from '../ui';
import { TogetherPicture } from './TogetherPicture';

const PICTURE_SIZE = 104;

/** A child's way into their newest open room. It renders nothing while there is none. */
export function OpenRoomCard() {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const room = useOwnRooms().data?.rooms[0];
  if (!room || !isOnline) return null;

  const isRace = room.type === 'race';
  const title = isRace ? "Let's race!" : 'Draw together!';
  return (
    <Surface
      variant="flush"
      label={title}
      style={styles.card}
      onPress={() => navigation.navigate('Room', { code: room.code })}
    >
      <GradientView gradient="drawing" style={styles.content}>
        {isRace ? (
          <LessonPicture lessonId={room.lessonId} size={PICTURE_SIZE} />
        ) : (
          <TogetherPicture size={PICTURE_SIZE} />
        )}
        <AppText variant="title" style={styles.title}>
          {title}
        </AppText>
        <IconDisc icon={isRace ? 'flag' : 'people'} tone="white" />
      </GradientView>
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.large },
  content: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg, padding: spacing.lg },
  title: { flex: 1 },
});
