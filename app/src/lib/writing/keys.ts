const WRITING = 'writing';

export const writingKeys = {
  all: [WRITING],
  prompts: [WRITING, 'prompt'],
  status: [WRITING, 'status'],
  history: [WRITING, 'history'],
  ofPartners: [WRITING, 'partners'],
  entries: [WRITING, 'entry'],
  entry: (id: string) => [WRITING, 'entry', id],
} as const;
