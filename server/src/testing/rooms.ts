/** A user's socket with one call for each room event. `state()` is the newest `room:state`. */
export async function roomSocket(user, roomId: string) {
  const socket = await user.connect();
  const send = (name: string, payload = {}) => socket.emitWithAck(`room:${name}`, { roomId, ...payload });
  return {
    ...user,
    socket,
    send,
    join: (mic = 'granted', rest = {}) => send('join', { mic, ...rest }),
    state: () => socket.received('room:state').at(-1),
    speaking: () => socket.received('room:speaking').at(-1)?.userIds,
  };
}

export async function createRoom(user, input = {}) {
  return (await user.post('/rooms', { topic: 'Weekend plans', langCode: 'es', maxSpeakers: 8, ...input }))
    .body;
}

/** Joins with the microphone granted, and fails if that is refused. */
export async function enterRoom(user, roomId: string, mic = 'granted') {
  const member = await roomSocket(user, roomId);
  const { error } = await member.join(mic);
  if (error) throw new Error(error.message);
  return member;
}

export const rolesIn = (room) => room?.members.map(({ role }) => role);

/** The newest forwarder's process id, from the server's log. */
export const forwarderPid = (log: string) => Number([...log.matchAll(/"forwarderPid":(\d+)/g)].at(-1)[1]);
