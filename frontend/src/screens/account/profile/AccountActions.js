import { isPremium } from '@sureline/core/access';
import { useMutation } from '@tanstack/react-query';
import {
  confirmAction,
  ListGroup,
  ListRow,
  Section,
  showErrorToast,
  showToast,
} from '../../../components/ui';
import { listDeviceChildIds } from '../../../stores/sessionStore';
import { countUnsentItems, deleteAccount, signOut } from '../../../sync/accountLifecycle';

const GUEST_SIGN_OUT_WARNING = {
  title: 'Sign out and lose your work?',
  message:
    "A guest can't sign back in, so your pictures, stars and streak will be deleted for good.",
  confirmTitle: 'Sign out and delete my work',
  cancelTitle: 'Keep my work',
  isDestructive: true,
};

const joinSentences = (sentences) => sentences.filter(Boolean).join(' ');

async function buildSignOutConfirmation(user) {
  if (user.kind === 'guest') return GUEST_SIGN_OUT_WARNING;
  const hasUnsentItems = (await countUnsentItems(user.id)) > 0;
  const hasChildren = (await listDeviceChildIds(user.id)).length > 0;
  const message = joinSentences([
    hasUnsentItems
      ? "Some work hasn't synced yet. It stays on this device, and is sent the next time Sureline is open and online."
      : 'Your work will be here when you sign back in.',
    hasChildren && "Your children's profiles will be signed out on this device too.",
  ]);
  return { title: 'Sign out?', message, confirmTitle: 'Yes, sign out' };
}

function buildDeletionConfirmation(user) {
  const message = joinSentences([
    "Your progress, streak and pictures will be deleted from Sureline and from this device. This can't be undone.",
    user.kind === 'adult' && "Any children's profiles and classes go too, with all their work.",
    isPremium(user.entitlement) && 'If you pay for Premium, cancel it in your app store as well.',
  ]);
  return {
    title: 'Delete your account?',
    message,
    confirmTitle: 'Delete everything',
    isDestructive: true,
  };
}

export function AccountActions({ user }) {
  const deletion = useMutation({
    mutationFn: () => deleteAccount(user.id),
    onSuccess: () => showToast('Your account has been deleted'),
    onError: (error) => showErrorToast("We couldn't confirm the deletion", error),
  });

  async function confirmSignOut() {
    if (await confirmAction(await buildSignOutConfirmation(user))) await signOut(user.id);
  }

  async function confirmDeletion() {
    if (await confirmAction(buildDeletionConfirmation(user))) deletion.mutate();
  }

  return (
    <Section title="Account">
      <ListGroup>
        <ListRow icon="log-out" tone="gray" title="Sign out" onPress={confirmSignOut} />
        <ListRow
          icon="trash"
          tone="red"
          title={deletion.isPending ? 'Deleting…' : 'Delete account'}
          onPress={deletion.isPending ? undefined : confirmDeletion}
        />
      </ListGroup>
    </Section>
  );
}
