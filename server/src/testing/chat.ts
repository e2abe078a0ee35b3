import { randomUUID } from 'node:crypto';

/** Gives a user a socket, and shorthand for what they do in one conversation. */
export async function chatAs(user, conversationId: string) {
  const socket = await user.connect();
  const path = `/conversations/${conversationId}`;
  return {
    ...user,
    socket,
    send: (text, more = {}) =>
      socket.emitWithAck('message:send', { clientId: randomUUID(), conversationId, text, ...more }),
    correct: (targetId, corrected, more = {}) =>
      user.post('/corrections', {
        clientId: randomUUID(),
        targetType: 'message',
        targetId,
        corrected,
        ...more,
      }),
    read: async (seq) => (await user.post(`${path}/read`, { seq })).body,
    mute: async (muted) => (await user.put(`${path}/mute`, { muted })).body,
    type: (typing = true) => socket.emitWithAck('chat:typing', { conversationId, typing }),
    search: async (q) =>
      (await user.get(`${path}/search?q=${encodeURIComponent(q)}`)).body.items.map(({ text }) => text),
    changes: async (query) => (await user.get(`${path}/changes?${new URLSearchParams(query)}`)).body,
    corrections: async () => (await user.get('/corrections/received')).body.items,
    conversation: async () => (await user.get(path)).body,
    list: async () => (await user.get('/conversations')).body,
    history: async () => (await user.get(`${path}/messages?limit=100`)).body.items,
    actions: async () => (await user.get('/practice')).body.actions,
    /** Resolves once every event that the server has sent so far has arrived. */
    caughtUp: () => socket.emitWithAck('presence', { state: 'foreground' }),
  };
}

/** Two new, connected users with an empty conversation that `a` opened. */
export async function startChatting(server, profileOfA = {}, profileOfB = {}) {
  const [first, second] = await Promise.all([server.signUp(profileOfA), server.signUp(profileOfB)]);
  const { id } = (await first.post('/conversations', { userId: second.id })).body;
  return { id, a: await chatAs(first, id), b: await chatAs(second, id) };
}

/** Every item of a list, read by following its cursors. `path` already has a query. */
export async function everyItem(user, path: string) {
  const items = [];
  for (let cursor = ''; cursor !== null;) {
    const { body } = await user.get(`${path}&cursor=${cursor}`);
    items.push(...body.items);
    cursor = body.nextCursor;
  }
  return items;
}
