import { emitRequest } from '../api/socket';

const MIN_REPORT_INTERVAL_MS = 200;

/**
 * Returns `requestReport()`, which sends `getReport()` on `socket`. One report is in flight at a
 * time, so they arrive in order. Requests made meanwhile are coalesced into one.
 */
export function createBoardReporter(socket, getReport) {
  let isSending = false;
  let isStale = false;

  return async function requestReport() {
    isStale = true;
    if (isSending) return;
    isSending = true;
    while (isStale && socket.connected) {
      isStale = false;
      try {
        await emitRequest(socket, 'board:report', getReport());
      } catch (error) {
        isStale ||= !error.isRefusal;
      }
      await new Promise((resolve) => setTimeout(resolve, MIN_REPORT_INTERVAL_MS));
    }
    isSending = false;
  };
}
