import * as z from 'zod';

// zod would compile schemas with eval, which the web page's security policy and Hermes forbid.
z.config({ jitless: true });
