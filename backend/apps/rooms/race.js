import { scoreStep } from '@sureline/core';
import {
  RACE_COUNTDOWN_MS,
  ROOM_CAPACITIES,
  getRaceSteps,
  isRaceStepDrawn,
} from '@sureline/core/rooms';
import { getRoomChannel, updateSocketRoom } from './channels.js';
import { createRoomError } from './errors.js';
import { findRoom } from './queries.js';
import { loadRaceLesson } from './raceLessons.js';
import { buildMemberRecord, findMember, getSeatedMembers } from './records.js';

/** Starts the countdown of the locked race if both racers are connected and ready. */
export async function startRoundIfReady(client, roomId) {
  const racers = getSeatedMembers(await findRoom(client, roomId));
  if (racers.filter(({ isReady, socketId }) => isReady && socketId).length < ROOM_CAPACITIES.race)
    return;
  await client.query(
    `UPDATE rooms SET round = round + 1, winner_id = NULL,
       starts_at = clock_timestamp() + make_interval(secs => $2)
     WHERE id = $1`,
    [roomId, RACE_COUNTDOWN_MS / 1000],
  );
  await client.query(
    `UPDATE room_members SET is_ready = (status <> 'seated'),
       step_results = CASE status WHEN 'seated' THEN '[]'::jsonb END
     WHERE room_id = $1`,
    [roomId],
  );
}

async function loadRaceSteps(client, room, socket) {
  return getRaceSteps(await loadRaceLesson(client, room.lessonId, socket.data.user));
}

/** Scores the racer's next step. A repeat of an earlier step changes nothing. */
export async function completeRaceStep(context, socket, { index, round, strokes }) {
  const updatedRoom = await updateSocketRoom(
    context,
    socket,
    ['race'],
    async (client, room, member) => {
      if (round !== undefined && round !== room.round) throw createRoomError('race_over');
      if (!member.stepResults || room.startsInMs > 0) throw createRoomError('race_not_started');
      if (index < member.stepResults.length) return;
      const steps = await loadRaceSteps(client, room, socket);
      if (index > member.stepResults.length || index >= steps.length)
        throw createRoomError('step_out_of_order');

      const stepScore = scoreStep(strokes, steps[index]);
      const stepResults = [
        ...member.stepResults,
        { score: stepScore.score, isDrawn: isRaceStepDrawn(stepScore) },
      ];
      await client.query(
        'UPDATE room_members SET step_results = $3 WHERE room_id = $1 AND user_id = $2',
        [room.id, member.id, JSON.stringify(stepResults)],
      );
      const hasDrawnEveryStep =
        stepResults.filter(({ isDrawn }) => isDrawn).length === steps.length;
      if (hasDrawnEveryStep && !room.winnerId) {
        await client.query('UPDATE rooms SET winner_id = $2 WHERE id = $1', [room.id, member.id]);
      }
    },
  );

  const racer = findMember(updatedRoom, socket.data.user.id);
  const progress = {
    userId: racer.id,
    index,
    score: racer.stepResults[index].score,
    ...buildMemberRecord(racer).progress,
    winnerId: updatedRoom.winnerId,
  };
  context.io.to(getRoomChannel(updatedRoom.id)).emit('race:progress', progress);
  return progress;
}

/** Marks the racer ready for the round after `round`. A repeat after its start changes nothing. */
export async function requestRematch(context, socket, { round }) {
  await updateSocketRoom(context, socket, ['race'], async (client, room, member) => {
    if (round !== room.round) return;
    const steps = await loadRaceSteps(client, room, socket);
    if (member.stepResults?.length !== steps.length) throw createRoomError('race_not_finished');
    await client.query(
      'UPDATE room_members SET is_ready = true WHERE room_id = $1 AND user_id = $2',
      [room.id, member.id],
    );
    await startRoundIfReady(client, room.id);
  });
}
