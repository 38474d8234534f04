import { useMemo, useState } from 'react';
import { postClass, postPupils } from '../../api/classroomService';
import { QueryView, Screen, showToast } from '../../components/ui';
import { useClass, useClassMutation } from '../../hooks/useClasses';
import { createId } from '../../platform/createId';
import { RosterForm } from './roster/RosterForm';

export function NewClassScreen({ navigation }) {
  const [classId] = useState(createId);
  return (
    <Screen title="New class" back="arrow">
      <RosterForm
        isNewClass
        saveRoster={(fields) => postClass({ ...fields, id: classId })}
        onSaved={({ id }) => navigation.replace('Class', { classId: id })}
      />
    </Screen>
  );
}

export function AddPupilsScreen({ navigation, route }) {
  const { classId } = route.params;
  const { mutateAsync } = useClassMutation(classId, postPupils);
  const query = useClass(classId);
  const pupils = query.data?.pupils;
  const takenNames = useMemo(() => pupils?.map(({ displayName }) => displayName), [pupils]);

  function handleSaved() {
    showToast('Pupils added', { message: 'Tap a name to print their card.' });
    navigation.popTo('Class', { classId, tab: 'pupils' });
  }

  return (
    <Screen title="Add pupils" back="arrow">
      <QueryView query={query}>
        {() => (
          <RosterForm takenNames={takenNames} saveRoster={mutateAsync} onSaved={handleSaved} />
        )}
      </QueryView>
    </Screen>
  );
}
