import { accountRoutes, type AccountServerEvents } from '../accounts';
import { catalogRoutes } from '../catalog';
import { chatEvents, chatRoutes, type ChatServerEvents } from '../chat';
import { discoverRoutes } from '../discover';
import { expressionRoutes } from '../expressions';
import { oauthRoutes } from '../oauth';
import { peopleEvents, peopleRoutes, type PeopleServerEvents } from '../people';
import { practiceRoutes } from '../practice';
import { assistRoutes } from '../assist';
import { deckRoutes } from '../decks';
import { notificationRoutes } from '../notifications';
import { roomRoutes, roomEvents, type RoomServerEvents } from '../rooms';
import { safetyRoutes, type SafetyServerEvents } from '../safety';
import { transferRoutes } from '../transfer';
import { writingRoutes } from '../writing';

export * from './contract';
export * from './errors';
export * from './fields';
export * from './validation';

/** Every REST route, by feature. The server, the app and the OpenAPI document all read these. */
export const routes = {
  accounts: accountRoutes,
  catalog: catalogRoutes,
  chat: chatRoutes,
  discover: discoverRoutes,
  expressions: expressionRoutes,
  oauth: oauthRoutes,
  people: peopleRoutes,
  practice: practiceRoutes,
  writing: writingRoutes,
  transfer: transferRoutes,
  safety: safetyRoutes,
  rooms: roomRoutes,
  notifications: notificationRoutes,
  decks: deckRoutes,
  assist: assistRoutes,
};

/** Every event that the app sends, by feature. */
export const events = { chat: chatEvents, people: peopleEvents, rooms: roomEvents };

/** The payload of every event that the server sends, by its name. */
export type ServerEvents = AccountServerEvents &
  ChatServerEvents &
  PeopleServerEvents &
  RoomServerEvents &
  SafetyServerEvents;
