export const practice = {
  greeting: 'Hello, {{name}}',
  streak: 'Day streak',
  longest: 'Best streak',
  due: 'Cards due',
  goal: {
    title: "Today's goal",
    progress: '{{actions}} of {{goal}} practice actions today',
    met: 'Goal met',
    left_one: '{{count}} more to go',
    left_other: '{{count}} more to go',
    explanation: 'Every message, correction and reviewed card counts.',
  },
  upNext: 'Up next',
  cardsDue_one: '{{count}} card to review',
  cardsDue_other: '{{count}} cards to review',
  nothingDue: 'Nothing to review right now',
  reviewHint: 'Recall each meaning, then grade yourself.',
  startReview: 'Start review',
  expressionsHint: 'Search, listen and edit',
} as const;

export const practiceReasons = {} as const;
