import { accountsDomain } from './accounts/index.js';
import { artworksDomain } from './artworks/index.js';
import { billingDomain } from './billing/index.js';
import { classroomDomain } from './classroom/index.js';
import { coursesDomain } from './courses/index.js';
import { familyDomain } from './family/index.js';
import { healthDomain } from './health/index.js';
import { progressDomain } from './progress/index.js';
import { trainersDomain } from './trainers/index.js';
import { roomsDomain } from './rooms/index.js';

/**
 * Every member is optional. `context` is
 * `{settings, logger, pool, io, mailer, verifyReceipt, domains, runTask}`.
 *
 * @typedef {object} Domain
 * @property {(context) => import('../http/routes.js').Route[]} [createRoutes]
 * @property {(context) => void} [attachSockets] Registers listeners on `context.io`.
 * @property {{name: string, intervalMs: number, run: (context) => Promise}[]} [jobs] Periodic
 *   jobs. Every server process runs them.
 * @property {(program, withContext) => void} [addCommands] Adds commander operator commands.
 * @property {(client, {guestId, userId}) => Promise} [mergeGuest] Moves a guest's rows to the
 *   account `userId`, in the transaction that then deletes the guest.
 * @property {(client, userId) => Promise} [prepareUserDeletion] Removes what ON DELETE CASCADE
 *   cannot, in the transaction that then deletes the user.
 * @property {(database, user) => Promise<string[]>} [listAssignedLessonIds] Lessons that `user`
 *   may open without premium.
 */

/** @type {Domain[]} */
export const domains = [
  healthDomain,
  accountsDomain,
  coursesDomain,
  progressDomain,
  trainersDomain,
  artworksDomain,
  billingDomain,
  roomsDomain,
  familyDomain,
  classroomDomain,
];
