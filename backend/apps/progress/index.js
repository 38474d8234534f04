import { mergeGuestProgress } from './queries.js';
import { createRoutes } from './routes.js';

export const progressDomain = { createRoutes, mergeGuest: mergeGuestProgress };
