import { WelcomeScreen } from '../../screens/account/WelcomeScreen';
import { ArtworkScreen } from '../../screens/gallery/ArtworkScreen';

export const accountRoutes = [
  { name: 'Main', component: WelcomeScreen, roles: ['visitor'] },
  { name: 'Artwork', component: ArtworkScreen, roles: ['learner', 'child'], path: 'artwork/:id' },
];
