export const FAMILY_PIN = '2468';

/** Adds a child to the adult's family through the API, and returns the response. */
export function postChild(server, { token }, fields) {
  const body = { displayName: 'Robin', avatar: 'fox', hasConsent: true, ...fields };
  return server.request('post', '/children', { token, body });
}

/** Creates an adult with FAMILY_PIN and a child for each of `childNames`. Each is a session. */
export async function createFamily(server, childNames = ['Robin']) {
  const adult = await server.createAdult({ displayName: 'Parent' });
  await server.request('put', '/family/pin', { token: adult.token, body: { pin: FAMILY_PIN } });
  const children = [];
  for (const displayName of childNames) {
    const { body: user } = await postChild(server, adult, { displayName });
    children.push((await server.request('post', `/children/${user.id}/sessions`, adult)).body);
  }
  return { adult, children, child: children[0] };
}
