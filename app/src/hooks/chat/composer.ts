import { chatLimits, countCharacters, messageInputSchema } from '@sle/core';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { queueMessage } from '../../lib/chat/outbox';
import { typingOf } from '../../lib/chat/typing';
import { toast } from '../../stores/overlays';
import { useSession } from '../account';
import { useDraft } from './draft';

interface Composer {
  text: string;
  setText: (text: string) => void;
  /** The length, once it is near the limit. */
  used?: number;
  error?: string;
  canSend: boolean;
  send: () => Promise<void>;
}

const COUNTER_FROM = chatLimits.message * 0.9;
const textSchema = messageInputSchema.shape.text;

export function useComposer(conversationId: string, onQueued: () => void): Composer {
  const { t } = useTranslation();
  const session = useSession();
  const { text, setText, latestText } = useDraft(conversationId);
  const storing = useRef(false);
  const used = countCharacters(text);
  const checked = used > 0 ? textSchema.safeParse(text) : undefined;
  const typing = typingOf(session);
  useEffect(() => () => typing.tell(conversationId, false), [typing, conversationId]);

  function type(typed: string): void {
    setText(typed);
    typing.tell(conversationId, typed.trim() !== '');
  }

  async function send(): Promise<void> {
    // A second press can come before the emptied composer is drawn.
    const message = latestText();
    if (storing.current || !textSchema.safeParse(message).success) return;
    storing.current = true;
    try {
      await queueMessage(session, conversationId, message);
      // Whatever was typed while the message was being stored stays.
      if (latestText().startsWith(message)) setText(latestText().slice(message.length));
      typing.sent(conversationId);
      onQueued();
    } catch {
      toast(t('common.notStored'));
    } finally {
      storing.current = false;
    }
  }

  return {
    text,
    setText: type,
    used: used >= COUNTER_FROM ? used : undefined,
    error: checked?.error?.issues[0]?.message,
    canSend: checked?.success ?? false,
    send,
  };
}
