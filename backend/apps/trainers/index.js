import { mergeGuestTrainerResults } from './queries.js';
import { createRoutes } from './routes.js';

export const trainersDomain = { createRoutes, mergeGuest: mergeGuestTrainerResults };
