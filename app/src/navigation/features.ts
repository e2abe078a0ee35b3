import { discoverFeature } from '../screens/discover';
import { correctionsFeature } from '../screens/corrections';
import { chatFeature } from '../screens/chat';
import { practiceFeature } from '../screens/practice';
import { expressionsFeature } from '../screens/expressions';
import { accountFeature } from '../screens/account';
import { assistFeature } from '../screens/assist';
import { decksFeature } from '../screens/decks';
import { notificationsFeature } from '../screens/notifications';
import { roomsFeature } from '../screens/rooms';
import { safetyFeature } from '../screens/safety';
import { transferFeature } from '../screens/transfer';
import { writingFeature } from '../screens/writing';
import type { Feature } from './feature';
import type { Screens } from './routes';

export const features: Feature[] = [
  discoverFeature,
  chatFeature,
  correctionsFeature,
  practiceFeature,
  expressionsFeature,
  accountFeature,
  assistFeature,
  decksFeature,
  notificationsFeature,
  roomsFeature,
  safetyFeature,
  transferFeature,
  writingFeature,
];

type ScreenEntry = NonNullable<NonNullable<Feature['screens']>[keyof Screens]>;

export const screens = features.flatMap(
  (feature) => Object.entries(feature.screens ?? {}) as [keyof Screens, ScreenEntry][],
);
