import fc from 'fast-check';
import { expect, test } from 'vitest';
import { z } from 'zod';
import { timeOrderedId } from './ids';

test('ids are version 7 UUIDs that sort by time, and differ within a millisecond', () => {
  const time = fc.integer({ min: 0, max: Date.UTC(9999, 0) });
  fc.assert(
    fc.property(time, fc.integer({ min: 1 }), (ms, later) => {
      const [id, twin, next] = [ms, ms, ms + later].map((each) => timeOrderedId(new Date(each)));
      expect(z.uuidv7().safeParse(id).success).toBe(true);
      expect(twin).not.toBe(id);
      expect(id < next).toBe(true);
    }),
  );
});
