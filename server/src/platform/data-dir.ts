import { accessSync, constants, mkdirSync } from 'node:fs';
import { StartupError } from './settings';

/** Makes the data folder if it is missing, readable by this user alone. */
export function ensureDataDir(dataDir: string): void {
  try {
    mkdirSync(dataDir, { recursive: true, mode: 0o700 });
    accessSync(dataDir, constants.W_OK);
  } catch (error) {
    throw new StartupError(
      `DATA_DIR: Name a folder that the server can write to (${(error as Error).message})`,
    );
  }
}
