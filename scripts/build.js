import { buildServer, buildWeb } from './builds.js';

await buildServer();
if (process.argv[2] !== 'server') await buildWeb();
