const STORAGE_FULL_MESSAGE = 'This device is out of space. Free some up, then try again.';

/** Rethrows a failed write with a message for users. Platforms share no error code for a full disk. */
export function throwStorageError(cause) {
  throw new Error(STORAGE_FULL_MESSAGE, { cause });
}
