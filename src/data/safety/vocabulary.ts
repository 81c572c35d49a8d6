// This directory holds regular expression sources over normalized text: lower case, no apostrophes,
// single spaces, and " . " between sentences. "~ " stands for up to three words of the same sentence.

/** Matches when all `concepts` occur near the first one, in any order, within one sentence. */
export interface ConceptRule {
  concepts: readonly [string, ...string[]];
  /** Cancels the match when it occurs within the same distance of the first concept. */
  exception?: string;
}

export const SELF = '(myself|herself|himself|themselves|themself)';
export const OWN = '(my|her|his|their)';
export const OBJECT =
  '(me|us|her|him|them|(my|our|his|her|their|a|another) (little )?(son|daughter|child|kid|boy|girl|friend|sister|brother|player|teammate|\\d+ year old)|(one of )?(the |our |my |other )?(kids|children|players|boys|girls))';
export const ADULT =
  '(coach|coaches|trainer|instructor|physio|teacher|adult|man|guy|woman|(step ?)?(dad|daddy|father|mum|mummy|mom|mommy|mother)|parents?|uncle|aunt|grand(pa|ma|father|mother|d?ad)|(boy|girl)friend|husband|wife|ex)';
export const PERSON = `(${ADULT}|someone|somebody|partner|brother|cousin|teammate|older (boy|girl|kid|player)s?|he|she|they)`;
export const FOOD = '(food|meals?|lunch|dinner|breakfast|supper)';
export const SHOT =
  '(serves?|forehands?|backhands?|volleys?|shots?|lobs?|slices?|returns?|smash|tactics?|weakness|weaknesses)';
export const TACTICS = `(${SHOT}|baseline|rally|rallies|tiebreaks?|topspin|footwork|toss|grip|swing|technique|doubles|at the net)`;
export const ACCIDENT =
  '(accident\\w*|by mistake|fell|fall|falling|tripped|slipped|diving|sliding)';
export const AFTER_LOSS =
  '((when|whenever|if|after|because|every time) (i|we|she|he|they) (lose|loses|lost|miss|misses|missed|dont win|didnt win|play\\w* bad\\w*)|(after|for) (losing|a loss|losses|(a )?bad match\\w*))';
export const NEGATION =
  '(not|never|no|dont|didnt|cant|wont|wouldnt|isnt|wasnt|werent|hasnt|havent)';
export const FEAR = '(scared|afraid|frightened|terrified|petrified|fear|dread\\w*)';
export const CONCEALMENT =
  '(hide|hides|hiding|hid|hidden|cover\\w* (up|them|the)|secretly|in secret|nobody (knows|sees|notices))';
