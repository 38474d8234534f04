import { z } from 'zod';

// Zod compiles each object schema with eval, which the web app's security policy forbids.
// This module must load before any schema is defined.
z.config({ jitless: true });
