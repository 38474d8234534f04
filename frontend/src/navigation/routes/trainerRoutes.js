import { SkillsScreen } from '../../screens/train/SkillsScreen';
import { TrainerScreen } from '../../screens/train/TrainerScreen';
import { WarmUpScreen } from '../../screens/train/WarmUpScreen';
import { CANVAS_OPTIONS } from './canvasOptions';

const roles = ['learner'];

export const trainerRoutes = [
  {
    name: 'Trainer',
    component: TrainerScreen,
    roles,
    path: 'trainer/:trainerId',
    options: CANVAS_OPTIONS,
  },
  {
    name: 'WarmUp',
    component: WarmUpScreen,
    roles,
    path: 'warm-up/:minutes',
    options: CANVAS_OPTIONS,
  },
  { name: 'Skills', component: SkillsScreen, roles, path: 'skills' },
];
