import { hash, randomBytes } from 'node:crypto';
import { secondsInDay } from 'date-fns/constants';
import { queryRow, queryRows } from '../../database/pool.js';
import { ENTITLEMENT_JOIN, USER_COLUMNS, parseUserRow } from './users.js';

const TOKEN_BYTES = 32;
const IDLE_LIFETIME_SECONDS = 365 * secondsInDay;
const RENEWAL_INTERVAL_SECONDS = secondsInDay;

const FIND_SESSION_QUERY = `
  SELECT ${USER_COLUMNS}, token.id AS "tokenId",
    token.parent_token_id AS "parentTokenId",
    token.expires_at < now() + make_interval(secs => $2) AS "isRenewalDue"
  FROM auth_tokens token JOIN users ON users.id = token.user_id ${ENTITLEMENT_JOIN}
  WHERE token.token_hash = $1 AND token.expires_at > now()`;

function hashToken(token) {
  return hash('sha256', token, 'buffer');
}

export function parseBearerToken(authorizationHeader) {
  return authorizationHeader?.match(/^Bearer (\S+)$/i)?.[1];
}

/**
 * Returns a new token for `userId`, which expires after a year without use. A guest's token never
 * expires, because a guest has no other credential. Revoking `parentTokenId` also revokes it.
 */
export async function issueToken(database, userId, { parentTokenId } = {}) {
  const token = randomBytes(TOKEN_BYTES).toString('base64url');
  await database.query(
    `INSERT INTO auth_tokens (token_hash, user_id, parent_token_id, expires_at)
     VALUES ($1, $2, $3, CASE (SELECT kind FROM users WHERE id = $2)
       WHEN 'guest' THEN 'infinity' ELSE now() + make_interval(secs => $4) END)`,
    [hashToken(token), userId, parentTokenId, IDLE_LIFETIME_SECONDS],
  );
  return token;
}

/** Returns `{token, tokenId, user}` for a valid token, and null for any other value. */
export async function findSession(database, token) {
  if (typeof token !== 'string') return null;
  const row = await queryRow(database, FIND_SESSION_QUERY, [
    hashToken(token),
    IDLE_LIFETIME_SECONDS - RENEWAL_INTERVAL_SECONDS,
  ]);
  if (!row) return null;
  const { tokenId, parentTokenId, isRenewalDue, ...userRow } = row;
  if (isRenewalDue) {
    await renewToken(database, tokenId);
    // On a child's own device the adult's token is idle, and its expiry would revoke the child's.
    if (parentTokenId) await renewToken(database, parentTokenId);
  }
  return { token, tokenId, user: parseUserRow(userRow) };
}

export async function renewToken(database, tokenId) {
  await database.query(
    'UPDATE auth_tokens SET expires_at = now() + make_interval(secs => $2) WHERE id = $1',
    [tokenId, IDLE_LIFETIME_SECONDS],
  );
}

export async function listValidTokenIds(database, tokenIds) {
  const query = 'SELECT id FROM auth_tokens WHERE id = ANY($1) AND expires_at > now()';
  return (await queryRows(database, query, [tokenIds])).map(({ id }) => id);
}

export async function revokeToken(database, tokenId) {
  await database.query('DELETE FROM auth_tokens WHERE id = $1', [tokenId]);
}

export async function revokeUserTokens(database, userId) {
  await database.query('DELETE FROM auth_tokens WHERE user_id = $1', [userId]);
}

export async function deleteExpiredTokens(database) {
  await database.query('DELETE FROM auth_tokens WHERE expires_at <= now()');
}
