/**
 * Every member of a group saves a copy of its canvas. Given `artworks`, newest first, returns them
 * with only the newest copy of each canvas, and adds `authorNames`. Racers draw separate pictures.
 */
export function mergeGroupArtworks(artworks) {
  const entriesByKey = new Map();
  for (const artwork of artworks) {
    const { id, sessionId, lessonId, authorName } = artwork;
    const key = sessionId && !lessonId ? sessionId : id;
    if (!entriesByKey.has(key)) entriesByKey.set(key, { ...artwork, authorNames: [] });
    const { authorNames } = entriesByKey.get(key);
    if (!authorNames.includes(authorName)) authorNames.push(authorName);
  }
  return [...entriesByKey.values()];
}
