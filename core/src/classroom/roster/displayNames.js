const getNameKey = (name) => name.normalize('NFC').toLowerCase();

/** Returns the first of `names` that repeats an earlier one, ignoring case, or undefined. */
export function findDuplicateName(names) {
  const seenKeys = new Set();
  for (const name of names) {
    if (seenKeys.has(getNameKey(name))) return name;
    seenKeys.add(getNameKey(name));
  }
  return undefined;
}

/** Appends " (2)", " (3)" and so on to each of `names` that repeats another or one of `takenNames`. */
export function numberDuplicateNames(names, takenNames) {
  const takenKeys = new Set(takenNames.map(getNameKey));
  return names.map((name) => {
    let uniqueName = name;
    for (let count = 2; takenKeys.has(getNameKey(uniqueName)); count++)
      uniqueName = `${name} (${count})`;
    takenKeys.add(getNameKey(uniqueName));
    return uniqueName;
  });
}
