import { photoLimits } from '@sle/core';
import sharp from 'sharp';
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { startTestServer } from '../../testing/server';
import { peopleData } from './user-content';

let server;
let owner;
beforeAll(async () => {
  server = await startTestServer();
  owner = await server.signUp({ displayName: 'Owner', bio: 'About me' });
});
afterAll(() => server.stop());

const plain = (background, width = 60, height = 60) =>
  sharp({ create: { width, height, channels: 3, background } });
const upload = async (user, picture) => user.put('/me/photo', await picture.toBuffer());

async function download({ token }, path) {
  const response = await fetch(server.url + path, { headers: { authorization: `Bearer ${token}` } });
  return Buffer.from(await response.arrayBuffer());
}

test('a photo comes back upright and square, without its metadata', async () => {
  const redOnTheLeft = plain('blue', 80, 60)
    .composite([{ input: await plain('red', 40).png().toBuffer(), gravity: 'west' }])
    .withExif({ IFD0: { Make: 'SecretCamera' }, IFD3: { GPSLatitude: '51/1 30/1 0/1' } })
    .withMetadata({ orientation: 6 })
    .jpeg();
  expect((await redOnTheLeft.toBuffer()).includes('SecretCamera')).toBe(true);
  const jpeg = await download(owner, (await upload(owner, redOnTheLeft)).body.avatarUrl);

  const { format, width, height, exif, xmp, icc } = await sharp(jpeg).metadata();
  expect({ format, width, height, exif, xmp, icc }).toEqual({ format: 'jpeg', width: 384, height: 384 });
  const [red, , blue] = await sharp(jpeg)
    .extract({ left: 370, top: 10, width: 1, height: 1 })
    .raw()
    .toBuffer();
  expect(red).toBeGreaterThan(blue);
});

test('only people within reach see it, until it is removed', async () => {
  const before = (await upload(owner, plain('green').png())).body.avatarUrl;
  const { avatarUrl } = (await upload(owner, plain('red').webp())).body;
  expect(avatarUrl).not.toBe(before);
  const [peer, blocked] = await Promise.all([server.signUp(), server.signUp()]);
  const teen = await server.signUp({ birthYear: server.clock.now().getUTCFullYear() - 15 });
  await owner.post('/blocks', { userId: blocked.id });
  const status = async (user) => (await user.get(avatarUrl)).status;
  expect(await Promise.all([peer, blocked, teen, server.anonymous].map(status))).toEqual([
    200, 404, 404, 401,
  ]);
  expect((await peer.get(`/users/${owner.id}`)).body.avatarUrl).toBe(avatarUrl);

  expect((await owner.delete('/me/photo')).body.avatarUrl).toBeNull();
  expect(await status(peer)).toBe(404);
});

test('what is not a whole picture within the limits is refused, and the old photo stays', async () => {
  const { avatarUrl } = (await upload(owner, plain('green').png())).body;
  const whole = await plain('red', 600, 600).jpeg().toBuffer();
  const files = [
    [Buffer.alloc(0), 400],
    [Buffer.from('not a picture'), 400],
    [Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'), 400],
    [whole.subarray(0, whole.length / 2), 400],
    [await plain('red', 7100, 7100).jpeg({ optimiseCoding: false }).toBuffer(), 413],
  ];
  for (const [file, status] of files) expect((await owner.put('/me/photo', file)).status).toBe(status);
  const oversized = await server.context.http.inject({
    method: 'PUT',
    url: '/me/photo',
    headers: { authorization: `Bearer ${owner.token}`, 'content-type': 'application/octet-stream' },
    payload: Buffer.alloc(photoLimits.bytes + 1),
  });
  expect(oversized.statusCode).toBe(413);
  expect((await owner.get('/me')).body.profile.avatarUrl).toBe(avatarUrl);
});

test('an upload does not switch off the parsers that another is using', async () => {
  await upload(owner, plain('green').png());
  const block = vi.spyOn(sharp, 'block');
  onTestFinished(() => block.mockRestore());
  const answers = await Promise.all(['red', 'blue'].map((colour) => upload(owner, plain(colour).png())));
  expect(answers.map(({ status }) => status)).toEqual([200, 200]);
  expect(block).not.toHaveBeenCalled();
});

test('a profile can be reported across a block but not across age groups, and hiding clears bio and photo', async () => {
  const { find, hide } = server.context.reportables.get('user');
  const reporter = await server.signUp();
  const teen = await server.signUp({ birthYear: server.clock.now().getUTCFullYear() - 15 });
  const { avatarUrl } = (await upload(owner, plain('green').png())).body;
  await owner.post('/blocks', { userId: reporter.id });
  expect(await find({ userId: reporter.id }, owner.id)).toEqual({
    userId: owner.id,
    texts: ['Owner', 'About me'],
    photo: expect.stringMatching(/^data:image\/jpeg;base64,/),
  });
  for (const { id } of [teen, owner]) expect(await find({ userId: id }, owner.id)).toBeUndefined();

  await hide(owner.id, owner.id);
  expect((await owner.get('/me')).body.profile).toMatchObject({ bio: null, avatarUrl: null });
  expect((await owner.get(avatarUrl)).status).toBe(404);
});

test('the export holds the profile, the photo and only their own blocks, and erasure leaves none', async () => {
  const data = peopleData(server.context);
  const [user, blocked, blocker] = await Promise.all([1, 2, 3].map(() => server.signUp()));
  await upload(user, plain('green').png());
  await user.post('/blocks', { userId: blocked.id });
  await blocker.post('/blocks', { userId: user.id });
  expect(await data.export(user.id)).toMatchObject({
    profile: { displayName: 'Test learner', birthYear: 1995 },
    photo: expect.stringContaining('base64'),
    blocks: [{ userId: blocked.id }],
  });
  await data.erase(user.id);
  await data.erase(user.id);
  expect(await data.export(user.id)).toEqual({ profile: null, photo: null, blocks: [] });
  expect((await blocker.get('/blocks')).body.items).toEqual([]);
});
