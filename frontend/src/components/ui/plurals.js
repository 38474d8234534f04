export const pluralizeNoun = (count, singular, plural = `${singular}s`) =>
  count === 1 ? singular : plural;

export const formatCount = (count, singular, plural) =>
  `${count} ${pluralizeNoun(count, singular, plural)}`;
