import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { program } from 'commander';
import { CONTENT_DIRECTORY } from '../apps/library/index.js';
import { renderCourseSheet, renderStepSheet } from '../apps/library/tools/contactSheets.js';
import { importCourses } from '../apps/library/tools/importCourses.js';

async function writeSheet(outputDirectory, name, png) {
  const filePath = path.join(outputDirectory, `${name}.png`);
  await writeFile(filePath, png);
  console.log(filePath);
}

async function drawContactSheets(courseIds, options) {
  const { courses, problems } = await importCourses(options.content, courseIds);
  await mkdir(options.out, { recursive: true });
  for (const { id, lessons } of courses.filter((course) => course.lessons.length > 0)) {
    await writeSheet(options.out, id, await renderCourseSheet(lessons));
    if (!options.steps) continue;
    for (const lesson of lessons) {
      await writeSheet(options.out, `${id}--${lesson.id}`, await renderStepSheet(lesson));
    }
  }
  for (const problem of problems) console.error(problem);
  if (problems.length > 0) process.exitCode = 1;
}

await program
  .name('content:sheets')
  .description('Draw each lesson finished and as bare guides, one PNG for each course.')
  .argument('[course-ids...]', 'courses to draw (default: all)')
  .option('--content <directory>', 'content directory', CONTENT_DIRECTORY)
  .option('--out <directory>', 'output directory', 'contact-sheets')
  .option('--steps', 'also draw the steps of each lesson')
  .action(drawContactSheets)
  .parseAsync();
