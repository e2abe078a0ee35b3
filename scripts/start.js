import { buildServer, buildWeb } from './builds.js';
import { install } from './workspace.js';

await install();
await buildServer();
// Only serving needs the web app.
if (!['seed', 'move-to-postgres'].includes(process.argv[2] ?? '')) await buildWeb();
// In this process, so that signals reach the server.
await import(new URL('../server/dist/main.js', import.meta.url).href);
