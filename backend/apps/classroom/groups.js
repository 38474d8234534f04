import { randomUUID } from 'node:crypto';
import { splitIntoGroups } from '@sureline/core/classroom';
import { createRandom } from '@sureline/core/random';
import { ApiError } from '../../http/errors.js';
import { replaceClassRooms } from '../rooms/invitations.js';
import { listTiles } from './board.js';

/** Ends the class's groups, then invites the connected pupils to new ones, chosen at random. */
export async function startGroups(context, { teacher, classId, prompt }) {
  const tiles = await listTiles(context.pool, classId);
  const pupilIds = tiles.filter(({ isOnline }) => isOnline).map(({ pupilId }) => pupilId);
  if (pupilIds.length < 2)
    throw new ApiError(409, 'too_few_pupils', 'At least two pupils need to be signed in.');

  await replaceClassRooms(context, {
    circle: { ownerId: teacher.id, classId },
    groups: splitIntoGroups(createRandom(randomUUID()).shuffleItems(pupilIds)),
    prompt: prompt || null,
  });
}
