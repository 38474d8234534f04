import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { AssignmentDialog, formatDueDate } from '../../../components/classroom';
import { AppButton, formatCount, Grid, Section } from '../../../components/ui';
import { useLayout } from '../../../hooks/useLayout';
import { useToday } from '../../../hooks/useToday';
import { AssignmentCard } from '../AssignmentCard';
import { ProgressLoader } from './ProgressLoader';
import { TabPage } from './TabPage';

export function AssignmentsTab({ schoolClass: { id: classId } }) {
  const navigation = useNavigation();
  const today = useToday();
  const { getColumnCount } = useLayout();
  const [selectedAssignment, setSelectedAssignment] = useState(null);

  function renderAssignments({ assignments, rows }) {
    return (
      <TabPage>
        <Section
          title={formatCount(assignments.length, 'assignment')}
          action={
            <AppButton
              title="Assign or print"
              icon="add"
              size="small"
              onPress={() => navigation.navigate('Assign', { classId })}
            />
          }
        >
          <Grid columnCount={getColumnCount(250)}>
            {assignments.map((assignment, index) => {
              const doneCount = rows.filter(
                ({ results }) => results[index].status === 'completed',
              ).length;
              return (
                <AssignmentCard
                  key={assignment.id}
                  assignment={assignment}
                  caption={`${formatDueDate(assignment.dueDate, today)} · ${doneCount} of ${rows.length} finished`}
                  doneFraction={doneCount / Math.max(1, rows.length)}
                  onPress={() => setSelectedAssignment(assignment)}
                />
              );
            })}
          </Grid>
        </Section>
      </TabPage>
    );
  }

  return (
    <>
      <ProgressLoader classId={classId}>{renderAssignments}</ProgressLoader>
      {selectedAssignment && (
        <AssignmentDialog
          classId={classId}
          assignment={selectedAssignment}
          onClose={() => setSelectedAssignment(null)}
        />
      )}
    </>
  );
}
