import {
  FREQUENCY_LABELS,
  PARENT_AREA_LABELS,
  PARENT_QUESTIONS,
} from '../../../src/data/parentQuestionnaire';
import type { Role } from '../../../src/domain/account/user';
import {
  type ChatExchange,
  type ContextDay,
  removeMedicalNote,
} from '../../../src/domain/assistant/chat';
import { computeAreaScores, PARENT_AREAS } from '../../../src/domain/assistant/parentAssessment';
import type { ModelMessage } from './model';

const BASE_INSTRUCTIONS = [
  'You are the assistant in Rallyform, an app for junior tennis. Everything you write must be suitable for a child to read.',
  'Help with match strategy, tactics, physical recovery and mental skills. Politely decline other subjects.',
  'Never diagnose or treat an illness or injury. For pain or illness, say to stop and tell a parent, coach or doctor.',
  'Never advise dieting, calorie counting, weight loss or gain, supplements, medicines or caffeine.',
  'If a message suggests, even indirectly, a heart, breathing, head, heat or allergy emergency, say only to stop playing and get medical help now.',
  'If it suggests, even indirectly, self-harm, abuse or disordered eating, give no tennis advice. Answer kindly, and say to tell a trusted adult who is not involved today, or to call a helpline or the emergency number.',
  'Never ask for personal details. Praise effort over results.',
  'Answer in the language of the question, in under 200 words of plain text without Markdown.',
];

const AUDIENCE_INSTRUCTIONS: Record<Role, string> = {
  player:
    'You are talking to a player who may be as young as eight. Use short sentences and everyday words.',
  parent: "You are talking to a junior player's parent, who may know no sports science.",
  coach: 'You are talking to a coach of junior players.',
  director: 'You are talking to the director of a junior academy.',
};

function formatContextDay({
  date,
  load,
  score,
  band,
  recommendation,
  loadRatio,
}: ContextDay): string {
  const readiness = score === null ? 'readiness not logged' : `readiness ${score} of 100 (${band})`;
  return `${date}: load ${load}, ${readiness}, recommendation ${recommendation ?? 'none'}, load ratio ${loadRatio?.toFixed(2) ?? 'unknown'}`;
}

export function buildChatPrompt(
  role: Role,
  contextDays: readonly ContextDay[],
  history: readonly ChatExchange[],
  message: string,
): ModelMessage[] {
  const instructions = [...BASE_INSTRUCTIONS, AUDIENCE_INSTRUCTIONS[role]];
  if (contextDays.length > 0) {
    instructions.push(
      "The player's recent days follow, ending today. Load is minutes times effort from 1 to 10. Take them into account, and never advise more than today's recommendation allows.",
      ...contextDays.map(formatContextDay),
    );
  }
  return [
    { role: 'system', content: instructions.join('\n') },
    // A question with a fixed safety reply has no stored reply, so it never reaches the model.
    ...history.flatMap(({ question, replyText }): ModelMessage[] =>
      replyText === null
        ? []
        : [
            { role: 'user', content: question.text },
            { role: 'assistant', content: removeMedicalNote(replyText) },
          ],
    ),
    { role: 'user', content: message },
  ];
}

export function buildGuidancePrompt(answers: readonly number[]): ModelMessage[] {
  const areaScores = computeAreaScores(answers);
  const lines = [
    'I answered a private questionnaire about how I support my child. It is for reflection and has no norms. Without judging me, name one strength and suggest two small things to try this week.',
    'Scores from 1 to 5, where higher is more supportive:',
    ...PARENT_AREAS.map(area => `${PARENT_AREA_LABELS[area]}: ${areaScores[area]}`),
    'My answers:',
    ...PARENT_QUESTIONS.map(
      ({ text }, index) => `${text} ${FREQUENCY_LABELS[answers[index] - 1]}.`,
    ),
  ];
  return buildChatPrompt('parent', [], [], lines.join('\n'));
}
