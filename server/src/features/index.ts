import type { Context } from '../platform/context';
import { startAccounts } from './accounts';
import { startChat } from './chat';
import { startDiscover } from './discover';
import { startExpressions } from './expressions';
import { startOAuth } from './oauth';
import { startOperations } from './operations';
import { startPeople } from './people';
import { startPractice } from './practice';
import { startAssist } from './assist';
import { startDecks } from './decks';
import { startNotifications } from './notifications';
import { startRooms } from './rooms';
import { startSafety } from './safety';
import { startTransfer } from './transfer';
import { startWriting } from './writing';

const features: ((context: Context) => Promise<void> | void)[] = [
  startOperations,
  startAccounts,
  startOAuth,
  startPeople,
  startDiscover,
  startPractice,
  // Features stop in reverse order, so the last messages stored are still pushed.
  startNotifications,
  startChat,
  startExpressions,
  startAssist,
  startDecks,
  startRooms,
  startSafety,
  startTransfer,
  startWriting,
];

export async function startFeatures(context: Context): Promise<void> {
  for (const start of features) await start(context);
}
