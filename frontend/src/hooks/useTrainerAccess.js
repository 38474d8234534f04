import { useNavigation } from '@react-navigation/native';
import { canOpenTrainer } from '@sureline/core/access';
import { useCurrentUser } from '../stores/sessionStore';

export function useTrainerAccess() {
  const navigation = useNavigation();
  const { entitlement } = useCurrentUser();
  const isTrainerLocked = (trainerId) => !canOpenTrainer({ trainerId, entitlement });

  function openTrainer(trainerId) {
    if (isTrainerLocked(trainerId)) navigation.navigate('Paywall');
    else navigation.navigate('Trainer', { trainerId });
  }

  return { isTrainerLocked, openTrainer };
}
