import type { Environment } from '../platform/settings';

export async function seed(_env: Environment, _profiles: string | undefined): Promise<void> {}
