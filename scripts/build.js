import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { buildServer, buildWeb } from './builds.js';
import { install, root } from './workspace.js';

// `npm install` runs this too, and must not be started again from inside itself.
if (!existsSync(join(root, 'node_modules'))) await install();
await buildServer();
if (process.argv[2] !== 'server') await buildWeb();
