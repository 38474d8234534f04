import { replaceEqualDeep } from '@tanstack/react-query';
import { create } from 'zustand';
import { deleteValue, readValues, writeValue } from '../platform/keyValueStore';
import { watchExternalWrites } from '../platform/storageEvents';

const recordStores = [];

/**
 * Creates a list of `{ userId, createdAt, ... }` records, stored in AsyncStorage and mirrored in
 * memory, oldest first. Each record has its own key, `keyPrefix + getId(record)`, so two browser
 * tabs never overwrite each other's records.
 */
export function createRecordStore(keyPrefix, getId) {
  const useStore = create(() => ({ records: [] }));
  const getRecords = () => useStore.getState().records;
  const omitRecord = (record) => getRecords().filter((other) => getId(other) !== getId(record));

  function setRecords(records) {
    records.sort((first, second) => first.createdAt - second.createdAt);
    useStore.setState({ records: replaceEqualDeep(getRecords(), records) });
  }

  async function saveRecord(record) {
    await writeValue(keyPrefix + getId(record), record);
    setRecords([...omitRecord(record), record]);
  }

  async function removeRecord(record) {
    await deleteValue(keyPrefix + getId(record));
    setRecords(omitRecord(record));
  }

  async function restoreRecords() {
    setRecords(await readValues(keyPrefix));
  }

  watchExternalWrites([keyPrefix], restoreRecords);
  const recordStore = { useStore, getRecords, saveRecord, removeRecord, restoreRecords };
  recordStores.push(recordStore);
  return recordStore;
}

export function restoreRecordStores() {
  return Promise.all(recordStores.map((store) => store.restoreRecords()));
}

export async function removeUserRecords(userId) {
  for (const store of recordStores) {
    const records = store.getRecords().filter((record) => record.userId === userId);
    await Promise.all(records.map(store.removeRecord));
  }
}
