import { useLatch } from '../../hooks/useLatch';
import { useSkillProfile } from '../../hooks/useSkillProfile';
import { LoadingView, Screen } from '../ui';

/** Mounts `children` once the skill profile has loaded or failed, so a round starts at the right level. */
export function SkillProfileGate({ title, children }) {
  const { isLoading } = useSkillProfile();
  // A later refetch, such as on reconnecting, must not unmount a round in progress.
  const isOpen = useLatch(!isLoading);

  if (isOpen) return children;
  return (
    <Screen title={title} back="close">
      <LoadingView />
    </Screen>
  );
}
