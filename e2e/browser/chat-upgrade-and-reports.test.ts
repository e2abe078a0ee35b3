import { afterAll, afterEach, beforeAll, expect, onTestFinished, test } from 'vitest';
import { startChatting } from '../../server/src/testing/chat';
import { startTestServer } from '../../server/src/testing/server';
import { button, screenshot, shown, startBrowser } from '../support/browser';
import { startCable } from '../support/cable';

const MODERATOR = 'moderator@example.com';

let server, browser;
beforeAll(async () => {
  [server, browser] = await Promise.all([startTestServer({ MODERATOR_EMAILS: MODERATOR }), startBrowser()]);
});
afterEach(() => browser.closePages());
afterAll(() => browser.stop().finally(server.stop));

const composer = (page) => page.getByRole('textbox', { name: 'Message', exact: true });

async function pair() {
  const { id, a: user, b: partner } = await startChatting(server, {}, { displayName: 'Spanish speaker' });
  onTestFinished(() => [user, partner].forEach(({ socket }) => socket.close()));
  return { id, user, partner };
}

test('from a chat, a correction and its author are reported, and the author is blocked', async () => {
  const { id, user, partner } = await pair();
  const moderator = await server.signUp({ email: MODERATOR });
  const sent = await user.send('Yo es feliz');
  await partner.correct(sent.id, 'Yo soy feliz', { note: 'A rude note' });
  const page = await browser.open(server, { user, path: `chats/${id}` });
  async function report() {
    await button(page, 'Report').click();
    await shown(page, 'Harassment').click();
    await button(page, 'Send report').click();
    await button(page, 'Done').click();
  }

  await page.getByTestId('correction').getByRole('button').last().click();
  await report();
  await button(page, 'Chat options').click();
  await report();
  const { items } = (await moderator.get('/moderation/reports')).body;
  expect(items.map(({ targetId }) => targetId).sort()).toEqual([sent.id, partner.id].sort());
  expect(JSON.stringify(items)).toContain('A rude note');

  await button(page, 'Chat options').click();
  await button(page, 'Block').click();
  await shown(page, 'Block Spanish speaker?').waitFor();
  await page.getByRole('dialog').getByRole('button', { name: 'Block' }).last().click();
  await page.getByRole('tab', { name: 'Chats' }).click();
  await shown(page, 'No chats yet').waitFor();
  expect(await partner.send('¿Hola?')).toMatchObject({ state: 'failed', error: { code: 'unreachable' } });
});

test('what an earlier version left on the device opens offline, and is sent', async () => {
  const { id, user, partner } = await pair();
  const asked = await partner.send('I has a question');
  const { correctedSeqs, seenSeq, muted, ...conversation } = await user.conversation();
  const queuedAt = Date.now();
  const entry = (kind, order, payload) => ({
    id: kind,
    kind,
    lane: `chat/${id}`,
    payload: { conversationId: id, ...payload },
    queuedAt,
    order,
    state: 'pending',
  });
  const queryHash = '["chat","list"]';
  const data = { pages: [{ items: [conversation], nextCursor: null, totalUnread: 1 }], pageParams: [''] };
  const list = {
    state: { data, dataUpdatedAt: queuedAt },
    queryKey: ['chat', 'list'],
    queryHash,
    buster: '',
  };
  const stored = {
    [`cache/query-${queryHash}`]: JSON.stringify(list),
    [`cache/chat/thread/${id}`]: { conversation, messages: await user.history(), firstSeq: 1, syncedRev: 1 },
    [`kept/chat/draft/${id}`]: 'Half a thought',
    'kept/outbox/message': entry('message', 1, { text: 'Go ahead' }),
    'kept/outbox/correction': entry('correction', 2, {
      clientId: 'correction',
      targetType: 'message',
      targetId: asked.id,
      original: 'I has a question',
      corrected: 'I have a question',
    }),
  };
  const cable = await startCable(server);
  const localStorage = [
    { name: 'token', value: user.token },
    { name: 'me', value: JSON.stringify((await user.get('/me')).body) },
    ...Object.entries(stored).map(([key, value]) => ({
      name: `${user.id}/${key}`,
      value: JSON.stringify(value),
    })),
  ];
  const page = await browser.open(cable);
  await page.evaluate('navigator.serviceWorker.ready.then(() => 0)');
  cable.cut();
  await page.context().setOffline(true);
  await page.evaluate(
    `${JSON.stringify(localStorage)}.map(({ name, value }) => localStorage.setItem(name, value))`,
  );
  await page.goto(`${cable.url}/app/chats`);

  await page.getByTestId('conversation').click();
  await page.getByTestId('correction').getByText('Pending').waitFor();
  await expect.poll(() => composer(page).inputValue()).toBe('Half a thought');
  await screenshot(page, 'chat-upgraded');
  await partner.send('Are you there?');
  cable.mend();
  await page.context().setOffline(false);
  await shown(page, 'Are you there?').waitFor();
  await expect.poll(() => shown(page, 'Pending').count()).toBe(0);
  expect(await user.history()).toMatchObject([{ text: 'Go ahead' }, {}, { corrections: [{}] }]);

  await composer(page).focus();
  await button(page, 'Send').tap();
  await page.getByTestId('message').filter({ hasText: 'Half a thought' }).waitFor();
  // A phone's browser keeps its keyboard open only while the field has the focus.
  expect(await page.evaluate('document.activeElement.tagName')).toBe('TEXTAREA');
});
