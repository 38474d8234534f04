import { getUtcDate } from '../../utcDate.js';
import { queueCourse } from './queueCourse.js';
import { syncLibrary } from './syncLibrary.js';

async function runImportContent({ pool, settings }) {
  const { importedCount, removedCount, problems } = await syncLibrary(
    pool,
    settings.contentDirectory,
  );
  console.log(`Lessons imported: ${importedCount}. Lessons removed: ${removedCount}.`);
  if (problems.length > 0) {
    throw new Error(
      ['Some courses failed, and keep their stored version:', ...problems].join('\n'),
    );
  }
}

async function runQueueCourse({ pool }, courseId) {
  const date = await queueCourse(pool, courseId, getUtcDate());
  console.log(`Course "${courseId}" will be published on ${date}.`);
}

export function addCommands(program, withContext) {
  program
    .command('import-content')
    .description('import new and changed lessons from CONTENT_DIRECTORY')
    .action(withContext(runImportContent));
  program
    .command('queue-course')
    .description('publish an imported course on the Monday of the next free week')
    .argument('<course-id>', 'name of the course directory')
    .action(withContext(runQueueCourse));
}
