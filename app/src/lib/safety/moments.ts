import { formatDateTime } from '../dates';

/** The full date and time, as a record or a deadline needs it. */
export function formatMoment(time: string): string {
  return formatDateTime(time, { dateStyle: 'medium', timeStyle: 'short' });
}
