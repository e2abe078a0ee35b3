import { z } from 'zod';
import { portSetting, readSettings, urlSetting, type Environment } from './settings';

const configSchema = z.object({
  NODE_ENV: z.string().optional(),
  HOST: z.string().default('127.0.0.1'),
  PORT: portSetting.default(3000),
  DATA_DIR: z.string().default('./data'),
  DATABASE_URL: urlSetting('postgres', 'postgresql').optional(),
  REDIS_URL: urlSetting('redis', 'rediss').optional(),
  APP_SECRET: z.string().optional(),
  SMTP_URL: urlSetting('smtp', 'smtps').optional(),
  MAIL_FROM: z.string().default('Social Language Exchange <no-reply@localhost>'),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

/** The settings that every feature shares. A feature reads its own with `readSettings`. */
export type Config = z.infer<typeof configSchema>;

export function readConfig(env: Environment): Config {
  return readSettings(configSchema, env);
}
