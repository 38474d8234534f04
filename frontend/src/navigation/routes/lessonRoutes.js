import { LessonScreen } from '../../screens/lesson/LessonScreen';
import { ResultsScreen } from '../../screens/lesson/ResultsScreen';

export const lessonRoutes = [
  {
    name: 'Lesson',
    component: LessonScreen,
    roles: ['learner'],
    path: 'lesson/:lessonId',
    // A stroke that starts at the screen's edge must not swipe back.
    options: { gestureEnabled: false },
  },
  { name: 'Results', component: ResultsScreen, roles: ['learner'], path: 'results/:lessonId' },
];
