import { useMutation } from '@tanstack/react-query';
import { StyleSheet, View } from 'react-native';
import { createRoom, deleteBlock, joinRoom, quickJoinRoom } from '../../api/roomService';
import { ENDINGS, SeatDiscRow, TogetherPicture } from '../../components/rooms';
import {
  AppButton,
  AppText,
  GradientView,
  Grid,
  ListGroup,
  ListRow,
  OfflineView,
  QueryView,
  Screen,
  Section,
  StatusView,
  Surface,
  showErrorToast,
} from '../../components/ui';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useLayout } from '../../hooks/useLayout';
import { usePublicRooms, useRoomEntry } from '../../hooks/useRooms';
import { useCurrentUser } from '../../stores/sessionStore';
import { spacing } from '../../styles';

function PublicRoomCard({ room, isLoading, onJoin }) {
  const { prompt, participants, capacity } = room;
  const isFull = participants.length === capacity;
  const actionTitle = isFull ? 'Full' : 'Join';
  return (
    <Surface variant="row" style={styles.grow}>
      <View style={styles.roomText}>
        <AppText variant="strong">{prompt}</AppText>
        <View style={styles.row}>
          <SeatDiscRow room={room} />
          <AppText variant="caption" muted>{`${participants.length} of ${capacity} seats`}</AppText>
        </View>
      </View>
      <AppButton
        title={actionTitle}
        aria-label={`${actionTitle}: ${prompt}`}
        variant="outline"
        size="small"
        disabled={isFull}
        loading={isLoading}
        onPress={onJoin}
      />
    </Surface>
  );
}

function BlockedPeopleSection({ blocks, onChange }) {
  const { mutate: unblockUser } = useMutation({
    mutationFn: deleteBlock,
    onSuccess: () => onChange(),
    onError: (error) => showErrorToast("We couldn't unblock them", error),
  });
  return (
    <Section title="Blocked people">
      <ListGroup>
        {blocks.map(({ userId, name }) => (
          <ListRow
            key={userId}
            icon="eye-off"
            tone="gray"
            title={name}
            right={
              <AppButton
                title="Unblock"
                aria-label={`Unblock ${name}`}
                variant="text"
                size="small"
                onPress={() => unblockUser(userId)}
              />
            }
          />
        ))}
      </ListGroup>
    </Section>
  );
}

function PublicRoomList({ rooms, blocks, onBlocksChange }) {
  const { isTablet, getColumnCount } = useLayout();
  const { enterRoom, pendingKey } = useRoomEntry();
  const getButtonProps = (key, requestSeat) => ({
    loading: pendingKey === key,
    style: !isTablet && styles.grow,
    onPress: () => enterRoom(requestSeat, key),
  });
  return (
    <>
      <Surface variant="flush">
        <GradientView gradient="painting" style={[styles.intro, isTablet && styles.wideIntro]}>
          <View style={styles.introText}>
            <AppText role="heading" aria-level={2} variant="title">
              One prompt, four pens
            </AppText>
            <AppText>Everyone gets a made-up name, and there is no chat. Keep it kind.</AppText>
            <View style={styles.row}>
              <AppButton
                title="Quick join"
                icon="flash"
                {...getButtonProps('quickJoin', quickJoinRoom)}
              />
              <AppButton
                title="New room"
                icon="add"
                variant="light"
                {...getButtonProps('create', () => createRoom({ type: 'public' }))}
              />
            </View>
          </View>
          {isTablet && <TogetherPicture size={180} />}
        </GradientView>
      </Surface>
      {rooms.length === 0 ? (
        <StatusView
          icon="earth"
          tone="green"
          title="Nobody is drawing just now"
          message="Open a new room, and others can join you."
        />
      ) : (
        <Section title="Drawing now">
          <Grid columnCount={getColumnCount(340)}>
            {rooms.map((room) => (
              <PublicRoomCard
                key={room.code}
                room={room}
                isLoading={pendingKey === room.code}
                onJoin={() => enterRoom(() => joinRoom(room.code), room.code)}
              />
            ))}
          </Grid>
        </Section>
      )}
      {blocks.length > 0 && <BlockedPeopleSection blocks={blocks} onChange={onBlocksChange} />}
    </>
  );
}

function PublicRooms() {
  const query = usePublicRooms();
  const isOnline = useIsOnline();
  if (!isOnline) return <OfflineView message="Public rooms need a connection." />;
  if (query.error?.code === 'banned') return <StatusView tone="amber" {...ENDINGS.banned} />;
  return (
    <QueryView query={query}>
      {(data) => <PublicRoomList {...data} onBlocksChange={query.refetch} />}
    </QueryView>
  );
}

export function PublicRoomsScreen({ navigation }) {
  const isRegistered = useCurrentUser()?.kind === 'adult';
  return (
    <Screen title="Public rooms" back="arrow">
      {isRegistered ? (
        <PublicRooms />
      ) : (
        <StatusView
          {...ENDINGS.account_required}
          actionTitle="Create an account"
          onAction={() => navigation.navigate('Register')}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  intro: { flexDirection: 'row', alignItems: 'center', padding: spacing.lg, gap: spacing.lg },
  wideIntro: { paddingHorizontal: spacing.xxl },
  introText: { flex: 1, gap: spacing.md },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  roomText: { flex: 1, gap: spacing.sm },
});
