export const peopleKeys = {
  all: ['people'],
  matches: ['people', 'matches'],
  blocks: ['people', 'blocks'],
  profile: (userId: string) => ['people', 'profile', userId],
} as const;
