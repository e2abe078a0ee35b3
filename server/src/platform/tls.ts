import { readFileSync } from 'node:fs';
import { createSecureContext } from 'node:tls';
import type { Config } from './config';
import { StartupError } from './settings';

/** The server's own certificate and key, checked against each other, or null to serve plain HTTP. */
export function readTlsFiles({ TLS_CERT_FILE, TLS_KEY_FILE }: Config): { cert: Buffer; key: Buffer } | null {
  if (!TLS_CERT_FILE || !TLS_KEY_FILE) return null;
  try {
    const files = { cert: readFileSync(TLS_CERT_FILE), key: readFileSync(TLS_KEY_FILE) };
    createSecureContext(files);
    return files;
  } catch (error) {
    throw new StartupError(
      `TLS_CERT_FILE, TLS_KEY_FILE: Name a PEM certificate and its key (${(error as Error).message})`,
    );
  }
}
