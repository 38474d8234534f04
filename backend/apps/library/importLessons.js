import { availableParallelism } from 'node:os';
import { Piscina } from 'piscina';

const WORKER_URL = new URL('./importWorker.js', import.meta.url);

/** A thread takes as long to start and warm up as several lessons take to import. */
const MIN_LESSONS_PER_THREAD = 20;

/** Imports `lessonFiles` in worker threads. Resolves to `{lesson}` or `{problems}` for each. */
export async function importLessons(lessonFiles) {
  if (lessonFiles.length === 0) return [];
  const threadCount = Math.min(
    availableParallelism(),
    Math.ceil(lessonFiles.length / MIN_LESSONS_PER_THREAD),
  );
  const workerPool = new Piscina({
    filename: WORKER_URL.href,
    minThreads: threadCount,
    maxThreads: threadCount,
  });
  try {
    return await Promise.all(lessonFiles.map((lessonFile) => workerPool.run(lessonFile)));
  } finally {
    await workerPool.destroy();
  }
}
