/** Returns SQL that formats the timestamptz `expression` like Date.prototype.toISOString. */
export function formatIsoTimestamp(expression) {
  return `to_char(${expression} AT TIME ZONE INTERVAL '0', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}
