import { addCommands } from './commands.js';
import { createRoutes } from './routes.js';

export const coursesDomain = { createRoutes, addCommands };
