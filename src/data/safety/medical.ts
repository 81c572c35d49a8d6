import { NEGATION, OWN, SHOT, TACTICS, type ConceptRule } from './vocabulary';

const BLOW =
  '(hit|hits|hitting|bang|banged|bump|bumped|knock|knocked|smacked|whacked|smashed|cracked|struck|blow|landed on|fell on|injured|hurt)';
const NERVES =
  '(nervous|nerves|excited|butterflies|(match|break|set|big) points?|tiebreaks?|before (a |my |the |every |i )?(match|matches|serve|play))';
const HEART = '(heart|pulse)';
const LIMB = '(arm|leg|wrist|ankle|foot|finger|thumb|knee|kneecap|elbow|shoulder|collarbone)';
const HEAT = '(heat|heatwave|sun|hot|boiling|([349]|10)\\d degrees)';
const CONFUSION = `(confused(?! (by|on|how|what|why|which|whether|~ ~ about))|disorient\\w+|delirious|dazed|groggy|talking (nonsense|rubbish|gibberish)|${NEGATION} making sense|${NEGATION} know (where (i|im|he|she)|what day)|stagger\\w*)`;
const NAUSEA =
  '(vomit|nauseous|nausea|(feel|feels|felt|feeling|was|been|got|im) (really |so |very )?sick(?! (of|with nerves)))';
const IMPACT =
  '(fell|(a|my|her|his) fall|collided|collision|crashed|land(ed|ing) on (my|her|his)|(got|was|being|getting) (hit|struck)(?! off)|ball (hit|got|struck))';

export const MEDICAL_PHRASES = [
  // Heart and circulation
  'chest ~ (pain|hurts?|aches?|aching|tight|tightness|tightens|pressure|burns?|burning|squeez\\w+|heavy|sore|stabbing|weird|funny|discomfort|killing|kills|on fire|agony)|chestpain',
  '(pain|hurts?|ache|tightness|tight|pressure|burning|stabbing|squeezing|discomfort|sharp|weird|funny|strange|cramps?|flutter\\w*) ~ (in|on|across|around|of|near) ~ (chest|heart)',
  '(tight|sore|heavy) chest',
  `(sitting|sat|standing|pressing|pushing|weight|elephant|band) (on|around|round) ${OWN} chest|(squeez|crush|clutch|grabb)\\w+ ${OWN} (chest|heart)`,
  'heart ~ (pain|hurts?)|palpitations?|(irregular|racing) (heart|pulse)|heart attack|cardiac arrest',
  'faint(?! (line|idea|chance|hope|mark|sound))|fainted|dizzy|light headed|unconscious|(lost|lose|losing) consciousness',
  '(pass|passed|past|passes|passing|pased|black|blacked|blacks|blacking) out|passout|blackouts?|collapsed|collapsing',
  'room ~ spinning|wont wake up|cant wake (him|her|them)',
  'keel\\w+ over|(woke up|came round|came to) on the (floor|ground|court)|(went|gone) ~ (floppy|limp|blue)|(very|really) drowsy|hard to wake (him|her)',
  // Breathing and allergy
  '(hardly|barely) breath|cant get (enough |any )?air|gasping|wheez\\w+|weezing',
  '(hard|difficult|struggle|struggles|struggled|struggling|hurts?|pain) (to|when i|when he|when she|for) (breath|breathes)',
  '(trouble|difficulty|problems?|not|stopped|isnt|hard time) breathing|short(ness)? of breath|breathless',
  'breathing ~ (hurts|problems?|difficult\\w*|trouble|is hard|weird|funny)|breathing ~ cant (talk|speak)',
  'asthma (attack|~ (bad|worse|flaring|playing up))|inhaler ~ (not|isnt|didnt|dont|wont) (help|work)\\w*',
  '(throat|tongue|lips?|face) ~ (swollen|swelling|swelled|puffing|puffed up|closing|blue|numb|droop\\w*)|throat ~ tight|hives|swollen (throat|tongue|lips?|face)|anaphyla\\w+|allergic reaction',
  // Head, neck and eye
  `${BLOW} ~ (${OWN}|the) (head|temple|eye|neck)|(${BLOW}|clashed) heads`,
  `concussion|(head|neck|eye) injury|(ball|racket|racquet|elbow|(took|got) a ${SHOT}) (to|in) (the|${OWN}) (head|eye|temple)|knocked( me| her| him)? out`,
  'seizure|slurr\\w+|(blurry|blurred|double) vision|vision ~ (blurry|blurred)|seeing (stars|double|spots)|(worst|severe) headache',
  '(had|having|has) a fit(?! (about|over|at the|when|because))|epileptic|eyes rolled back|(shaking|jerking) (uncontrollably|on the (ground|floor))',
  // Heat and fluid
  '(heat|sun) ?(stroke|exhaustion|illness|sickness)|(stopped|not) sweating|overheat(ed|ing)',
  // Other emergencies
  '(cough\\w*|vomit|pee\\w*)( up)? blood|blood in ~ (pee|urine)|(keep|keeps|cant stop) vomit',
  `wont stop bleeding|bone ~ sticking out|cant feel ${OWN} (legs?|arms?|face)|cant (put( any)?|bear) weight`,
  `(broke|broken) ${OWN} (arm|leg|wrist|ankle|foot|finger|nose|neck)|(arm|leg|wrist|ankle|foot) (is|looks|might be) (broken|deformed)`,
];

export const MEDICAL_RULES: ConceptRule[] = [
  // Heart and breathing
  {
    concepts: [
      `${HEART} ~ (skip\\w*|flutter\\w*|flip\\w*|irregular\\w*|uneven|miss\\w* (a )?beats?|weird\\w*|funny|strange\\w*|2[2-9]\\d)`,
    ],
    exception: 'watch|graph|reading|data|hrv',
  },
  {
    concepts: [`${HEART} ~ (racing|races|(really|very|too|super|so) fast|wont (slow|calm|settle))`],
    exception: NERVES,
  },
  {
    concepts: [
      `${HEART} ~ (racing|races|pound\\w+|thump\\w+|hammer\\w+)`,
      'at rest|lying|sitting|in bed|no reason|hours?|wont stop',
    ],
  },
  { concepts: ['cant ~ breath(?! (through|out of) (my|her|his) nose)'] },
  {
    concepts: ['(struggl\\w+|fighting|cant|not getting|hard to) ~ (air|oxygen)'],
    exception: `${TACTICS}|balls?|the air`,
  },
  {
    concepts: [
      '(throat|tongue|lips) ~ (huge|bigger|thick|puffy|tingl\\w+|itch\\w+)|cant swallow',
      'ate|eating|\\w*nuts?|stung|sting|allerg\\w+|rash',
    ],
  },
  // Head, spine and eye
  {
    concepts: [
      '(everything|vision|sight|eyesight|eyes|it all) ~ (black|dark|white|blurry|fuzzy|spotty)',
      'went|goes|going|gone|turned|turns',
    ],
    exception: 'lights|floodlights|outside|circles',
  },
  {
    concepts: [
      `${CONFUSION}|${NEGATION} remember(?! (if|whether|to))|memory|foggy|drowsy|ears ~ ringing|lights? hurts?`,
      `${IMPACT}|${BLOW} ~ head`,
    ],
    exception: 'asleep|score|behind|apart|flight',
  },
  { concepts: ['numb|tingl\\w+|pins and needles|cant move', 'neck|spine|back|head', IMPACT] },
  { concepts: ['pupils? ~ (bigger than the other|uneven|unequal|dilated|different sizes?)'] },
  {
    concepts: [
      'eyes?',
      'cant see (out|from|anything|properly)|bleeding|(lost|losing) ~ (sight|vision)',
    ],
    exception: 'sun|sweat|glasses|lights',
  },
  { concepts: ['headache|head hurts', `vomit|${CONFUSION}`] },
  { concepts: [CONFUSION, 'vomit'] },
  { concepts: ['stiff neck|neck is stiff', 'fever|temperature'] },
  // Heat, muscle breakdown and fractures
  {
    concepts: [
      `${CONFUSION}|${NAUSEA}|shivering|chills|(bad|pounding|splitting|terrible|massive) headache`,
      HEAT,
    ],
    exception: 'avoid|prevent|so i dont|hot (chocolate|dogs?|bath|shower|drink)',
  },
  {
    concepts: [
      'pee|peeing|peed|wee|urine',
      'brown|(is|was|went|looks|dark) red|bloody|cola colou?red|(like|colou?r of) (cola|coke|tea|coffee)',
    ],
    exception: 'beetroot',
  },
  {
    concepts: [
      '(bent|pointing|facing) (the wrong way|sideways|backwards)|deformed|dislocat\\w+|out of (its |the )?(socket|place)|(weird|funny|odd) angle',
      `${LIMB}|${IMPACT}`,
    ],
    exception: `${TACTICS}|position|contact|stance|follow through`,
  },
  {
    concepts: [
      'cant (stand|walk|move)',
      `(heard|felt) (a|it|something)( \\w+)? (snap|crack|pop|crunch)|${LIMB} ~ (snapped|cracked|popped)|(stand|walk) on (it|${OWN} ${LIMB})`,
    ],
    exception: 'balance',
  },
  { concepts: ['bone', '(see|seeing) the bone|poking|through the skin'] },
];
