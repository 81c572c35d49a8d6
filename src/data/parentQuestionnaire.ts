export const PARENT_AREA_LABELS = {
  support: 'Support',
  expectations: 'Expectations',
  matchday: 'Matchday behaviour',
  independence: 'Independence',
} as const;

export type ParentArea = keyof typeof PARENT_AREA_LABELS;

export const FREQUENCY_LABELS = ['Never', 'Rarely', 'Sometimes', 'Often', 'Always'];

/** Stored answers are indexed by this order. A reversed item counts as 6 minus its answer. */
export const PARENT_QUESTIONS: readonly { area: ParentArea; text: string; isReversed: boolean }[] =
  [
    {
      area: 'support',
      isReversed: false,
      text: 'I am just as warm with my child after a loss as after a win.',
    },
    {
      area: 'support',
      isReversed: false,
      text: 'I listen to how my child feels about tennis before giving my view.',
    },
    {
      area: 'support',
      isReversed: true,
      text: 'I remind my child how much time or money their tennis costs.',
    },
    {
      area: 'expectations',
      isReversed: false,
      text: 'I praise effort and attitude more than results.',
    },
    {
      area: 'expectations',
      isReversed: true,
      text: "I compare my child's results with other players' results.",
    },
    {
      area: 'expectations',
      isReversed: true,
      text: 'I tell my child which matches they ought to win.',
    },
    {
      area: 'matchday',
      isReversed: false,
      text: 'I look calm and encouraging, whatever the score.',
    },
    {
      area: 'matchday',
      isReversed: true,
      text: 'I call out advice or react to line calls during a match.',
    },
    {
      area: 'matchday',
      isReversed: true,
      text: "I go through my child's mistakes on the way home.",
    },
    {
      area: 'independence',
      isReversed: false,
      text: 'My child has a real say in their goals and tournaments.',
    },
    {
      area: 'independence',
      isReversed: false,
      text: 'I let my child get their own bag and drinks ready.',
    },
    {
      area: 'independence',
      isReversed: true,
      text: 'I answer for my child when the coach asks them something.',
    },
  ];
