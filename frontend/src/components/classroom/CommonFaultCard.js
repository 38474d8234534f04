import { FAULTS } from '@sureline/core';
import { getTrainerInfo } from '@sureline/core/trainers';
import { useState } from 'react';
import { AppButton, TipCard } from '../ui';
import { AssignmentDialog } from './AssignmentDialog';

/** The class's most common mistake, with a button that assigns the trainer for it. */
export function CommonFaultCard({ classId, commonFault, style }) {
  // Held in state, because the common fault can change while the dialog is open.
  const [assignment, setAssignment] = useState(null);
  if (!commonFault)
    return (
      <TipCard
        tone="purple"
        title="No common mistake yet."
        message="It shows here as the class draws."
        style={style}
      />
    );

  const { label, classSummary, trainerId } = FAULTS[commonFault.faultId];
  const { title } = getTrainerInfo(trainerId);
  const { pupilCount } = commonFault;
  return (
    <>
      <TipCard
        tone="purple"
        title={
          pupilCount === 1
            ? `${label}, in one pupil's work.`
            : `${pupilCount} pupils ${classSummary}.`
        }
        message={`One round of ${title} should help.`}
        action={
          <AppButton
            title="Assign"
            aria-label={`Assign ${title}`}
            variant="outline"
            size="small"
            onPress={() => setAssignment({ kind: 'trainer', targetId: trainerId, title })}
          />
        }
        style={style}
      />
      {assignment && (
        <AssignmentDialog
          classId={classId}
          assignment={assignment}
          onClose={() => setAssignment(null)}
        />
      )}
    </>
  );
}
