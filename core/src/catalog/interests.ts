import { z } from 'zod';

// prettier-ignore
export const interests = [
  'travel', 'music', 'movies', 'food', 'books', 'gaming', 'sports', 'art', 'photography', 'technology',
  'nature', 'history', 'cooking', 'fitness', 'anime', 'science', 'fashion', 'animals', 'football', 'dance',
  'writing', 'languages', 'hiking', 'television', 'business', 'psychology', 'philosophy', 'design', 'coding', 'theatre',
  'cycling', 'yoga', 'gardening', 'crafts', 'cars', 'podcasts', 'comics', 'astronomy', 'volunteering', 'chess',
] as const;

export const interestField = z.enum(interests);
export type Interest = (typeof interests)[number];
