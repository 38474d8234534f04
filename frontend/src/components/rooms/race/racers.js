/** Returns the other racer of the current round, who may have left, or else the next opponent. */
export function findOpponent({ room, ownMember }) {
  const otherMembers = room.members.filter((member) => member !== ownMember);
  const roundOpponent = ownMember.progress && otherMembers.find(({ progress }) => progress);
  return (
    roundOpponent ?? otherMembers.find(({ status }) => status === 'seated' || status === 'invited')
  );
}

export function describeProgress({ progress, status, isConnected }, stepCount) {
  if (progress.stepCount === stepCount) return progress.canWin ? 'Finished' : 'Skipped a step';
  if (status !== 'seated') return 'Left the race';
  return isConnected ? `Step ${progress.stepCount + 1} of ${stepCount}` : 'Away';
}
