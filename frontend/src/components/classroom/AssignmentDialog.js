import { useNavigation } from '@react-navigation/native';
import { MAX_DUE_DAYS } from '@sureline/core/classroom';
import { addLocalDays } from '@sureline/core/streak';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { deleteAssignment, patchAssignment, postAssignment } from '../../api/classroomService';
import { useAssignmentAccess } from '../../hooks/useAssignmentAccess';
import { useClassMutation } from '../../hooks/useClasses';
import { useWorksheetPrinting } from '../../hooks/usePrinting';
import { useToday } from '../../hooks/useToday';
import { radii, spacing } from '../../styles';
import { FormError } from '../forms';
import { AppButton, AppText, Chip, Dialog, IconButton, showToast } from '../ui';
import { AssignmentArt } from './AssignmentArt';
import { formatDueDate } from './formatting';

const DUE_DATE_PRESETS = [
  { label: 'Today', dayCount: 0 },
  { label: 'Tomorrow', dayCount: 1 },
  { label: 'In a week', dayCount: 7 },
];

function DueDatePicker({ value, today, onChange }) {
  const getNextDate = () => (value < today ? today : addLocalDays(value, 1));
  return (
    <>
      <View style={styles.row}>
        <IconButton
          icon="chevron-back"
          label="A day earlier"
          disabled={value <= today}
          onPress={() => onChange(addLocalDays(value, -1))}
        />
        <AppText variant="heading" centered aria-live="polite" style={styles.date}>
          {formatDueDate(value, today)}
        </AppText>
        <IconButton
          icon="chevron-forward"
          label="A day later"
          disabled={value >= addLocalDays(today, MAX_DUE_DAYS)}
          onPress={() => onChange(getNextDate())}
        />
      </View>
      <View style={styles.row}>
        {DUE_DATE_PRESETS.map(({ label, dayCount }) => {
          const date = addLocalDays(today, dayCount);
          return (
            <Chip
              key={label}
              label={label}
              selected={date === value}
              onPress={() => onChange(date)}
            />
          );
        })}
      </View>
    </>
  );
}

/** Assigns `assignment` (`{ kind, targetId, title }`), or edits it if it has an `id`. */
export function AssignmentDialog({ classId, assignment, onClose, onSaved = onClose }) {
  const navigation = useNavigation();
  const today = useToday();
  const [dueDate, setDueDate] = useState(assignment.dueDate ?? today);
  const isAssignmentLocked = useAssignmentAccess();
  const isNew = !assignment.id;
  const saving = useClassMutation(classId, isNew ? postAssignment : patchAssignment);
  const removal = useClassMutation(classId, deleteAssignment);
  const printing = useWorksheetPrinting();

  function handleSaved() {
    showToast(isNew ? `${assignment.title} is assigned` : 'Due date changed');
    onSaved();
  }

  function openPaywall() {
    onClose();
    navigation.navigate('Paywall');
  }

  return (
    <Dialog title={assignment.title} onClose={onClose}>
      <View style={styles.art}>
        <AssignmentArt assignment={assignment} />
      </View>
      {isAssignmentLocked(assignment) ? (
        <>
          <AppText>
            This {assignment.kind} is part of Sureline Premium. Your premium covers all of your
            pupils.
          </AppText>
          <AppButton title="See Premium" onPress={openPaywall} />
        </>
      ) : (
        <>
          <DueDatePicker value={dueDate} today={today} onChange={setDueDate} />
          <AppButton
            title={isNew ? 'Assign to the class' : 'Save due date'}
            loading={saving.isPending}
            onPress={() => saving.mutate({ ...assignment, dueDate }, { onSuccess: handleSaved })}
          />
          {assignment.kind === 'lesson' && (
            <AppButton
              title="Print worksheet"
              icon="print-outline"
              variant="outline"
              loading={printing.isPending}
              onPress={() => printing.mutate(assignment.targetId)}
            />
          )}
        </>
      )}
      <FormError message={(saving.error ?? removal.error ?? printing.error)?.message} />
      {!isNew && (
        <AppButton
          title="Remove assignment"
          variant="text"
          loading={removal.isPending}
          onPress={() => removal.mutate(assignment.id, { onSuccess: onClose })}
        />
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  art: { overflow: 'hidden', borderRadius: radii.card },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  date: { flex: 1 },
});
