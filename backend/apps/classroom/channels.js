/** The Socket.IO room of a class's connected pupils. */
export const getPupilChannel = (classId) => `class:${classId}:pupils`;

/** The Socket.IO room of the teacher's devices that show the class. */
export const getBoardChannel = (classId) => `class:${classId}:board`;

/** Tells the teacher's devices to fetch the class again. */
export function emitClassChanged(io, classId) {
  io.to(getBoardChannel(classId)).emit('class:changed');
}

export function emitTile(io, classId, tile) {
  io.to(getBoardChannel(classId)).emit('board:tile', tile);
}
