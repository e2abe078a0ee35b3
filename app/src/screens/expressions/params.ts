import type { Correction } from '@sle/core';

/** What an expression starts as when it is saved from a chat or a translation. */
export interface ExpressionSeed {
  source: 'chat' | 'translate';
  /** The whole sentence. From a chat, the user may pick some of its words. */
  text: string;
  meaning?: string;
  /** The text's language if it is known, or else the likely ones, most likely first. */
  langCodes: string[];
  /** Set when `text` is the corrected form of the user's own sentence. */
  correction?: Pick<Correction, 'original' | 'note'>;
}

export interface ExpressionsScreens {
  Expressions: undefined;
  ExpressionEditor: { expressionId?: string; seed?: ExpressionSeed } | undefined;
  Review: { langCode?: string } | undefined;
}
