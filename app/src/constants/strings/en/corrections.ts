export const corrections = {
  title: 'Correct message',
  original: 'Original',
  corrected: 'Corrected text',
  changes: 'Changes',
  noChanges: 'Edit the text, and your changes show here.',
  note: 'Note (optional)',
  notePlaceholder: 'Explain why, in a few words',
  post: 'Post correction',
  missing: 'This message cannot be corrected',
  missingHint: 'You can correct the messages that your partner sent in this chat.',
  yours: 'Your correction',
  by: 'Correction by {{name}}',
  actions: 'Correction actions',
  makeCard: 'Add to review',
  mine: {
    title: 'My corrections',
    emptyTitle: 'No corrections yet',
    empty: 'When a partner corrects you, it appears here, one tap from a review card.',
    showInChat: 'Show in chat',
    toChats: 'Go to your chats',
  },
  styles: {
    everything: '{{name}} likes to have everything corrected.',
    main: '{{name}} likes to have only the main mistakes corrected.',
    asked: '{{name}} likes to be corrected only after asking for it.',
  },
  spoken: {
    summary: 'Correction: {{text}}',
    replaced: 'Replaced {{from}} with {{to}}.',
    removed: 'Removed {{text}}.',
    added: 'Added {{text}}.',
    quoted: '“{{text}}”',
    space: 'a space',
    lineBreak: 'a line break',
  },
} as const;

export const correctionsReasons = {} as const;
