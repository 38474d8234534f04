import { CourseMapScreen } from '../../screens/courses/CourseMapScreen';
import { LearnerTabs } from '../LearnerTabs';

export const courseRoutes = [
  { name: 'Main', component: LearnerTabs, roles: ['learner'] },
  { name: 'CourseMap', component: CourseMapScreen, roles: ['learner'], path: 'course/:courseId' },
];
