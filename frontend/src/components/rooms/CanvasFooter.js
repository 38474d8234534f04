import { TipCard } from '../ui';
import { InterruptionCard } from './InterruptionCard';
import { InviteCard } from './InviteCard';
import { WaitingForChildCard } from './WaitingForChildCard';

/** The connection status, or else the room's prompt or the way to invite. */
export function CanvasFooter({ session }) {
  const { room, ownMember, status } = session;
  if (status !== 'joined') return <InterruptionCard session={session} />;
  if (room.type === 'public') {
    return (
      <TipCard
        tone="green"
        title={room.prompt}
        message={`Draw it together. Your name here is ${ownMember.name}.`}
      />
    );
  }
  return room.isRestricted ? <WaitingForChildCard room={room} /> : <InviteCard room={room} />;
}
