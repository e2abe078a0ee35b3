import { z } from 'zod';

export type Environment = Record<string, string | undefined>;

/** A reason not to start that the operator can fix. It is printed without a stack trace. */
export class StartupError extends Error {}

/** Reads the settings that a schema names. An empty value counts as unset. */
export function readSettings<Schema extends z.ZodType>(schema: Schema, env: Environment): z.output<Schema> {
  const given = Object.entries(env).flatMap(([name, value]) => (value?.trim() ? [[name, value.trim()]] : []));
  const result = schema.safeParse(Object.fromEntries(given));
  if (result.success) return result.data;
  throw new StartupError(
    result.error.issues.map((issue) => `${String(issue.path[0])}: ${issue.message}`).join('\n'),
  );
}

export const countSetting = z.coerce.number('Use a whole number from 1').int().min(1);
export const portSetting = z.coerce.number('Use a port number').int('Use a port number').min(0).max(65_535);

export function urlSetting(...protocols: string[]): z.ZodURL {
  const error = `Use an address that starts with ${protocols.map((name) => `${name}://`).join(' or ')}, with any #, / or ? in its password percent-encoded`;
  return z.url({ protocol: new RegExp(`^(${protocols.join('|')})$`), error });
}

/** Comma-separated values; unset gives none. */
export function listSetting<Item>(item: z.ZodType<Item, string>): z.ZodType<Item[], string | undefined> {
  return z
    .string()
    .default('')
    .transform((list) => list.split(',').flatMap((value) => value.trim() || []))
    .pipe(z.array(item));
}

/** Whether the address names this machine, so that what is sent to it crosses no network. */
export function isLoopback(url: string): boolean {
  return ['localhost', '127.0.0.1', '[::1]'].includes(new URL(url).hostname);
}
