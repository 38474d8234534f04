function normalizeText(text) {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]|['’]/g, '')
    .toLowerCase();
}

function containsEveryWord(fields, words) {
  const text = normalizeText(fields.join(' '));
  return words.every((word) => text.includes(word));
}

/**
 * Filters `courses` by `category`, `level` and the words of `query`, ignoring case and accents.
 * Returns `[{ course, matchedLesson }]`; `matchedLesson` is set when one lesson holds every word.
 */
export function searchCourses(courses, { category, level, query = '' }) {
  const words = normalizeText(query).split(/\s+/).filter(Boolean);
  return courses
    .filter(
      (course) => (!category || course.category === category) && (!level || course.level === level),
    )
    .flatMap((course) => {
      if (words.length === 0) return { course };
      const matchedLesson = course.lessons.find(({ title, focus }) =>
        containsEveryWord([title, focus], words),
      );
      if (matchedLesson) return { course, matchedLesson };
      return containsEveryWord([course.title, course.description, course.category], words)
        ? { course }
        : [];
    });
}
