import { readFileSync } from 'node:fs';
import type { Policies, PolicySection } from '@sle/core';
import { z } from 'zod';
import { readSettings, type Environment } from '../../platform/settings';

const MAX_BYTES = 100_000;

/** A line that starts with `#` opens a section and is its title. Everything else stays as written. */
function sectionsOf(text: string): PolicySection[] {
  return text
    .replace(/\r\n?/g, '\n')
    .split(/^(?=#+ )/m)
    .map((part) => {
      const [heading = '', title] = /^#+ (.*)/.exec(part) ?? [];
      return { title: title?.trim() || null, text: part.slice(heading.length).trim() };
    })
    .filter(({ title, text }) => title || text);
}

const policyFile = z.string().transform((path, { issues }) => {
  try {
    const bytes = readFileSync(path);
    if (bytes.length > MAX_BYTES) throw new Error('it is too large');
    const sections = sectionsOf(new TextDecoder('utf-8', { fatal: true }).decode(bytes));
    if (sections.length === 0) throw new Error('it is empty');
    return sections;
  } catch (error) {
    const message = `Name a UTF-8 text file of at most 100 KB (${(error as Error).message})`;
    issues.push({ code: 'custom', input: path, message });
    return z.NEVER;
  }
});

const settingsSchema = z.object({ PRIVACY_FILE: policyFile.optional(), RULES_FILE: policyFile.optional() });

export function readPolicies(env: Environment): Policies {
  const { PRIVACY_FILE = null, RULES_FILE = null } = readSettings(settingsSchema, env);
  return { privacy: PRIVACY_FILE, rules: RULES_FILE };
}
