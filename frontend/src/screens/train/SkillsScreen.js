import { SkillProfileView } from '../../components/trainers';
import { QueryView, Screen, StatusView } from '../../components/ui';
import { useSkillProfile } from '../../hooks/useSkillProfile';
import { useTrainerAccess } from '../../hooks/useTrainerAccess';

export function SkillsScreen() {
  const { profile, query } = useSkillProfile();
  const { openTrainer } = useTrainerAccess();
  const emptyView = (
    <QueryView query={query}>
      {() => (
        <StatusView
          icon="analytics"
          title="Play a round to see your skills here"
          message="Each trainer gets a rating, and your compass shows which directions to practise."
          actionTitle="Try Dot to dot"
          onAction={() => openTrainer('dotToDot')}
        />
      )}
    </QueryView>
  );
  return (
    <Screen title="Your skills" back="arrow">
      <SkillProfileView profile={profile} emptyView={emptyView} onSkillPress={openTrainer} />
    </Screen>
  );
}
