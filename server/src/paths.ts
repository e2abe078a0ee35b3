import { fileURLToPath } from 'node:url';

// This file and the bundles built from it both sit one folder below `server/`.
const inServer = (path: string): string => fileURLToPath(new URL(`../${path}`, import.meta.url));

export const migrationsFolder = inServer('migrations');
export const webBuildFolder = inServer('../app/dist');
export const operatingManual = inServer('../docs/operating.md');

/** The bundle of `<name>.worker.ts`, to run in a worker thread or a child process. */
export const workerFile = (name: string): string => inServer(`dist/${name}.worker.js`);
