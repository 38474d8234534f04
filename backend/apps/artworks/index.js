import { mergeGuestArtworks } from './queries.js';
import { createRoutes } from './routes.js';

export const artworksDomain = { createRoutes, mergeGuest: mergeGuestArtworks };
