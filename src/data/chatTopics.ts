const COACH_TOPICS = [
  {
    label: 'Tactics',
    question: 'Which drills teach juniors to build a point instead of going for early winners?',
  },
  {
    label: 'Recovery',
    question: 'How should I adapt a group session for a player whose readiness is low?',
  },
  { label: 'Mental toughness', question: 'How can I help a player who tightens up on big points?' },
  { label: 'Tournament week', question: 'How should the week before a key tournament look?' },
];

export const CHAT_TOPICS = {
  player: [
    { label: 'Match strategy', question: 'How do I beat someone who gets every ball back?' },
    { label: 'Recovery', question: 'How should I recover after my training this week?' },
    { label: 'Staying calm', question: 'How do I stay calm when I get nervous on big points?' },
    { label: 'Match preparation', question: 'How do I prepare for my next tournament?' },
  ],
  parent: [
    { label: 'After a loss', question: 'What should I say to my child after a tough loss?' },
    { label: 'Recovery', question: 'How can I tell whether my child is getting enough rest?' },
    { label: 'Nerves', question: 'How can I help when my child is nervous before a match?' },
    { label: 'Tournament day', question: 'How do I best support my child at a tournament?' },
  ],
  coach: COACH_TOPICS,
  director: [
    {
      label: 'Season planning',
      question: "How do I balance training and rest across a junior academy's season?",
    },
    {
      label: 'Working with parents',
      question: 'How do we set clear expectations for parents at matches?',
    },
    ...COACH_TOPICS.slice(2),
  ],
};
