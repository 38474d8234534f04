import { createRoutes } from './routes.js';

export const familyDomain = { createRoutes };
