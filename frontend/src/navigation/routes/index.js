import { accountRoutes } from './accountRoutes';
import { classroomRoutes } from './classroomRoutes';
import { courseRoutes } from './courseRoutes';
import { familyRoutes } from './familyRoutes';
import { lessonRoutes } from './lessonRoutes';
import { roomRoutes } from './roomRoutes';
import { trainerRoutes } from './trainerRoutes';

/**
 * A route is `{ name, component, roles, path?, options?, opensAfterSignIn? }`.
 * - `roles` lists the stacks that hold it: 'visitor' (signed out), 'classDevice' (between two
 *   pupils), 'learner' and 'child'. Each stack starts at its route named 'Main'.
 * - `path` is the link below /app/. Routes that share a name share a path.
 * - `opensAfterSignIn` holds a visitor's link to the route until they have signed in.
 */
export const routes = [
  ...accountRoutes,
  ...courseRoutes,
  ...lessonRoutes,
  ...trainerRoutes,
  ...roomRoutes,
  ...familyRoutes,
  ...classroomRoutes,
];
