import { addCommands } from './commands.js';
import { mergeGuestEntitlements } from './queries.js';
import { createRoutes } from './routes.js';

export const billingDomain = { createRoutes, addCommands, mergeGuest: mergeGuestEntitlements };
