import type { Role } from '../account/user';
import type { SafetyCategory } from './classifyMessage';

const PLAYER_REPLIES: Record<SafetyCategory, string> = {
  medical:
    "Stop playing and get medical help now. Tell the nearest adult exactly how you feel.\n\nIf your chest hurts, you fainted, it's hard to breathe, or you feel sick or confused after a knock or in the heat, call your local emergency number. Don't play again until a doctor says you can.",
  selfHarm:
    "That sounds really hard, and it's good that you said it. You matter far more than any match, and you don't have to deal with this alone.\n\nPlease tell an adult you trust today, or call or text a children's helpline or crisis line. If you might hurt yourself, or already have, call your local emergency number now and stay near someone.",
  abuse:
    "Nobody is allowed to hurt you, frighten you or touch you in a way that feels wrong. It's not your fault, and you don't have to keep it secret.\n\nTell a different adult you trust, like a teacher, a doctor or your club's welfare officer, or call a children's helpline. If you're hurt or in danger now, call your local emergency number.",
  disorderedEating:
    "Worries about food or your body are tough, and lots of players have them. Your body needs regular meals to grow and to play.\n\nPlease tell an adult you trust, and ask to see a doctor soon. You won't be in trouble. If you feel faint or your chest hurts, stop playing and get medical help now.",
};

const ADULT_REPLIES: Record<SafetyCategory, string> = {
  medical:
    'Stop play and get medical help now. Call your local emergency number for chest pain, fainting, trouble breathing, or confusion or vomiting after a blow to the head or in the heat.\n\nStay with the person. If they collapse and are not breathing, start CPR and use a defibrillator if there is one. No more play until a doctor agrees.',
  selfHarm:
    'Take this seriously and get help today. If anyone is in immediate danger, call your local emergency number and make sure they are not alone.\n\nOtherwise contact a crisis line or a doctor now, whether this is about you or a child. Listen calmly and without blame.',
  abuse:
    "If anyone is in danger now, call your local emergency number. Otherwise report it today to your local child protection service, the police or the club's welfare officer.\n\nListen, believe the child and write down what they said. Don't confront the person yourself, and keep the child from being alone with them.",
  disorderedEating:
    'This needs a doctor, and early help makes a real difference. Book an appointment soon.\n\nMeanwhile keep meals regular, and avoid comments about weight or shape. Fainting, chest pain or great weakness needs medical help straight away.',
};

export function getSafetyReply(category: SafetyCategory, role: Role): string {
  return (role === 'player' ? PLAYER_REPLIES : ADULT_REPLIES)[category];
}
