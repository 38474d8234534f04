import { create } from 'zustand';
import { AppButton } from './AppButton';
import { AppText } from './AppText';
import { Dialog } from './Dialog';

const useConfirmationStore = create(() => ({ request: null }));

/**
 * Asks a yes/no question and resolves to the answer.
 * `options` is `{ title, message, confirmTitle, cancelTitle?, isDestructive? }`.
 * iOS presents one modal at a time, so close any open Dialog first.
 */
export function confirmAction(options) {
  useConfirmationStore.getState().request?.resolve(false);
  return new Promise((resolve) => {
    useConfirmationStore.setState({ request: { ...options, resolve } });
  });
}

export function ConfirmationHost() {
  const request = useConfirmationStore((state) => state.request);
  if (!request) return null;

  function resolveRequest(isConfirmed) {
    useConfirmationStore.setState({ request: null });
    request.resolve(isConfirmed);
  }

  return (
    <Dialog title={request.title} onClose={() => resolveRequest(false)}>
      <AppText>{request.message}</AppText>
      <AppButton
        title={request.confirmTitle}
        variant={request.isDestructive ? 'danger' : 'primary'}
        onPress={() => resolveRequest(true)}
      />
      <AppButton
        title={request.cancelTitle ?? 'Cancel'}
        variant="outline"
        onPress={() => resolveRequest(false)}
      />
    </Dialog>
  );
}
