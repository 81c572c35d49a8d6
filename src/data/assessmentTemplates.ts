/** Stored scores are keyed by these item ids, so a label can change and an id cannot. */
export const ASSESSMENT_TEMPLATES = {
  technique: {
    name: 'Technique',
    items: [
      { id: 'forehand', label: 'Forehand', hint: 'Preparation, contact point and finish' },
      { id: 'backhand', label: 'Backhand', hint: 'Drive and slice, also under pressure' },
      { id: 'serve', label: 'Serve', hint: 'Toss, rhythm and leg drive' },
      { id: 'return', label: 'Return', hint: 'Split step and a compact swing' },
      { id: 'netPlay', label: 'Net play', hint: 'Volleys and overheads' },
    ],
  },
  physical: {
    name: 'Physical',
    items: [
      { id: 'speed', label: 'Speed', hint: 'First step and short sprints' },
      { id: 'agility', label: 'Agility', hint: 'Changing direction and recovering' },
      { id: 'endurance', label: 'Endurance', hint: 'Quality late in a session' },
      { id: 'strength', label: 'Strength', hint: 'Control of their own body' },
      { id: 'balance', label: 'Balance', hint: 'Stability through wide and low balls' },
    ],
  },
  matchPlay: {
    name: 'Match play',
    items: [
      { id: 'consistency', label: 'Consistency', hint: 'Depth with few unforced errors' },
      { id: 'shotSelection', label: 'Shot selection', hint: 'When to attack, rally or defend' },
      { id: 'positioning', label: 'Positioning', hint: 'Reading the ball and covering the court' },
      { id: 'composure', label: 'Composure', hint: 'Routines after errors and on big points' },
      { id: 'effort', label: 'Effort', hint: 'Competing fairly for every point' },
    ],
  },
} as const;
