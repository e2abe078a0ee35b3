import { randomUUID } from 'node:crypto';
import { profileInput } from '../clients';
import { expressionInput } from '../expressions';
import { marks } from './scene';

/** The route's path, with the id of what the owner has. */
export function pathTo(path: string, { owner, partner, offender, expression, entry, report }): string {
  const ids = {
    conversations: partner.chatId,
    messages: partner.theirs,
    expressions: expression.id,
    cards: expression.card.id,
    writing: entry.id,
    reports: report.id,
    suspensions: offender.id,
  };
  return path.replace(/(\w+)\/:\w+/, (_, collection) => `${collection}/${ids[collection] ?? owner.id}`);
}

/** The query, body or payload with which `person` makes each request of the table that takes one. */
export function inputsFor(person, { owner, partner, photo, expression, writing, entry, room }) {
  const clientId = randomUUID();
  const roomId = room.id;
  const file = Buffer.from('agua,water\n');
  const attempt = { provider: 'none', verifier: 'none' };
  const ownMessage = person.theirs ?? partner.theirs;
  const correction = (targetType, targetId) => ({ clientId, targetType, targetId, corrected: 'I have' });
  const report = (targetType, targetId) => ({ targetType, targetId, reason: 'spam' });

  const queries = {
    'GET /auth/oauth/callback': 'state=none',
    'GET /discover': 'limit=100',
    'GET /conversations/:id/search': `q=${marks.private}`,
    'DELETE /expressions/:id': 'clientId=deleted',
    'POST /expressions/import': 'lang=es',
    'GET /expressions/import/progress': `clientId=${clientId}`,
    'GET /writing/prompt': 'lang=es',
  };
  const bodies = {
    'POST /auth/code': { email: `${clientId}@example.com` },
    'POST /auth/verify': { email: owner.email, code: '000000' },
    'POST /auth/revoke': { signOutKey: 'a'.repeat(43) },
    'POST /auth/oauth/start': { ...attempt, returnTo: '/app/' },
    'POST /auth/oauth/finish': { ...attempt, answer: 'code=none' },
    'PUT /me/profile': profileInput({ birthYear: person.birthYear ?? 1995 }),
    'PATCH /me/preferences': { dailyGoal: 3 },
    'PUT /me/photo': photo,
    'PUT /me/push-token': { token: clientId, platform: 'ios' },
    'POST /feedback': { text: 'Thanks', appVersion: '1.0.0' },
    'POST /blocks': { userId: owner.id },
    presence: { state: 'foreground' },

    'POST /conversations': { userId: owner.id },
    'POST /conversations/:id/read': { seq: 1 },
    'PUT /conversations/:id/mute': { muted: true },
    'message:send': { clientId, conversationId: partner.chatId, text: marks.private },
    'message:send (own chat)': { clientId, conversationId: person.chatId ?? partner.chatId, text: 'Hi' },
    'chat:typing': { conversationId: partner.chatId, typing: true },
    'POST /corrections (message)': correction('message', partner.theirs),
    'POST /corrections (own chat)': correction('message', ownMessage),
    'POST /corrections (writing)': correction('writing', entry.id),

    'POST /expressions': expressionInput(),
    'POST /expressions/look-up': { ids: [expression.id] },
    'PATCH /expressions/:id': { meaning: 'another meaning' },
    'POST /expressions/:id/restore': { clientId: 'deleted' },
    'POST /cards/:id/reviews': { clientId, grade: 'good' },
    'POST /cards/:id/undo': { clientId: 'graded' },
    'POST /expressions/import/preview': file,
    'POST /expressions/import': file,

    'POST /decks/answers': { clientId, cardId: 'es-vocabulary-1' },
    'POST /translate': { text: 'Buenos días, amigos', target: 'en' },
    'POST /ai/correct': { text: 'I has a cat', lang: 'en' },
    'POST /writing': { ...writing, text: 'Hoy llueve mucho en mi ciudad' },
    'PATCH /writing/:id': { visibility: 'partners' },
    'POST /writing/corrections/read': { correctionIds: [] },

    'POST /reports (user)': report('user', owner.id),
    'POST /reports (message)': report('message', partner.theirs),
    'POST /reports (own chat)': report('message', ownMessage),
    'POST /reports (writing)': report('writing', entry.id),
    'POST /reports (room)': report('room', roomId),
    'POST /moderation/reports/:id/resolve': { action: 'dismiss' },

    'POST /rooms': { topic: 'Cooking', langCode: 'es' },
    'room:offer': { roomId, sdp: 'v=0' },
    'room:join': { roomId, mic: 'denied' },
    'room:raiseHand': { roomId, raised: true },
    'room:mute': { roomId, muted: false },
    'room:promote': { roomId, userId: partner.id, role: 'speaker' },
    'room:muteOthers': { roomId },
    'room:leave': { roomId },
    'room:close': { roomId },
  };
  return { queries, bodies };
}
