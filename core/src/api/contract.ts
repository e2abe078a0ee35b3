import type { z } from 'zod';
import type { Problem } from './errors';

/**
 * Who may call, from widest to narrowest:
 * `signedIn` includes suspended accounts, `active` includes those still onboarding,
 * `member` is active with a profile.
 */
export type Access = 'public' | 'signedIn' | 'active' | 'member' | 'moderator';

export interface Route {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  summary: string;
  access: Access;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** The body is a file's bytes, sent as `application/octet-stream`. */
  upload?: { maxBytes: number };
  /** Without one, the route answers 204 or sends a file or redirect itself. */
  response?: z.ZodType;
}

/** An event that the app sends over the socket. Only members hold sockets. */
export interface ClientEvent {
  name: string;
  payload: z.ZodType;
  ack?: z.ZodType;
  /** Fields that go beside `error` when the event is refused. */
  refusal?: (problem: Problem) => object;
}

export type InputOf<Schema> = Schema extends z.ZodType ? z.input<Schema> : undefined;
export type OutputOf<Schema> = Schema extends z.ZodType ? z.output<Schema> : undefined;
export type ResponseOf<R extends Route> = R extends { response: z.ZodType } ? z.output<R['response']> : void;
export type AckOf<E extends ClientEvent> = E extends { ack: z.ZodType } ? z.output<E['ack']> : void;
