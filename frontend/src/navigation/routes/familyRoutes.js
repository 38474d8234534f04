import { ChildLessonScreen } from '../../screens/child/ChildLessonScreen';
import { GameScreen } from '../../screens/child/GameScreen';
import { AddChildScreen } from '../../screens/family/AddChildScreen';
import { ChildPicturesScreen } from '../../screens/family/ChildPictures';
import { ChildScreen } from '../../screens/family/ChildScreen';
import { FamilyScreen } from '../../screens/family/FamilyScreen';
import { ProfilesScreen } from '../../screens/family/ProfilesScreen';
import { ChildTabs } from '../ChildTabs';
import { CANVAS_OPTIONS } from './canvasOptions';

export const familyRoutes = [
  { name: 'Family', component: FamilyScreen, roles: ['learner'], path: 'family' },
  { name: 'AddChild', component: AddChildScreen, roles: ['learner'], path: 'family/add' },
  { name: 'Child', component: ChildScreen, roles: ['learner'], path: 'child/:childId' },
  {
    name: 'ChildPictures',
    component: ChildPicturesScreen,
    roles: ['learner'],
    path: 'child/:childId/pictures',
  },
  { name: 'Profiles', component: ProfilesScreen, roles: ['learner', 'child'], path: 'profiles' },
  { name: 'Main', component: ChildTabs, roles: ['child'] },
  {
    name: 'Lesson',
    component: ChildLessonScreen,
    roles: ['child'],
    path: 'lesson/:lessonId',
    options: CANVAS_OPTIONS,
  },
  {
    name: 'Trainer',
    component: GameScreen,
    roles: ['child'],
    path: 'trainer/:trainerId',
    options: CANVAS_OPTIONS,
  },
];
