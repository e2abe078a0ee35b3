import { randomUUID } from 'node:crypto';
import { afterAll, afterEach, beforeAll, expect, onTestFinished, test } from 'vitest';
import { startTestServer } from '../../server/src/testing/server';
import { button, screenshot, shown, startBrowser } from '../support/browser';
import { startCable } from '../support/cable';

let server, browser;
beforeAll(async () => {
  [server, browser] = await Promise.all([startTestServer({ MESSAGES_PER_MINUTE: '1000' }), startBrowser()]);
});
afterEach(() => browser.closePages());
afterAll(() => browser.stop().finally(server.stop));

const composer = (page) => page.getByRole('textbox', { name: 'Message', exact: true });
const bubble = (page, text) => page.getByTestId('message').filter({ hasText: text });

async function pair(displayName = 'English speaker') {
  const user = await server.signUp({ displayName });
  const partner = await server.signUp({ displayName: 'Spanish speaker', speaks: ['es'], learning: ['en'] });
  const { id } = (await user.post('/conversations', { userId: partner.id })).body;
  const socket = await partner.connect();
  onTestFinished(() => void socket.close());
  const say = (text) =>
    socket.emitWithAck('message:send', { clientId: randomUUID(), conversationId: id, text });
  const history = async () => (await user.get(`/conversations/${id}/messages`)).body.items;
  return { user, partner, path: `chats/${id}`, say, history };
}

/** Puts a finger on the target, and gives the way to lift it. */
async function touchDown(page, target) {
  const { x, y, width, height } = await target.boundingBox();
  const devTools = await page.context().newCDPSession(page);
  const touch = (type, touchPoints) => devTools.send('Input.dispatchTouchEvent', { type, touchPoints });
  await touch('touchStart', [{ x: x + width / 2, y: y + height / 2 }]);
  return () => touch('touchEnd', []);
}

async function cutOff(page, cable) {
  cable.cut();
  await page.context().setOffline(true);
  await shown(page, /^No connection/).waitFor();
}

async function reconnect(page, cable) {
  cable.mend();
  await page.context().setOffline(false);
}

test('acceptance check 4: a message sent offline is pending, then sent, and arrives once', async () => {
  const { user, partner, path, say, history } = await pair();
  await say('¡Hola! ¿Qué tal tu fin de semana?');
  const cable = await startCable(server);
  const [sender, recipient] = await Promise.all([
    browser.open(cable, { user, path }),
    browser.open(server, { user: partner, path }),
  ]);
  await composer(sender).fill('Ayer yo va a la playa');
  await cutOff(sender, cable);
  await button(sender, 'Send').click();
  await bubble(sender, 'la playa').getByText('Pending').waitFor();
  expect(await composer(sender).inputValue()).toBe('');
  await screenshot(sender, 'chat-offline');
  await say('¿Sigues ahí?');
  expect(await history()).toHaveLength(2);

  await reconnect(sender, cable);
  await bubble(sender, 'la playa').getByText('Sent', { exact: true }).waitFor();
  await bubble(sender, '¿Sigues ahí?').waitFor();
  await bubble(recipient, 'la playa').waitFor();
  expect(await bubble(sender, 'la playa').count()).toBe(1);
  expect(await bubble(recipient, 'la playa').count()).toBe(1);
  const [sent, ...earlier] = await history();
  expect(earlier).toHaveLength(2);

  const correction = { corrected: 'Ayer fui a la playa', note: 'Past tense of ir.' };
  await partner.post('/corrections', {
    clientId: 'c',
    targetType: 'message',
    targetId: sent.id,
    ...correction,
  });
  await sender.getByTestId('correction').getByText(correction.note).waitFor();
  await screenshot(sender, 'chat-corrected');

  await shown(sender, sent.text).click({ button: 'right' });
  await button(sender, 'Copy').waitFor();
  expect(await button(sender, 'Correct').count()).toBe(0);
  await recipient.getByTestId('correction').waitFor();
  const lift = await touchDown(recipient, bubble(recipient, sent.text).getByText(sent.text, { exact: true }));
  await button(recipient, 'Correct').waitFor();
  await lift();
  await screenshot(recipient, 'chat-actions');
  await recipient.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await button(recipient, 'Copy').tap();
  await shown(recipient, 'Copied').waitFor();
  expect(await recipient.evaluate('navigator.clipboard.readText()')).toBe(sent.text);
});

test('acceptance check 3: blocking hides a partner from Discover and rejects what they send', async () => {
  const { user, partner, path, say, history } = await pair('Blocked writer');
  await say('Hola');
  const cable = await startCable(server);
  const [blocked, blocker] = await Promise.all([
    browser.open(cable, { user, path }),
    browser.open(server, { user: partner }),
  ]);
  await composer(blocked).fill('Are you there?');
  await cutOff(blocked, cable);
  await composer(blocked).press('Enter');

  await shown(blocker, 'Blocked writer').click();
  await button(blocker, 'Block').click();
  await blocker.getByRole('dialog').getByRole('button', { name: 'Block' }).click();
  await shown(blocker, 'Blocked writer is blocked').waitFor();
  await shown(blocker, 'Blocked writer').waitFor({ state: 'hidden' });
  await blocker.getByRole('tab', { name: 'Chats' }).click();
  await shown(blocker, 'No chats yet').waitFor();
  await screenshot(blocker, 'chats-empty');

  await reconnect(blocked, cable);
  await shown(blocked, 'You cannot reach this person.').waitFor();
  await shown(blocked, 'You cannot send messages in this chat.').waitFor();
  await screenshot(blocked, 'chat-read-only');
  expect(await history()).toHaveLength(1);
  await button(blocked, 'Delete').click();
  await blocked.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await bubble(blocked, 'Are you there?').waitFor({ state: 'detached' });
});

test('the composer takes an opener, keeps a draft, and sends only on a plain Enter', async () => {
  const { user, path, history } = await pair();
  const page = await browser.open(server, { user, path });
  await button(page, /We both picked Travel/).waitFor();
  await screenshot(page, 'chat-openers');
  await button(page, /We both picked Travel/).click();
  await page.reload();
  await expect.poll(() => composer(page).inputValue()).toContain('Travel');

  await composer(page).fill('a'.repeat(2001));
  await shown(page, '2001/2000').waitFor();
  expect(await button(page, 'Send').isDisabled()).toBe(true);
  await screenshot(page, 'chat-too-long');

  await composer(page).fill('日本');
  await composer(page).dispatchEvent('keydown', { key: 'Enter', isComposing: true });
  await composer(page).press('Shift+Enter');
  await composer(page).press('a');
  await composer(page).press('Enter');
  await shown(page, 'Sent').waitFor();
  expect(await history()).toMatchObject([{ text: '日本\na' }]);
});

test('unread messages are counted, marked and cleared, and the history pages back', async () => {
  const { user, say } = await pair();
  for (let line = 1; line <= 50; line++) await say(`Línea ${line}`);
  const [{ id }] = (await user.get('/conversations')).body.items;
  await user.post(`/conversations/${id}/read`, { seq: 49 });
  const page = await browser.open(server, { user, path: 'chats', colorScheme: 'dark' });
  await page.getByLabel('1 unread').waitFor();
  await say('¿Me ayudas con mi inglés?');
  await page.getByLabel('2 unread').waitFor();
  await page.getByRole('tab', { name: 'Chats' }).getByText('2').first().waitFor();
  await screenshot(page, 'chats');

  await page.getByTestId('conversation').click();
  await shown(page, 'New messages').waitFor();
  await screenshot(page, 'chat-unread');
  await expect.poll(async () => (await user.get('/conversations')).body.totalUnread).toBe(0);

  await page.mouse.move(200, 400);
  const scrollUp = () => page.mouse.wheel(0, -1500).then(() => shown(page, 'Línea 1').count());
  await expect.poll(scrollUp, { timeout: 15_000 }).toBe(1);
  await button(page, 'Jump to latest').click();
  await button(page, 'Jump to latest').waitFor({ state: 'detached' });
});
