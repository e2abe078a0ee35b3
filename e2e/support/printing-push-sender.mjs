/** An operator's `PUSH_SENDER` that prints each call. */
import { stdout } from 'node:process';

export default {
  register: (token) => void stdout.write(`push: registered ${token}\n`),
  send: (_userId, _title, body, { devices }) => void stdout.write(`push: ${body} to ${devices[0].token}\n`),
};
