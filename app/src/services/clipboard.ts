import { setStringAsync } from 'expo-clipboard';
import { i18n } from '../lib/i18n';
import { toast } from '../stores/overlays';

/** Copies the text, and tells the user whether that worked. */
export async function copyText(text: string): Promise<void> {
  const copied = await setStringAsync(text).catch(() => false);
  toast(i18n.t(copied ? 'chat.copied' : 'chat.notCopied'));
}
