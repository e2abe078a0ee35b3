import { buildServer, buildWeb } from './builds.js';

await buildServer();
await buildWeb();
