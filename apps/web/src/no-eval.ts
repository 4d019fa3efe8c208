import { z } from 'zod';

// A schema decides whether to use `eval` as it is declared, and the content security policy
// forbids it, so this module must be imported before any schema.
z.config({ jitless: true });
