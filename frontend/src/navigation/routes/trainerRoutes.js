import { SkillsScreen } from '../../screens/train/SkillsScreen';
import { TrainerScreen } from '../../screens/train/TrainerScreen';
import { WarmUpScreen } from '../../screens/train/WarmUpScreen';

const roles = ['learner'];
// A stroke that starts at the screen's edge must not swipe back.
const options = { gestureEnabled: false };

export const trainerRoutes = [
  { name: 'Trainer', component: TrainerScreen, roles, path: 'trainer/:trainerId', options },
  { name: 'WarmUp', component: WarmUpScreen, roles, path: 'warm-up/:minutes', options },
  { name: 'Skills', component: SkillsScreen, roles, path: 'skills' },
];
