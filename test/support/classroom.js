import { getUtcDate } from '../../backend/utcDate.js';

/** Builds the `lesson` of a valid board:report. */
export function buildLessonReport(fields) {
  return {
    lessonId: 'free-1',
    stepIndex: 0,
    stepCount: 3,
    isFinished: false,
    stars: 0,
    missCount: 0,
    faults: {},
    shapes: [{ path: 'M100 500L900 500', stroke: '#2b2d42', width: 10 }],
    ...fields,
  };
}

/** Creates a class through the API, for a new teacher by default, and returns it with its helpers. */
export async function createTestClass(
  server,
  { teacher, name = 'Class 3B', pupilNames = ['Ada', 'Ben', 'Cleo'] } = {},
) {
  teacher ??= await server.createAdult();
  const { token } = teacher;
  const { body: schoolClass } = await server.request('post', '/classes', {
    token,
    body: { name, pupilNames, hasConsent: true },
  });
  const { id, code } = schoolClass;

  /** Sends a request as the teacher. `path` is relative to the class's URL. */
  const request = (method, path, body) =>
    server.request(method, `/classes/${id}${path}`, { token, body });

  const requestSignIn = ({ id: pupilId, picturePassword }) =>
    server.request('post', '/auth/pupil', { body: { code, pupilId, picturePassword } });

  const signInPupil = async (pupil) => (await requestSignIn(pupil)).body;

  return {
    ...schoolClass,
    teacher,
    request,
    requestSignIn,
    signInPupil,
    assignWork: (kind, targetId, dueDate = getUtcDate()) =>
      request('post', '/assignments', { kind, targetId, dueDate }),

    /** Resolves to the socket of `pupil`, signed in and on their home screen. */
    async connectPupil(pupil) {
      const socket = await server.connectSocket((await signInPupil(pupil)).token);
      await socket.emitWithAck('class:join');
      await socket.emitWithAck('board:report', { activity: 'home' });
      return socket;
    },

    /** Resolves to `{socket, tiles}`. `boardServer` may be another server on the same database. */
    async watchBoard(boardServer = server) {
      const socket = await boardServer.connectSocket(token);
      return { socket, ...(await socket.emitWithAck('board:watch', { classId: id })) };
    },
  };
}
