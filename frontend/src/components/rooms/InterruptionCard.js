import { AppButton, TipCard } from '../ui';
import { describeInterruption } from './sessionStatus';

/** Explains a `session` that is reconnecting or has ended. */
export function InterruptionCard({ session }) {
  const { canRejoin, ...cardProps } = describeInterruption(session);
  const action = canRejoin && (
    <AppButton title="Rejoin" size="small" onPress={session.rejoinRoom} />
  );
  return <TipCard {...cardProps} action={action} />;
}
