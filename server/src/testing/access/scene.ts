import { eq } from 'drizzle-orm';
import { users } from '../../features/accounts/tables';
import { chatAs } from '../chat';
import { gradeCard, saveExpression } from '../expressions';
import { createRoom, enterRoom } from '../rooms';
import { accepted, plainPhoto } from '../use-everything';

export const MODERATOR = 'staff@example.com';

/** Words found only in the owner's content, by who may see them. */
export const marks = {
  /** In their chat, expression, writing, report, feedback and address: for no outsider. */
  private: 'xprivatex',
  /** In their bio and their room's topic: only for those within reach. */
  open: 'xopenx',
  /** Their name: also for those who have a chat with them. */
  name: 'xnamex',
};

/** Someone who has exchanged messages with the owner. `theirs` is the owner's message. */
async function partnerOf(server, owner, text: string) {
  const user = await server.signUp({ speaks: ['es'], learning: ['en'] });
  const { id: chatId } = await accepted(user.post('/conversations', { userId: owner.id }));
  const chats = await Promise.all([chatAs(user, chatId), chatAs(owner, chatId)]);
  await accepted(chats[0].send('Hola'));
  const { id: theirs } = await accepted(chats[1].send(text));
  for (const { socket } of chats) socket.close();
  return { ...user, chatId, theirs };
}

async function suspend(user, { owner, moderator }) {
  const report = { targetType: 'user', targetId: user.id, reason: 'spam' };
  const { id } = await accepted(owner.post('/reports', report));
  await accepted(moderator.post(`/moderation/reports/${id}/resolve`, { action: 'suspend_7d' }));
}

/**
 * An owner with one of everything, and the outsiders. `blocked`, `parted` (now in the other age
 * group), `suspended` and `deleted` were the owner's partners; `minor` and `stranger` never met them.
 */
export async function setScene(server) {
  const year = server.clock.now().getUTCFullYear();
  const text = `I has a secret word, which is ${marks.private}`;
  const email = `${marks.private}@example.com`;
  const owner = await server.signUp({ email, displayName: marks.name, bio: marks.open });
  const moderator = await server.signUp({ email: MODERATOR });
  const partner = await partnerOf(server, owner, text);
  const [blocked, parted, suspended, deleted, offender] = await Promise.all(
    Array.from({ length: 5 }, () => partnerOf(server, owner, 'I has a question')),
  );

  const photo = await plainPhoto();
  await accepted(owner.put('/me/photo', photo));
  await accepted(owner.post('/feedback', { text, appVersion: '1.0.0' }));
  const expression = await saveExpression(owner, { text });
  await accepted(gradeCard(owner, expression, 'good', { clientId: 'graded' }));
  const { id: promptId } = await accepted(owner.get('/writing/prompt?lang=es'));
  const writing = { langCode: 'es', promptId, text, visibility: 'partners' };
  const entry = await accepted(owner.post('/writing', writing));
  const complaint = { targetType: 'message', targetId: partner.theirs, reason: 'other', detail: text };
  const report = await accepted(partner.post('/reports', complaint));
  const room = await createRoom(owner, { topic: marks.open });
  const host = await enterRoom(owner, room.id);
  await enterRoom(partner, room.id, 'denied');

  await accepted(owner.post('/blocks', { userId: blocked.id }));
  await server.context.db
    .update(users)
    .set({ adultYear: year + 3 })
    .where(eq(users.id, parted.id));
  for (const user of [suspended, offender]) await suspend(user, { owner, moderator });
  await accepted(deleted.delete('/me'));

  const birthYear = year - 15;
  const people = {
    ...{ owner: host, partner, moderator, blocked, parted, suspended, deleted },
    signedOut: server.anonymous,
    new: await server.signIn(),
    stranger: await server.signUp({ speaks: ['es'], learning: ['en'] }),
    minor: { ...(await server.signUp({ birthYear, speaks: ['es'], learning: ['en'] })), birthYear },
  };
  return { people, owner, partner, offender, photo, expression, writing, entry, report, room };
}
