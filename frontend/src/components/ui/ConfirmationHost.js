import { create } from 'zustand';
import { AppButton } from './AppButton';
import { AppText } from './AppText';
import { Dialog } from './Dialog';

const useConfirmationStore = create(() => ({ request: null }));

/**
 * Asks a yes/no question and resolves to the answer.
 * `options` is `{ title, message, confirmTitle, cancelTitle?, isDestructive? }`.
 * iOS cannot present it while another Dialog is open or closing: use ConfirmationPrompt there.
 */
export function confirmAction(options) {
  useConfirmationStore.getState().request?.resolve(false);
  return new Promise((resolve) => {
    useConfirmationStore.setState({ request: { ...options, resolve } });
  });
}

/** The message and buttons of confirmAction's `options`. Calls `onAnswer(isConfirmed)`. */
export function ConfirmationPrompt({ options, onAnswer }) {
  return (
    <>
      <AppText>{options.message}</AppText>
      <AppButton
        title={options.confirmTitle}
        variant={options.isDestructive ? 'danger' : 'primary'}
        onPress={() => onAnswer(true)}
      />
      <AppButton
        title={options.cancelTitle ?? 'Cancel'}
        variant="outline"
        onPress={() => onAnswer(false)}
      />
    </>
  );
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
      <ConfirmationPrompt options={request} onAnswer={resolveRequest} />
    </Dialog>
  );
}
