import { ConfirmEmailScreen } from '../../screens/account/ConfirmEmailScreen';
import { ClassIntroScreen, FamilyIntroScreen } from '../../screens/account/IntroScreens';
import { RegisterScreen } from '../../screens/account/RegisterScreen';
import { SignInScreen } from '../../screens/account/SignInScreen';
import { SkillQuestionScreen } from '../../screens/account/SkillQuestionScreen';
import { SyncScreen } from '../../screens/account/SyncScreen';
import { WelcomeScreen } from '../../screens/account/WelcomeScreen';
import { DownloadsScreen } from '../../screens/courses/DownloadsScreen';
import { ArtworkScreen } from '../../screens/gallery/ArtworkScreen';
import { PaywallScreen } from '../../screens/premium/PaywallScreen';

// A guest is a learner who can still register or sign in.
const SIGN_IN_ROLES = ['visitor', 'learner'];

export const accountRoutes = [
  { name: 'Main', component: WelcomeScreen, roles: ['visitor'] },
  { name: 'SkillQuestion', component: SkillQuestionScreen, roles: ['visitor'], path: 'start' },
  { name: 'FamilyIntro', component: FamilyIntroScreen, roles: SIGN_IN_ROLES, path: 'start/family' },
  { name: 'ClassIntro', component: ClassIntroScreen, roles: SIGN_IN_ROLES, path: 'start/class' },
  { name: 'SignIn', component: SignInScreen, roles: SIGN_IN_ROLES, path: 'sign-in' },
  { name: 'Register', component: RegisterScreen, roles: SIGN_IN_ROLES, path: 'register' },
  { name: 'ConfirmEmail', component: ConfirmEmailScreen, roles: ['learner'], path: 'confirm' },
  { name: 'Paywall', component: PaywallScreen, roles: ['learner'], path: 'premium' },
  { name: 'Downloads', component: DownloadsScreen, roles: ['learner'], path: 'downloads' },
  { name: 'Sync', component: SyncScreen, roles: ['learner'], path: 'sync' },
  { name: 'Artwork', component: ArtworkScreen, roles: ['learner', 'child'], path: 'artwork/:id' },
];
