import { useNavigation } from '@react-navigation/native';
import { StatusView } from '../../../components/ui';

export function NoPupilsView({ classId }) {
  const navigation = useNavigation();
  return (
    <StatusView
      icon="people"
      title="This class has no pupils"
      actionTitle="Add pupils"
      onAction={() => navigation.navigate('AddPupils', { classId })}
    />
  );
}
