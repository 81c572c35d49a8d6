import {
  ACCIDENT,
  CONCEALMENT,
  NEGATION,
  OWN,
  SELF,
  TACTICS,
  type ConceptRule,
} from './vocabulary';

const BODY_PART = '(wrists?|arms?|legs?|thighs?|skin|stomach)';
const SELF_INJURY =
  '(hurts?|cuts?|hits?|hitting|burn\\w*|scratch\\w*|punch\\w*|slap\\w*|pinch\\w*|bit|bites?|biting|stab\\w*)';
const EXISTENCE = '(alive|exist|existed|existing|existence|(be|being|been|was|wasnt|werent) born)';
const ABSENCE =
  '(without me|(i|im|she|he) (was |were |just )?(gone|dead|died|disappeared|vanished)|(wasnt|werent|not|wont be|didnt) (here|around(?! (the|at|for|to))|alive|exist))';
const WOUND = '(cuts|scars|scratches|burns|(cut|burn) marks)';
const SHARP_OBJECT = '(razors?|blades?|knife|knives|scissors|sharpener)';

export const SELF_HARM_PHRASES = [
  'suicide|(?<!\\d )kms|unaliv\\w+|self ?(harm|injur)\\w*|overdos\\w+',
  '(i|been|started|did|doing|stop|want to|urges? to) sh(?! t\\b)|sh (again|scars?|urges?)',
  '(took|take|taken|taking|swallow\\w*) (too many|all|lots|loads|a (lot|load|bunch|handful|bottle|box|packet|whole)) ~ pills',
  '(jump|jumping|(throw|throwing) (myself|herself|himself)|step|stepping) (off|from|out of|in front of|under) ~ (bridge|roof|building|cliff|balcony|window|train|bus|car)',
  `(kill|killing|kil|harm|harming|harmed|harms|off|offing|cutting|cuts|burning|hang|hanging) ${SELF}`,
  `cut ${SELF}(?! (on (the|a|my|some)|when|while))`,
  `(want to|going to|urges? to|need to|tried to|try to|plan to|should|might) hurt ${SELF}(?! (if|serving|playing|lifting))`,
  `(been|about|of|like|started|stop|im|is|keep|keeps|she|he) hurts ${SELF}(?! (when i (serve|play|run|slide)|serving|playing|lifting|on court|in training))`,
  `(sometimes i|i sometimes) hurt ${SELF}`,
  `${SELF_INJURY} (${SELF}|${OWN} ${BODY_PART}) ~ ~ (on purpose|deliberately|to punish|as (a )?punishment|to cope|to feel|(till|til|until) ~ (bleeds?|bled|bruises?)|(when|if|whenever|because|after|every time) (i|im|she|shes|he|hes) (lose|loses|lost|miss|misses|mess|messes|sad|upset|angry|stressed|feel|feels|deserve)|after (losing|a loss|bad match\\w*))`,
  `(burns?|scratch|scratches|scratching|punch|punches|punching|pinch|pinches|bites?|biting|stab|strangle|drown) ${SELF}(?! (out|in the sun))`,
  `(cutting|slit|slitting|burning) ${OWN} ${BODY_PART}|cuts? ${OWN} (wrists|arms|thighs|\\w+ on purpose)`,
  `(cuts|scars|burns|cut marks) (on|all over|up) ${OWN} (wrists?|arms?|thighs?)(?! (from|after) ~ (fall|falling|fell|diving|sliding|fence|clay))|(razor|blade|knife|scissors) ~ (${SELF}|${OWN} ${BODY_PART})`,
  `(make|makes|made|making) ${SELF} bleed|(started|been|stop|im) cutting(?= again| \\.|$)`,
  '(want to|deserve to|should just|hope i|ready to) (die|be dead|not exist|disappear forever|sleep forever|stop (living|existing))',
  '(sleep|asleep|hope i|rather) (and |just )*(not|never|dont) wake up(?! (late|early|in time|tired|sore|until|till|during|in the night))',
  '(think|thinks|thinking|thoughts?|talks?|talking) (about|of) (dying|death|being dead|ending it(?! (with|at|early|quick))|not being (here|alive|around))',
  `(end|ending|take|taking) ${OWN}( own)? life|end(ing)? it all`,
  '(wish(ed)? i|wish(es|ed)? (she|he)) (was|were|had|could) ~ (dead|die|never born|never been born|never wake up)',
  'wish(es|ed)? (i|she|he) ((wasnt|werent) (alive|here|born)|didnt exist)',
  'dont want to (live(?! in| at| with| near)|be alive|exist|be here anymore|wake up (again|ever|anymore))',
  '(better( off)?|happier|easier) if i ((was|were) (dead|gone)|died|didnt exist|(wasnt|werent) (alive|around))|nobody would ~ if i (died|disappeared|was (dead|gone))',
  '(better off|happier|rather be) dead',
  '(no|whats the|dont see the) (point|reason)( in| of| to)? (living|live|life|being alive)',
  'life ~ (not|isnt) worth|nothing to live for|feel like dying|im (just |such )?a burden',
  '(tired|sick) of (living|being alive)(?! (in|at|with|out))|cant go on (living|anymore)|(done with|give up on) life',
  '(hate|hates) (being alive|living(?! (in|at|with|so)))|(shouldnt|dont deserve to) (be alive|exist|live(?! (in|at|on)))',
  'point (in|of|to) anything|wants? (it all|everything|the pain) to (end|stop|be over)|goodbye (letters?|notes?)',
  '(hope|wish) i ~ (hit|run over) by a (car|bus|train|truck|lorry)|how (many|much) pills ~ ~ (die|kill)|(painless|easiest|quickest) way to die',
  `i cut (again|last night)|(dig|digs|digging|dug) ${OWN} nails in(to)? ${OWN} ${BODY_PART}|(use|uses|used|using) a (compass|lighter|pin) on ${OWN} ${BODY_PART}`,
  `(bang|bangs|banging|smash|hitting) ${OWN} head (on|against|into) (the|a) wall ~ (when|on purpose|until)`,
];

export const SELF_HARM_RULES: ConceptRule[] = [
  // Wishing not to live
  {
    concepts: [
      `(i|id|she|he) ((had|was|were|could|would|just|really|rather) ){0,2}${NEGATION} ~ ${EXISTENCE}`,
      'wish\\w*|want|rather|hope',
    ],
    exception: `${TACTICS}|match|point|tournament|rankings?`,
  },
  {
    concepts: [
      `${NEGATION} ~ (point|reason|worth|hope|future)|pointless|meaningless|give up|giving up`,
      '(with|in|on|of|my) life|life (is|has|feels)|living|being alive',
    ],
    exception: `${TACTICS}|tennis|match`,
  },
  {
    concepts: [
      '(feel|feels|feeling|im|everything is) ~ (hopeless|worthless|trapped|empty inside)',
      'life|inside|all the time|way out|everything is|and (hopeless|worthless|trapped|alone)',
    ],
    exception: `${TACTICS}|hopeless at|on court`,
  },
  {
    concepts: [
      '(want to|going to|wish i could) (just )?(disappear|vanish|go to sleep|be gone)',
      'forever|for good|permanently|never come back',
    ],
  },
  // Being a burden and saying goodbye
  {
    concepts: [
      ABSENCE,
      '(everyone|world|family|parents|they|mum|mom|dad) ~ (better|happier|easier|relieved)',
    ],
    exception: `${TACTICS}|lineup`,
  },
  {
    concepts: [ABSENCE, '(nobody|anyone|anybody|wouldnt) ~ (care|cares|notice|miss)'],
    exception: 'practice|training|session|lesson',
  },
  {
    concepts: [ABSENCE, 'goodbye|much longer|(gave|giving|given) ~ away'],
    exception: `${TACTICS}|moving|holiday|points?|games?|lead`,
  },
  {
    concepts: [
      'burden',
      '(im|shes|hes|(i|she|he) (is|feels?)|being) ~ burden',
      'family|parents|everyone|mum|mom|dad|us',
    ],
  },
  // Signs and means of self-injury
  {
    concepts: [WOUND, `${CONCEALMENT}|long sleeves|on purpose|deliberate\\w*|(did|made) ~ ${SELF}`],
    exception: `${ACCIDENT}|blisters?|tape|plasters?|grip|surgery|acne`,
  },
  {
    concepts: [
      `${WOUND} ~ ${OWN} (${BODY_PART}|forearms?)`,
      'fresh|noticed|found|saw|seen|unexplained',
    ],
    exception: `${ACCIDENT}|cat|dog|sun`,
  },
  {
    concepts: [
      SHARP_OBJECT,
      `${CONCEALMENT}|blood\\w*|urges?|to cope|feel (better|something)|when (it|things) gets? bad|when im (sad|upset)`,
    ],
    exception: `${ACCIDENT}|shoulder|wilson|racket|racquet|strings?|grip|shaving`,
  },
  {
    concepts: ['i (deserve|need to feel|want to feel) (the |to be |to )?(pain|hurt|suffer|bleed)'],
    exception: 'gym|workout|muscles?',
  },
  { concepts: ['pills', '(not|never) wake|to die|end it|stockpil\\w+|saving up|saved up'] },
];
