import { useCurrentUser } from '../stores/sessionStore';
import { createRecordStore } from './recordStore';

/** Holds a record for each user whose latest trainer stroke on this device had pressure. */
const store = createRecordStore('pressurePen/', (record) => record.userId);

const hasRecord = (records, userId) => records.some((record) => record.userId === userId);

/** Notes whether `stroke` came from a pressure pen. No platform reports a pen before it draws. */
export async function recordPenUse(userId, { hasPressure }) {
  if (hasPressure === hasRecord(store.getRecords(), userId)) return;
  const record = { userId, createdAt: Date.now() };
  // On a full device the note is lost, and the next stroke tries again.
  await (hasPressure ? store.saveRecord(record) : store.removeRecord(record)).catch(() => {});
}

export function useHasPressurePen() {
  const user = useCurrentUser();
  const hasUsedPen = store.useStore(({ records }) => hasRecord(records, user.id));
  return hasUsedPen && user.pressureEnabled;
}
