import { PAPER_COLOR, buildStrokeShape } from '@sureline/core/drawing';
import { formatPictureSvg } from '@sureline/core/lessons';
import { writeFile } from 'node:fs/promises';
import { z } from 'zod';
import { queryRow, queryRows, runTransaction } from '../../database/pool.js';
import { parseInput } from '../../http/validation.js';
import { getAccountArgument } from '../accounts/accountArgument.js';
import { expelMember } from './moderation.js';
import { lockUserRooms } from './queries.js';

const OTHER_STROKE_OPACITY = 0.2;
const reportArgumentSchema = z.object({ report: z.coerce.number().pipe(z.int32()) });

async function getReport(pool, report) {
  const { report: id } = parseInput(reportArgumentSchema, { report });
  const row = await queryRow(pool, 'SELECT id, snapshot FROM room_reports WHERE id = $1', [id]);
  if (!row) throw new Error(`No report has the id ${id}.`);
  return row;
}

function printRows(rows, emptyMessage) {
  if (rows.length > 0) console.table(rows);
  else console.log(emptyMessage);
}

async function listReports({ pool }, { all = false }) {
  const reports = await queryRows(
    pool,
    `SELECT report.id, report.created_at AS "createdAt", reason, reported.email AS reported,
       reporter.email AS reporter, resolved_at IS NOT NULL AS "isResolved"
     FROM room_reports report JOIN users reported ON reported.id = reported_user_id
       LEFT JOIN users reporter ON reporter.id = reporter_id
     WHERE $1 OR resolved_at IS NULL ORDER BY report.id`,
    [all],
  );
  printRows(reports, 'There are no reports to review.');
}

async function exportReport({ pool }, report, outputPath) {
  const { snapshot } = await getReport(pool, report);
  const shapes = snapshot.map(({ stroke, isReported }) => ({
    ...buildStrokeShape(stroke),
    opacity: isReported ? 1 : OTHER_STROKE_OPACITY,
  }));
  await writeFile(outputPath, formatPictureSvg(shapes, { background: PAPER_COLOR }));
  console.log(`Wrote ${outputPath}. Strokes by anyone but the reported user are faded.`);
}

async function dismissReport({ pool }, report) {
  const { id } = await getReport(pool, report);
  await pool.query('UPDATE room_reports SET resolved_at = now() WHERE id = $1', [id]);
  console.log(`Dismissed report ${id}.`);
}

/** Running servers notice the removal at their next syncSockets. */
async function banUser({ pool }, account) {
  const { id: userId } = await getAccountArgument(pool, account);
  await runTransaction(pool, async (client) => {
    await client.query('INSERT INTO room_bans (user_id) VALUES ($1) ON CONFLICT DO NOTHING', [
      userId,
    ]);
    await client.query(
      'UPDATE room_reports SET resolved_at = now() WHERE reported_user_id = $1 AND resolved_at IS NULL',
      [userId],
    );
    for (const room of await lockUserRooms(client, userId)) {
      if (room.type === 'public') await expelMember(client, room.id, userId);
    }
  });
  console.log(`Banned ${account} from public rooms.`);
}

async function unbanUser({ pool }, account) {
  const { id } = await getAccountArgument(pool, account);
  const { rowCount } = await pool.query('DELETE FROM room_bans WHERE user_id = $1', [id]);
  console.log(rowCount > 0 ? `Lifted the ban of ${account}.` : `${account} is not banned.`);
}

async function listBans({ pool }) {
  const bans = await queryRows(
    pool,
    `SELECT email, ban.created_at AS "bannedAt"
     FROM room_bans ban JOIN users ON users.id = user_id ORDER BY ban.created_at`,
  );
  printRows(bans, 'Nobody is banned.');
}

export function addCommands(program, withContext) {
  program
    .command('list-reports')
    .description('list the open reports from public rooms')
    .option('--all', 'include resolved reports')
    .action(withContext(listReports));
  program
    .command('export-report')
    .description('write the snapshot of a report as an SVG file')
    .argument('<report>', 'report id')
    .argument('<file>', 'output path')
    .action(withContext(exportReport));
  program
    .command('dismiss-report')
    .description('resolve a report without a ban')
    .argument('<report>', 'report id')
    .action(withContext(dismissReport));
  program
    .command('ban')
    .description('ban a user from public rooms, and resolve the reports about them')
    .argument('<account>', 'e-mail address or user id')
    .action(withContext(banUser));
  program
    .command('unban')
    .description('lift a ban')
    .argument('<account>', 'e-mail address or user id')
    .action(withContext(unbanUser));
  program.command('list-bans').description('list the banned users').action(withContext(listBans));
}
