import fc from 'fast-check';
import { expect, test } from 'vitest';
import { applyChange, hasGap, newestPart, shownMessages, startThread } from './thread';

const message = (seq, rev = seq, corrections = []) =>
  ({ id: `m${seq}`, seq, rev, text: `text ${seq}`, state: 'sent', corrections }) as never;
const empty = () => startThread({ id: 'chat', lastMessage: null } as never);
const seqs = (thread) => shownMessages(thread).map(({ seq }) => seq);

test('changes give the same messages in any order and however often they repeat', () => {
  const correction = { id: 'c', targetId: 'm2' } as never;
  const final = [message(1), message(2, 4, [correction]), message(3)];
  const changes = [...[...final, message(2)].map((one) => ({ messages: [one] })), { correction }];
  const shuffled = fc.shuffledSubarray([...changes, ...changes], { minLength: changes.length * 2 });
  fc.assert(
    fc.property(shuffled, (order) => {
      expect(order.reduce(applyChange, empty()).messages).toEqual(final);
    }),
  );
});

test('a thread has a gap exactly while an earlier revision is missing', () => {
  fc.assert(
    fc.property(fc.shuffledSubarray([1, 2, 3, 4, 5, 6]), (revs) => {
      const thread = revs.reduce((held, rev) => applyChange(held, { messages: [message(rev)] }), empty());
      expect(hasGap(thread)).toBe(Math.max(0, ...revs) > revs.length);
    }),
  );
});

test('a corrected old message stays unseen until the history reaches it', () => {
  const opened = startThread({ id: 'chat', lastMessage: message(3) } as never);
  const corrected = applyChange(opened, { messages: [message(1, 4)] });
  expect(seqs(corrected)).toEqual([3]);
  const paged = applyChange(corrected, { messages: [message(2), message(1)], firstSeq: 1 });
  expect(paged.messages.map(({ rev }) => rev)).toEqual([4, 2, 3]);
  expect(seqs(paged)).toEqual([1, 2, 3]);
  expect(newestPart(paged, 2)).toMatchObject({ firstSeq: 2, messages: [{ seq: 2 }, { seq: 3 }] });
});
