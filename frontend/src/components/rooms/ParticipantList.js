import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { spacing } from '../../styles';
import { useCanvasLayout } from '../canvas';
import { AppText, ListGroup, ListRow } from '../ui';
import { SeatDisc } from './SeatDisc';

function describeSeat(member, { room, ownMember, blockedUserIds }) {
  if (!member) return { name: 'Free seat' };
  const name = member === ownMember ? 'You' : member.name;
  if (member.status === 'invited') return { name, status: 'Invited', icon: 'hourglass-outline' };
  if (blockedUserIds.includes(member.id)) return { name, status: 'Blocked', icon: 'eye-off' };
  if (!member.isConnected) return { name, status: 'Away', icon: 'cloud-offline' };
  return { name, status: member.id === room.hostId && !room.isRestricted ? 'Host' : undefined };
}

/** Who holds each seat, for the `header` of CanvasLayout. Its height does not depend on them. */
export function ParticipantList({ session }) {
  const { room } = session;
  const { isLandscape, isCompact } = useCanvasLayout();
  const { isTablet } = useLayout();
  const discSize = session.isChild && isTablet && !isCompact ? 'large' : 'medium';
  const members = room.members.filter(({ status }) => status === 'seated' || status === 'invited');
  const seats = Array.from(
    { length: room.isRestricted ? members.length : room.capacity },
    (_value, index) => ({
      member: members[index],
      ...describeSeat(members[index], session),
    }),
  );

  if (isLandscape && !isCompact) {
    return (
      <ListGroup style={styles.card}>
        {seats.map(({ member, name, status, icon }, index) => (
          <ListRow
            key={index}
            left={<SeatDisc member={member} icon={icon} size={discSize} />}
            title={name}
            subtitle={status}
          />
        ))}
      </ListGroup>
    );
  }
  return (
    <View role="list" aria-label="People here" style={[styles.row, isCompact && styles.compactRow]}>
      {seats.map(({ member, name, status, icon }, index) => (
        <View
          key={index}
          accessible
          role="listitem"
          aria-label={status ? `${name}, ${status}` : name}
          style={styles.seat}
        >
          <SeatDisc member={member} icon={icon} size={discSize} />
          <AppText variant="caption" muted={!member} numberOfLines={1} style={styles.name}>
            {name}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { margin: spacing.lg },
  row: { flexDirection: 'row', paddingVertical: spacing.lg, paddingHorizontal: spacing.xs },
  compactRow: { paddingVertical: spacing.xs },
  seat: { flex: 1, alignItems: 'center', gap: spacing.xs },
  name: { maxWidth: '96%' },
});
