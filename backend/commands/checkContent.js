import { program } from 'commander';
import { CONTENT_DIRECTORY } from '../apps/library/index.js';
import { checkLibrary } from '../apps/library/tools/checkLibrary.js';

async function checkContent(courseIds, { content: contentDirectory }) {
  const { courses, problems } = await checkLibrary(contentDirectory, courseIds);
  const lessonCount = courses.flatMap((course) => course.lessons).length;
  for (const problem of problems) console.error(problem);
  console.log(`Lessons imported: ${lessonCount}. Problems: ${problems.length}.`);
  if (problems.length > 0) process.exitCode = 1;
}

await program
  .name('content:check')
  .description('Check courses against the lesson format.')
  .argument('[course-ids...]', 'courses to check (default: all)')
  .option('--content <directory>', 'content directory', CONTENT_DIRECTORY)
  .action(checkContent)
  .parseAsync();
