import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import { chatLimits } from '@sle/core';
import { afterAll, afterEach, beforeAll, expect, onTestFinished, test } from 'vitest';
import { startTestServer } from '../../server/src/testing/server';
import { button, screenshot, shown, startBrowser } from '../support/browser';
import { startCable } from '../support/cable';
import { fillChat } from '../support/long-chat';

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
  return { id, user, partner, socket, path: `chats/${id}`, say, history };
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
    browser.open(server, { user: partner, path: 'chats' }),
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
  await recipient.getByTestId('conversation').click();
  await bubble(recipient, 'la playa').waitFor();
  await bubble(sender, 'la playa').getByText('Seen').waitFor();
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
  await composer(page).focus();
  await button(page, /We both picked Travel/).waitFor({ state: 'detached' });
  await composer(page).blur();
  await button(page, /We both picked Travel/).click();
  await page.reload();
  await expect.poll(() => composer(page).inputValue()).toContain('Travel');

  await composer(page).fill('a'.repeat(2001));
  await shown(page, '2001/2000').waitFor();
  expect(await button(page, 'Send').isDisabled()).toBe(true);
  await screenshot(page, 'chat-too-long');

  await composer(page).fill('日本');
  await composer(page).dispatchEvent('keydown', { key: 'Enter', isComposing: true });
  await composer(page).dispatchEvent('keydown', { key: 'Enter', keyCode: 229 });
  await composer(page).press('Shift+Enter');
  await composer(page).press('a');
  await composer(page).press('Enter');
  await shown(page, 'Sent').waitFor();
  expect(await history()).toMatchObject([{ text: '日本\na' }]);
});

test('a second Enter that comes before the composer is redrawn sends nothing', async () => {
  const { user, path, history } = await pair();
  const page = await browser.open(server, { user, path });
  await composer(page).fill('Once');
  await composer(page).evaluate(async (field) => {
    // Only promises settle between these presses, as when a slow phone has several waiting.
    for (let press = 0; press < 100; press++)
      await field.dispatchEvent(new KeyboardEvent('keydown', { key: 'Enter', bubbles: true }));
  });
  await shown(page, 'Sent').waitFor();
  await shown(page, 'Pending').waitFor({ state: 'detached' });
  expect(await history()).toHaveLength(1);
});

/** Turns the wheel over the history until the text has come into view. */
async function scrollTo(page, text: string, step: number) {
  await page.mouse.move(200, 400);
  await expect.poll(() => page.mouse.wheel(0, step).then(() => inView(page, text))).toBe(true);
}

const topOf = async (page, text) => (await shown(page, text).boundingBox()).y;

async function inView(page, text) {
  const top = (await shown(page, text).count()) === 1 ? await topOf(page, text) : -1;
  return top > 60 && top < 760;
}

test('a chat opens at its first unread message, and pages both ways without jumping', async () => {
  const { id, user, partner, say } = await pair();
  await fillChat(server, id, [partner.id, user.id], 200);
  await user.post(`/conversations/${id}/read`, { seq: 100 });
  const unread = async () => (await user.get('/conversations')).body.totalUnread;
  const page = await browser.open(server, { user, path: 'chats', colorScheme: 'dark' });
  await page.getByLabel('50 unread').waitFor();
  await say('¿Me ayudas con mi inglés?');
  await page.getByLabel('51 unread').waitFor();
  await page.getByRole('tab', { name: 'Chats' }).getByText('51').first().waitFor();
  await screenshot(page, 'chats');

  // On a slow network the latest message is in view while the first unread ones load.
  const slowly = (route) => setTimeout(1000).then(() => route.continue());
  await page.route(/messages\?before=132/, slowly, { times: 1 });
  await page.getByTestId('conversation').click();
  await expect.poll(() => inView(page, 'New messages')).toBe(true);
  await expect.poll(unread).toBeLessThan(51);
  expect(await unread()).toBeGreaterThan(40);
  await screenshot(page, 'chat-unread');

  // Reaching the end of what is shown brings the next messages in below it.
  const end = await button(page, 'Show newer messages').evaluate(async (element) => {
    let scroller = element;
    while (getComputedStyle(scroller).overflowY !== 'auto') scroller = scroller.parentElement;
    scroller.scrollTop = 0;
    const last = [...scroller.querySelectorAll('div')].findLast(
      ({ textContent }) => textContent === 'Line 131',
    );
    return last.getBoundingClientRect().y;
  });
  await shown(page, 'Line 135').waitFor();
  expect(Math.abs((await topOf(page, 'Line 131')) - end)).toBeLessThan(2);

  await scrollTo(page, 'Line 1', -600);
  const top = await topOf(page, 'Line 2');
  await say('¿Hola?');
  await button(page, /^Jump to latest, \d+ unread/).waitFor();
  expect(Math.abs((await topOf(page, 'Line 2')) - top)).toBeLessThan(2);
  await button(page, /^Jump to latest/).click();
  await expect.poll(() => inView(page, '¿Hola?')).toBe(true);
  await expect.poll(unread).toBe(0);
  await say('¿Sigues ahí?');
  await expect.poll(() => inView(page, '¿Sigues ahí?')).toBe(true);
});

test('offline, a chat opens at its unread message above 60 queued ones, which fail after a day', async () => {
  const { id, user, say } = await pair();
  const cable = await startCable(server);
  const page = await browser.open(cable, { user, path: 'chats' });
  await page.clock.install();
  await page.reload();
  await expect.poll(() => page.evaluate('Object.keys(localStorage).join()')).toContain(`thread/${id}`);
  await say('Buenas noches');
  await page.getByLabel('1 unread').waitFor();
  cable.cut();
  await page.context().setOffline(true);
  await page.evaluate(
    ([prefix, conversationId]) => {
      for (let order = 0; order < 60; order++) {
        const entry = { id: `${order}`, kind: 'message', lane: `chat/${conversationId}`, state: 'pending' };
        const payload = { conversationId, text: `Queued ${order}` };
        localStorage.setItem(
          prefix + order,
          JSON.stringify({ ...entry, payload, order, queuedAt: Date.now() }),
        );
      }
      dispatchEvent(new StorageEvent('storage', { key: prefix }));
    },
    [`${user.id}/kept/outbox/`, id],
  );

  await page.getByTestId('conversation').getByText('You: Queued 59').click();
  await expect.poll(() => inView(page, 'Buenas noches')).toBe(true);
  await page.clock.fastForward(chatLimits.pendingMs);
  await bubble(page, 'Queued 0').getByText('Not sent', { exact: true }).waitFor();
  // Every bubble has grown, and the lowest of those that were in view still are.
  await expect.poll(() => inView(page, 'Queued 8')).toBe(true);
  await shown(page, 'Today').waitFor({ state: 'detached' });
  expect(await shown(page, 'New messages').count()).toBe(1);
  await screenshot(page, 'chat-expired');

  await page.getByLabel(/back$/i).click();
  await reconnect(page, cable);
  await say('¿Sigues ahí?');
  await page.getByTestId('conversation').filter({ hasText: '¿Sigues ahí?' }).getByText('Not sent').waitFor();
});

test('search and an announced correction both lead to an old message', async () => {
  const { id, user, partner, path } = await pair();
  await fillChat(server, id, [partner.id, user.id], 300);
  await user.post(`/conversations/${id}/read`, { seq: 300 });
  async function correct(seq) {
    const [message] = (await user.get(`/conversations/${id}/messages?before=${seq + 1}&limit=1`)).body.items;
    const target = { targetType: 'message', targetId: message.id };
    await partner.post('/corrections', { clientId: `${seq}`, ...target, corrected: `Línea ${seq}` });
  }
  await correct(8);
  const page = await browser.open(server, { user, path: 'chats' });
  await shown(page, 'Corrected your message').waitFor();
  await page.getByLabel('1 unread').click();
  const notice = shown(page, 'Spanish speaker corrected an earlier message.');
  await notice.waitFor();
  await screenshot(page, 'chat-announced');
  await button(page, 'Show').click();
  await expect.poll(() => inView(page, 'Line 8')).toBe(true);
  await notice.waitFor({ state: 'detached' });
  await screenshot(page, 'chat-sought');
  await correct(200);
  await notice.waitFor();

  await button(page, 'Search this chat').click();
  await page.getByRole('textbox', { name: 'Search messages' }).fill('LINE 15');
  await expect.poll(() => page.getByTestId('search-result').count()).toBe(11);
  await screenshot(page, 'chat-search');
  await page.getByTestId('search-result').filter({ hasText: 'Line 155' }).click();
  await expect.poll(() => inView(page, 'Line 155')).toBe(true);
  expect(page.url()).toMatch(new RegExp(`${path}$`));

  await composer(page).fill('Found it');
  await composer(page).press('Enter');
  await expect.poll(() => inView(page, 'Found it')).toBe(true);
});

test('a chat shows typing, offers its actions, and marks removed and erased messages', async () => {
  const { id, user, partner, socket, path, say } = await pair();
  const rude = await say('Eres un pesado');
  const page = await browser.open(server, { user, path });
  await composer(page).fill('That is not kind');
  await composer(page).press('Enter');
  await shown(page, 'Sent').waitFor();
  await composer(page).fill('Please');
  await expect.poll(() => socket.received('chat:typing').at(-1)).toMatchObject({ typing: true });
  socket.emit('chat:typing', { conversationId: id, typing: true });
  await page.getByRole('img', { name: 'Typing…' }).waitFor();
  await screenshot(page, 'chat-typing');
  await say('Perdona, era una broma');
  await page.getByRole('img', { name: 'Typing…' }).waitFor({ state: 'detached' });

  const choose = (text, action) =>
    shown(page, text)
      .click({ button: 'right' })
      .then(() => button(page, action).click());
  await page.route('**/translate', (route) =>
    route.fulfill({ json: { result: 'Sorry, it was a joke', sourceLang: 'es' } }),
  );
  await choose('Perdona, era una broma', 'Translate');
  await shown(page, 'Sorry, it was a joke').waitFor();
  await page.evaluate('speechSynthesis.speak = ({ text, lang }) => (window.spoken = { text, lang }); 0');
  await choose('Perdona, era una broma', 'Listen');
  await expect
    .poll(() => page.evaluate('window.spoken'))
    .toEqual({ text: 'Perdona, era una broma', lang: 'es' });
  await screenshot(page, 'chat-translated');
  await choose('Eres un pesado', 'Report');
  await expect.poll(() => page.url()).toContain(rude.id);
  await page.goBack();

  await button(page, 'Chat options').click();
  await page.getByRole('switch', { name: /Mute/ }).click();
  await expect.poll(async () => (await user.get(`/conversations/${id}`)).body.muted).toBe(true);
  await screenshot(page, 'chat-options');
  await button(page, 'Block').click();
  await shown(page, 'Block Spanish speaker?').waitFor();
  await button(page, 'Cancel').click();

  await server.context.reportables.get('message').hide(rude.id, partner.id);
  await bubble(page, 'Message removed').waitFor();
  await partner.delete('/me');
  await expect.poll(() => bubble(page, 'Deleted user').count()).toBe(2);
  await screenshot(page, 'chat-erased');
  await expect.poll(() => page.evaluate('JSON.stringify(localStorage)')).not.toMatch(/pesado|broma/);
});

test('with no network the app reloads, and what two tabs send and correct arrives once, in order', async () => {
  const { user, path, say, history } = await pair();
  await say('I has a question');
  await say('Are you there?');
  const cable = await startCable(server);
  const first = await browser.open(cable, { user, path: 'chats' });
  await first.evaluate('navigator.serviceWorker.ready.then(() => 0)');
  await expect.poll(() => first.evaluate('JSON.stringify(localStorage)')).toContain('I has a question');
  cable.cut();
  await first.context().setOffline(true);

  await first.reload();
  await first.getByTestId('conversation').click();
  const second = await first.context().newPage();
  await second.goto(`${cable.url}/app/${path}`);
  for (const [page, text] of [
    [first, 'one'],
    [second, 'two'],
    [first, 'three'],
  ]) {
    await composer(page).fill(text);
    await composer(page).press('Enter');
    for (const tab of [first, second]) await bubble(tab, text).waitFor();
  }
  await shown(second, 'I has a question').click({ button: 'right' });
  await button(second, 'Correct').click();
  await second.getByRole('textbox', { name: 'Corrected text' }).fill('I have a question');
  await button(second, 'Post correction').click();
  await first.getByTestId('correction').getByText('Pending').waitFor();
  await screenshot(first, 'chat-reloaded-offline');

  await reconnect(first, cable);
  for (const tab of [first, second]) {
    await expect.poll(() => shown(tab, 'Pending').count()).toBe(0);
    expect(await tab.getByTestId('message').count()).toBe(5);
    expect(await tab.getByTestId('correction').count()).toBe(1);
  }
  expect((await history()).reverse()).toMatchObject([
    { corrections: [{}] },
    {},
    { text: 'one' },
    { text: 'two' },
    { text: 'three' },
  ]);
});

test('a new version waits until the user asks for it', async () => {
  const { user, path } = await pair();
  const page = await browser.open(server, { user, path });
  await page.evaluate('navigator.serviceWorker.ready.then(() => 0)');
  await page.reload();
  await composer(page).fill('Half a thought');
  // To a browser, the worker under another address is a new version.
  await page.evaluate("navigator.serviceWorker.register('/app/service-worker.js?next').then(() => 0)");
  await shown(page, 'A new version of the app is ready.').waitFor();
  const version = () => page.evaluate('navigator.serviceWorker.controller.scriptURL');
  expect(await version()).not.toContain('next');
  await Promise.all([page.waitForEvent('load'), button(page, 'Reload').click()]);
  expect(await version()).toContain('next');
  await expect.poll(() => composer(page).inputValue()).toBe('Half a thought');
});
