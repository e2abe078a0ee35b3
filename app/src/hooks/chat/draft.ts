import { useEffect, useRef, useState, type Dispatch, type SetStateAction } from 'react';
import { useSession } from '../account';

export const DRAFT_PREFIX = 'chat/draft/';

/** What is typed in one chat's composer, kept on the device until it is sent. */
export function useDraft(conversationId: string): [string, Dispatch<SetStateAction<string>>] {
  const { kept } = useSession().storage;
  const key = DRAFT_PREFIX + conversationId;
  const [draft, setDraft] = useState('');
  const latest = useRef<string>(undefined);

  useEffect(() => {
    void kept.get<string>(key).then((stored) => setDraft((latest.current ??= stored ?? '')));
  }, [kept, key]);

  const change = (next: SetStateAction<string>): void => {
    const text = typeof next === 'string' ? next : next(latest.current ?? '');
    latest.current = text;
    setDraft(text);
    // The text stays in the composer, and sending reports a full device.
    (text === '' ? kept.remove(key) : kept.set(key, text)).catch(() => undefined);
  };
  return [draft, change];
}
