import { Screen } from '../../components/ui';

export function TrainScreen() {
  return <Screen title="Train" />;
}
