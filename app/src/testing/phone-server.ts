import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { request } from 'node:http';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import axios, { AxiosError } from 'axios';

/**
 * Starts the real server in a process of its own and stands in for the phone's network, which Jest
 * lacks. `names` lead to that server too, and no other address leads anywhere.
 */
export async function startPhoneServer(names: string[]) {
  const child = spawn(process.execPath, ['--import', 'tsx', 'e2e/support/phone-server.ts'], {
    cwd: join(__dirname, '../../..'),
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  const [line] = await once(createInterface({ input: child.stdout }), 'line');
  const server = JSON.parse(line);
  const requests = [];

  axios.defaults.adapter = async (config) => {
    const { baseURL, method, data, headers } = config;
    requests.push({ baseURL, url: config.url, authorization: headers.get('authorization') });
    if (![server.url, ...names].includes(baseURL)) throw new AxiosError('Network Error');
    if (data === undefined) headers.setContentType(null);
    const address = axios.getUri({ ...config, baseURL: server.url });
    const [answer] = await once(
      request(address, { method, headers: headers.toJSON() }).end(data),
      'response',
    );
    const response = { status: answer.statusCode, headers: answer.headers, data: await text(answer), config };
    if (response.status < 300) return response;
    throw new AxiosError('Refused', undefined, config, undefined, response);
  };

  return { ...server, requests, stop: () => Promise.all([once(child, 'exit'), child.stdin.end()]) };
}
