import { LessonScreen } from '../../screens/lesson/LessonScreen';
import { ResultsScreen } from '../../screens/lesson/ResultsScreen';
import { CANVAS_OPTIONS } from './canvasOptions';

export const lessonRoutes = [
  {
    name: 'Lesson',
    component: LessonScreen,
    roles: ['learner'],
    path: 'lesson/:lessonId',
    options: CANVAS_OPTIONS,
  },
  { name: 'Results', component: ResultsScreen, roles: ['learner'], path: 'results/:lessonId' },
];
