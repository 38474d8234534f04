import { StyleSheet, View } from 'react-native';
import { inviteChild } from '../../api/roomService';
import { useRoomEntry } from '../../hooks/useRooms';
import { spacing } from '../../styles';
import { AppButton, AppText } from '../ui';
import { ROOM_TYPES } from './roomTypes';

/** Each button opens a private room here and on the device where `child` is drawing. */
export function DrawWithChildButtons({ child }) {
  const { enterRoom, pendingKey } = useRoomEntry();
  const getButtonProps = (type) => ({
    icon: ROOM_TYPES[type].icon,
    variant: 'outline',
    loading: pendingKey === type,
    style: styles.button,
    onPress: () => enterRoom(() => inviteChild({ childId: child.id, type }), type),
  });
  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <AppButton title="Draw together" {...getButtonProps('canvas')} />
        <AppButton title="Race" {...getButtonProps('race')} />
      </View>
      <AppText
        variant="caption"
        muted
        centered
      >{`Both need Sureline open on ${child.displayName}'s own device.`}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  button: { flexGrow: 1 },
});
