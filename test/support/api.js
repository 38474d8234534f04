/**
 * Sends a request and returns `{status, headers, body}`. A FormData or string `body` is sent as it
 * is, and any other as JSON. The response body is parsed JSON, a Buffer, or null when empty.
 */
export async function sendRequest(url, { method, token, body, headers }) {
  const isForm = body instanceof FormData;
  const response = await fetch(url, {
    method: method.toUpperCase(),
    headers: {
      ...(token && { Authorization: `Bearer ${token}` }),
      ...(body !== undefined && !isForm && { 'Content-Type': 'application/json' }),
      ...headers,
    },
    body: isForm || typeof body === 'string' ? body : JSON.stringify(body),
  });
  return { status: response.status, headers: response.headers, body: await readBody(response) };
}

async function readBody(response) {
  const bytes = Buffer.from(await response.arrayBuffer());
  if (bytes.length === 0) return null;
  return response.headers.get('Content-Type')?.includes('json') ? JSON.parse(bytes) : bytes;
}

/** Returns `[status, error code]`, to compare an error response in one assertion. */
export function getOutcome({ status, body }) {
  return [status, body?.error?.code];
}
