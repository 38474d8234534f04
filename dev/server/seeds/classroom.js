import { formatJoinCode } from '@sureline/core/rooms';
import { addLocalDays } from '@sureline/core/streak';
import { saveAssignment } from '../../../backend/apps/classroom/assignments.js';
import {
  createClass,
  getClassDetails,
  listClassOverviews,
} from '../../../backend/apps/classroom/classes.js';
import { findUser } from '../../../backend/apps/accounts/users.js';
import { getCatalogue } from '../../../backend/apps/courses/catalogue.js';
import { getUtcDate } from '../../../backend/utcDate.js';
import { TEST_PASSWORD, seedAccount } from './accounts.js';

const TEACHER = { email: 'teacher@sureline.test', displayName: 'Teacher Tester', isPremium: true };
const PUPIL_NAMES = Array.from({ length: 28 }, (_value, index) => `Pupil ${index + 1}`);

async function createSampleClass(pool, teacher) {
  const classId = await createClass(pool, teacher.id, {
    name: 'Class 3B',
    pupilNames: PUPIL_NAMES,
  });
  const kidsCourse = (await getCatalogue(pool)).courses.find(({ audience }) => audience === 'kids');
  const dueDate = addLocalDays(getUtcDate(), 7);
  const targets = [
    { kind: 'trainer', targetId: 'circles' },
    ...(kidsCourse ? [{ kind: 'lesson', targetId: kidsCourse.lessons[0].id }] : []),
  ];
  for (const target of targets)
    await saveAssignment(pool, { teacher, classId, assignment: { ...target, dueDate } });
  return classId;
}

export async function seedClassroom({ pool }) {
  const teacher = await findUser(pool, await seedAccount(pool, TEACHER));
  const [existingClass] = await listClassOverviews(pool, teacher.id);
  const { code, pupils } = await getClassDetails(
    pool,
    existingClass?.id ?? (await createSampleClass(pool, teacher)),
  );
  return [
    `${TEACHER.email} / ${TEST_PASSWORD}`,
    ...pupils
      .slice(0, 2)
      .map(
        ({ displayName, picturePassword }) =>
          `Class code ${formatJoinCode(code)} / ${displayName} / ${picturePassword.join(', ')}`,
      ),
  ];
}
