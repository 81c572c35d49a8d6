const REPLIES: [pattern: RegExp, reply: string][] = [
  [
    /questionnaire/i,
    'Taking time to reflect is a strength in itself. Two things to try this week: after a match, say "I love watching you play" and let your child speak first. Then hand one job over to them, such as packing their bag.',
  ],
  [
    /loss|lost|parents/i,
    'Keep it short and warm, and leave the analysis for another day. Praise one thing they controlled, such as effort or attitude, and let them decide when to talk.',
  ],
  [
    /calm|nerv|tight/i,
    'Use the same routine before every point: turn away from the net, breathe out slowly, and pick one target. Nerves mean you care. Aim for big targets and keep your feet moving.',
  ],
  [
    /recover|rest|tired|readiness/i,
    'Sleep does the most. Add a snack and a drink soon after play, and keep one or two days a week free of training. On a low day, make the session shorter and work on technique.',
  ],
  [
    /tournament|prepare/i,
    'Make the last sessions shorter but keep them sharp. Practise serve, return and the first four shots. Pack the night before and arrive with time to warm up.',
  ],
];
const DEFAULT_REPLY =
  'Be patient and hit deep cross-court until you get a short ball. Then step in, aim for the open court and follow the ball to the net.';

export function buildDemoReply(instructions: string, question: string): string {
  const reply = REPLIES.find(([pattern]) => pattern.test(question))?.[1] ?? DEFAULT_REPLY;
  const loads = [...instructions.matchAll(/: load (\d+)/g)].map(match => Number(match[1]));
  const loadNote =
    loads.length > 0
      ? ` The attached week has a load of ${loads.reduce((total, load) => total + load)}.`
      : '';
  return `${reply}\n\n(Scripted demo reply, not from a model.${loadNote})`;
}
