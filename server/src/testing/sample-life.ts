/** Two users who do the main job through the public routes. */
export async function liveALittle(server) {
  const learner = await server.signUp({
    email: 'learner@example.com',
    bio: 'Commas, "quotes" and \\ (all) stay',
  });
  const partner = await server.signUp({ email: 'partner@example.com', speaks: ['es'], learning: ['en'] });
  const nuisance = await server.signUp({ email: 'nuisance@example.com' });
  await learner.post('/blocks', { userId: nuisance.id });
  const conversationId = (await learner.post('/conversations', { userId: partner.id })).body.id;
  const socket = await learner.connect();
  const sent = await socket.emitWithAck('message:send', {
    clientId: 'one',
    conversationId,
    text: 'Yo sabo 𠮷 Łódź',
  });
  await socket.emitWithAck('message:send', { clientId: 'two', conversationId, text: 'Two\nlines' });
  socket.disconnect();
  const correction = {
    clientId: 'fix',
    targetType: 'message',
    targetId: sent.id,
    corrected: 'Yo sé 𠮷 Łódź',
  };
  await partner.post('/corrections', { ...correction, note: 'Irregular' });
  const expression = { text: 'café', meaning: 'coffee', reading: 'kaˈfe', langCode: 'es', source: 'manual' };
  const { card } = (await learner.post('/expressions', { clientId: 'saved', ...expression })).body;
  await learner.post('/expressions', { text: 'té', meaning: 'tea', langCode: 'es', source: 'chat' });
  await learner.post(`/cards/${card.id}/reviews`, { clientId: 'graded', grade: 'good' });
  const paths = [
    '/blocks',
    '/conversations',
    `/conversations/${conversationId}/messages`,
    '/expressions',
    '/expressions?q=cafe',
    '/cards/due',
    '/practice',
  ];
  return { learner, partner, conversationId, paths };
}

/** What each path answers. */
export async function answersOf(client, paths: string[]) {
  const answers = await Promise.all(paths.map(async (path) => [path, (await client.get(path)).body]));
  return Object.fromEntries(answers);
}
