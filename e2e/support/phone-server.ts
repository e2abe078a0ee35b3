// The real server with something on every main screen, for the app's Jest tests. It prints what they
// need as one line of JSON, and stops when its input closes.
import { startChatting } from '../../server/src/testing/chat';
import { saveExpression } from '../../server/src/testing/expressions';
import { startTestServer } from '../../server/src/testing/server';

const server = await startTestServer();
const { id, a, b } = await startChatting(
  server,
  { displayName: 'Learner' },
  { displayName: 'Partner', bio: 'Me gusta viajar', speaks: ['es'], learning: ['en'] },
);
await b.correct((await a.send('Yo es feliz')).id, 'Yo soy feliz', { note: 'Ser, first person' });
await b.send('¿Qué tal? 👩‍👩‍👧');
await b.post('/rooms', { topic: 'Charla de viajes', langCode: 'es', maxSpeakers: 4 });
await saveExpression(a, { text: 'de nada', meaning: 'you are welcome' });
const newcomer = await server.signIn();

console.log(
  JSON.stringify({
    url: server.url,
    conversationId: id,
    member: { id: a.id, token: a.token },
    newcomer: { token: newcomer.token },
  }),
);
process.stdin.resume().on('end', () => void server.stop().finally(() => process.exit()));
