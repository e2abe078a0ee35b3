export const assist = {
  unavailable: 'Translation unavailable',
  translating: 'Translating…',
  translated: 'Machine translation',
  translatedFrom: 'Machine translation from {{language}}',
  readsTheSame: 'This reads the same in your language.',
  screen: {
    title: 'Translate',
    text: 'Text to translate',
    placeholder: 'Type or paste text in any language',
    target: 'Translate into',
    action: 'Translate',
    alreadyIn: 'This seems to be in {{language}} already. Choose another language to translate it into.',
    chooseSource: 'Choose the original’s language',
    copy: 'Copy',
    save: 'Save as expression',
    downloading: 'This server is downloading its translation model: {{received}} of {{total}} MB.',
  },
  suggest: {
    action: 'Suggest correction',
    remaining_one: '{{count}} left today',
    remaining_other: '{{count}} left today',
    none: 'No suggestions',
    made: 'Suggested by a machine, which can be wrong. Check it before you post.',
    spellingOnly: 'Spelling only',
    noGrammar: 'Grammar is not checked in {{language}}.',
    unavailable: 'Suggestions unavailable',
    limitReached_one: 'You have used all of today’s suggestions. The next is ready within an hour.',
    limitReached_other: 'You have used all of today’s suggestions. The next is ready in {{count}} hours.',
  },
} as const;

export const assistReasons = {
  suggestion_limit: 'You have used all of today’s suggestions.',
  model_downloading: 'The server is still downloading its model. Try again in a few minutes.',
  engine_missing: 'This server is not set up for it yet.',
  engine_busy: 'The server is busy. Try again shortly.',
  unsupported_language: 'This server does not cover that language.',
} as const;
