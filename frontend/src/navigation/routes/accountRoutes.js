import { WelcomeScreen } from '../../screens/account/WelcomeScreen';

export const accountRoutes = [{ name: 'Main', component: WelcomeScreen, roles: ['visitor'] }];
