import { networkInterfaces } from 'node:os';
import { install, runTool } from './workspace.js';

function localServerUrl() {
  const address = Object.values(networkInterfaces())
    .flat()
    .find((candidate) => candidate?.family === 'IPv4' && !candidate.internal)?.address;
  if (address) return `http://${address}:${process.env.PORT || 3000}`;
  console.error(
    'This computer is on no network. Join the one your phone is on, or set EXPO_PUBLIC_SERVER_URL.',
  );
  process.exit(1);
}

const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL || localServerUrl();
await install();
console.log(`
The app will use the server at ${serverUrl} (EXPO_PUBLIC_SERVER_URL changes that).
In another terminal, start the server so that your network can reach it:

  HOST=0.0.0.0 npm start
`);
const options = process.argv.slice(2);
const client = options.includes('--dev-client') ? [] : ['--go'];
runTool('expo/bin/cli', ['start', ...client, ...options], {
  cwd: 'app',
  env: { EXPO_NO_TELEMETRY: '1', EXPO_PUBLIC_SERVER_URL: serverUrl },
});
