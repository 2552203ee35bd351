import fc from 'fast-check';
import { inject } from 'vitest';

// Every run tries the same cases; `TEST_SEED` explores others.
fc.configureGlobal({ seed: Number(process.env.TEST_SEED ?? 1) });

// Set per project, because one run may hold both engines.
const databaseUrl = inject('databaseUrl');
if (databaseUrl) process.env.TEST_DATABASE_URL = databaseUrl;
else delete process.env.TEST_DATABASE_URL;
