import { TipCard } from '../ui';

/** Takes the place of InviteCard for the adult in a room that only their children can join. */
export function WaitingForChildCard({ room }) {
  const absentMember = room.members.find(({ status }) => status !== 'seated');
  if (!absentMember) {
    return (
      <TipCard
        icon="shield-checkmark"
        tone="green"
        title="A private room"
        message="Only you and your children can join."
      />
    );
  }
  return (
    <TipCard
      icon="tablet-portrait"
      tone="blue"
      title={`Waiting for ${absentMember.name}`}
      message={`Open ${absentMember.name}'s profile on their device to join in.`}
    />
  );
}
