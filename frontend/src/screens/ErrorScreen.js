import { Screen, StatusView } from '../components/ui';

/** Replaces a screen that threw while rendering. */
export function ErrorScreen({ resetErrorBoundary }) {
  return (
    <Screen title="Sureline" back="arrow">
      <StatusView
        icon="alert-circle"
        tone="amber"
        title="Something went wrong"
        message="Your saved drawings are safe."
        actionTitle="Try again"
        onAction={() => resetErrorBoundary()}
      />
    </Screen>
  );
}
