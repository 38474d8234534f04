/** Calls `onChange` when another tab writes a key that starts with one of `keyPrefixes`. */
export function watchExternalWrites(keyPrefixes, onChange) {
  window.addEventListener('storage', ({ key }) => {
    // `key` is null when the whole storage was cleared.
    if (key === null || keyPrefixes.some((prefix) => key.startsWith(prefix))) onChange();
  });
}
