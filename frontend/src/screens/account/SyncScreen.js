import { format } from 'date-fns/format';
import { StyleSheet, View } from 'react-native';
import {
  AppButton,
  confirmAction,
  ListGroup,
  ListRow,
  Screen,
  showErrorToast,
  StatusView,
  TipCard,
} from '../../components/ui';
import { useLessonSummary } from '../../hooks/useCourses';
import { useIsOnline } from '../../hooks/useIsOnline';
import { spacing } from '../../styles';
import { flushOutbox, removeOutboxItem, retryOutboxItem, useOutboxItems } from '../../sync/outbox';

const MAX_ROW_COUNT = 50;
const DEFAULT_DESCRIPTION = { icon: 'barbell', label: 'Practice result' };
const DESCRIPTIONS_BY_TYPE = {
  artwork: { icon: 'image', label: 'Picture' },
  artworkDeletion: { icon: 'trash', label: 'Deleting a picture' },
  profile: { icon: 'settings', label: 'Settings' },
  progress: { icon: 'ribbon', label: 'Progress' },
  signOut: { icon: 'log-out', label: 'An earlier sign-out' },
};

async function confirmDiscard(item) {
  const isConfirmed = await confirmAction({
    title: 'Discard this?',
    message: 'It is only on this device, so it will be lost.',
    confirmTitle: 'Discard it',
    isDestructive: true,
  });
  if (isConfirmed) await removeOutboxItem(item);
}

function OutboxItemRow({ item }) {
  const { icon, label } = DESCRIPTIONS_BY_TYPE[item.type] ?? DEFAULT_DESCRIPTION;
  const lesson = useLessonSummary(item.payload?.lessonId);
  const subject = item.payload?.title ?? lesson?.title;
  const retryItem = () =>
    retryOutboxItem(item).catch((error) => showErrorToast("That didn't work", error));
  return (
    <View>
      <ListRow
        icon={item.refusalMessage ? 'alert-circle' : icon}
        tone={item.refusalMessage ? 'amber' : 'blue'}
        title={subject ? `${label}: ${subject}` : label}
        subtitle={item.refusalMessage ?? `Waiting since ${format(item.createdAt, 'd MMM, HH:mm')}`}
      />
      {item.refusalMessage && (
        <View style={styles.actions}>
          <AppButton
            title="Discard"
            variant="text"
            size="small"
            onPress={() => confirmDiscard(item)}
          />
          <AppButton title="Try again" variant="outline" size="small" onPress={retryItem} />
        </View>
      )}
    </View>
  );
}

function OutboxList({ items }) {
  const isOnline = useIsOnline();
  const refusedItems = items.filter((item) => item.refusalMessage);
  const waitingItems = items.filter((item) => !item.refusalMessage);
  return (
    <>
      <TipCard
        icon={isOnline ? 'cloud-upload' : 'cloud-offline'}
        tone="gray"
        title={isOnline ? `${items.length} not synced yet` : "You're offline"}
        message="Your work is safe on this device until it has been sent."
        action={
          isOnline &&
          waitingItems.length > 0 && (
            <AppButton title="Sync now" size="small" onPress={flushOutbox} />
          )
        }
      />
      <ListGroup>
        {[...refusedItems, ...waitingItems].slice(0, MAX_ROW_COUNT).map((item) => (
          <OutboxItemRow key={item.id} item={item} />
        ))}
      </ListGroup>
    </>
  );
}

export function SyncScreen() {
  const items = useOutboxItems();
  return (
    <Screen title="Sync" back="arrow" variant="form">
      {items.length > 0 ? (
        <OutboxList items={items} />
      ) : (
        <StatusView
          icon="cloud-done"
          tone="green"
          title="Everything is synced"
          message="Work that you do offline waits here until it can be sent."
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    padding: spacing.md,
    paddingTop: 0,
  },
});
