import { expect, test } from 'vitest';
import { timeField } from './fields';

test('a time is read as UTC, whatever its offset', () => {
  expect(timeField.parse('2020-01-01T00:00:00+23:00')).toBe('2019-12-31T01:00:00.000Z');
});

test.each(['soon', '0001-01-01T00:00:00Z', '2020-02-30T00:00:00Z'])('%s is refused', (time) => {
  expect(timeField.safeParse(time).success).toBe(false);
});
