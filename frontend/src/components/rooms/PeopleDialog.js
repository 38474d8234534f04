import { REPORT_REASONS } from '@sureline/core/rooms';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { emitRequest } from '../../api/socket';
import { FormError } from '../forms';
import { AppText, Dialog, ListGroup, ListRow, showToast } from '../ui';
import { SeatDisc } from './SeatDisc';

const REASON_LABELS = {
  sexual: 'Sexual drawing',
  hateful: 'Hateful or violent drawing',
  scribbling: "Scribbling over others' work",
  other: 'Something else',
};
const STATUS_LABELS = { left: 'Has left', removed: 'Removed' };

/** Returns the members whom the user can remove, block or report. */
export function listModeratedMembers({ room, ownMember }) {
  const otherMembers = room.members.filter((member) => member !== ownMember);
  if (room.type === 'public') return otherMembers;
  const canRemove = room.hostId === ownMember.id && !room.isRestricted;
  return canRemove ? otherMembers.filter(({ status }) => status !== 'removed') : [];
}

function MemberActions({ session, member, onDone }) {
  const { room, ownMember, socket, blockedUserIds, hideMember } = session;
  const [isReporting, setIsReporting] = useState(false);
  const { mutate, error, isPending } = useMutation({
    async mutationFn({ eventName, reason, confirmation }) {
      await emitRequest(socket, eventName, { userId: member.id, reason });
      if (eventName === 'room:block') hideMember(member.id);
      showToast(confirmation);
      onDone();
    },
  });
  const sendAction = (eventName, confirmation, reason) =>
    !isPending && mutate({ eventName, confirmation, reason });
  const isPublic = room.type === 'public';

  return (
    <>
      {isReporting && <AppText>What happened? We will send the canvas as it is now.</AppText>}
      {isReporting ? (
        <ListGroup>
          {REPORT_REASONS.map((reason) => (
            <ListRow
              key={reason}
              title={REASON_LABELS[reason]}
              onPress={() => sendAction('room:report', 'Report sent. Thank you.', reason)}
            />
          ))}
        </ListGroup>
      ) : (
        <ListGroup>
          {isPublic && (
            <ListRow
              icon="flag"
              tone="amber"
              title="Report"
              subtitle="Sends the canvas for review"
              onPress={() => setIsReporting(true)}
            />
          )}
          {isPublic && !blockedUserIds.includes(member.id) && (
            <ListRow
              icon="eye-off"
              tone="gray"
              title="Block"
              subtitle="Hides their lines and keeps you in separate rooms"
              onPress={() => sendAction('room:block', `${member.name} is blocked`)}
            />
          )}
          {room.hostId === ownMember.id && member.status !== 'removed' && (
            <ListRow
              icon="person-remove"
              tone="red"
              title="Remove from room"
              subtitle="Erases their lines. They can't come back"
              onPress={() => sendAction('room:remove', `${member.name} was removed`)}
            />
          )}
        </ListGroup>
      )}
      <FormError message={error?.message} />
    </>
  );
}

export function PeopleDialog({ session, onClose }) {
  const [selectedId, setSelectedId] = useState(null);
  const members = listModeratedMembers(session);
  const selectedMember = members.find(({ id }) => id === selectedId);
  return (
    <Dialog title={selectedMember?.name ?? 'People and safety'} onClose={onClose}>
      {selectedMember ? (
        <MemberActions session={session} member={selectedMember} onDone={onClose} />
      ) : (
        <ListGroup>
          {members.map((member) => (
            <ListRow
              key={member.id}
              left={<SeatDisc member={member} />}
              title={member.name}
              subtitle={STATUS_LABELS[member.status]}
              onPress={() => setSelectedId(member.id)}
            />
          ))}
        </ListGroup>
      )}
    </Dialog>
  );
}
