import { StyleSheet, View } from 'react-native';
import { inviteChild } from '../../api/roomService';
import { useRoomEntry } from '../../hooks/useRooms';
import { spacing } from '../../styles';
import { AppButton } from '../ui';
import { ROOM_TYPES } from './roomTypes';

/** Each button opens a private room here and on the device where `child` is drawing. */
export function DrawWithChildButtons({ child }) {
  const { enterRoom, pendingKey } = useRoomEntry();
  const getButtonProps = (type) => ({
    icon: ROOM_TYPES[type].icon,
    loading: pendingKey === type,
    style: styles.button,
    onPress: () => enterRoom(() => inviteChild({ childId: child.id, type }), type),
  });
  return (
    <View style={styles.row}>
      <AppButton title="Draw together" {...getButtonProps('canvas')} />
      <AppButton title="Race" variant="outline" {...getButtonProps('race')} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  button: { flexGrow: 1 },
});
