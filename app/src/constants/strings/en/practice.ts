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
    explanation:
      'Every message, correction, card and writing entry counts, and each minute as a speaker in a room.',
  },
  upNext: 'Up next',
  cardsDue_one: '{{count}} card to review',
  cardsDue_other: '{{count}} cards to review',
  nothingDue: 'Nothing to review right now',
  reviewHint: 'Recall each meaning, then grade yourself.',
  startReview: 'Start review',
  week: {
    title: 'Last seven days',
    met: '{{day}}: goal met',
    actions_one: '{{day}}: {{count}} practice action',
    actions_other: '{{day}}: {{count}} practice actions',
  },
  tools: 'Your tools',
  expressionsHint: 'Search, listen and edit',
  review: 'Review',
  reviewRowHint: 'Due cards and the days ahead',
  decksHint: 'Vocabulary, pronunciation, sentences and culture',
  writingHint: 'Write a few lines and have them corrected',
  translateHint: 'Look up a phrase and save it',
  correctionsHint: 'What your partners have corrected',
} as const;

export const practiceReasons = {} as const;
