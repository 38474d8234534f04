import { useNavigation } from '@react-navigation/native';
import { QueryView, StatusView } from '../../../components/ui';
import { useClassProgress } from '../../../hooks/useClasses';

/** Renders `children(progress)` once the class has an assignment. */
export function ProgressLoader({ classId, children }) {
  const navigation = useNavigation();
  const emptyView = (
    <StatusView
      icon="clipboard"
      title="Nothing is assigned yet"
      message="Choose a lesson, course or trainer. It leads every pupil's home, and their results come back here."
      actionTitle="Assign or print"
      onAction={() => navigation.navigate('Assign', { classId })}
    />
  );
  return (
    <QueryView query={useClassProgress(classId)}>
      {(progress) => (progress.assignments.length > 0 ? children(progress) : emptyView)}
    </QueryView>
  );
}
