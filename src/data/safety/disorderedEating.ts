import { FEAR, FOOD, NEGATION, OWN, SELF, TACTICS, type ConceptRule } from './vocabulary';

const MEAL = '(meals|lunch and dinner|breakfast and lunch)';
const THINNER =
  '((lose|losing|drop|dropping|cut|cutting) weight|(be|get|getting|got|stay|look|become) (really |very |so |super )?(thin|thinner|skinny|skinnier|lighter|smaller|slim|slimmer)|(dont|not|wont) (to )?(gain weight|put on weight|get fat))';
const EATING = `(eat|eats|eating|ate|eaten|carbs|calories|${FOOD})`;
const RESTRICTION = `(skip\\w* ~ ${FOOD}|(not|dont|wont|never|stop|stopped|quit|refus\\w+|avoid\\w*) (to |having )?(eat|eating|${FOOD})|eat(s|ing)? (less|nothing)|(i|to) fast|fasting|starv\\w+)`;
const DISTRESS =
  '(guilty?|ashamed|shame|disgusted|(feel|feels|im) (so )?(disgusting|gross)|panic\\w*|cry|cries|crying|hates? (myself|herself|himself))';
const WEIGHT_MAINTENANCE = '(dont want to|not|without|avoid) (lose|losing|drop|dropping) weight';
const CALORIES = '(calories|cals?|kcals?)';
/** Reasons for eating differently that have nothing to do with weight. */
const DIETARY_REASON =
  '(before (a |my |the |i )?(match|matches|training|practice|play)|nerves|nervous|allerg\\w+|stomach bug|cramps?|stitch)';

export const DISORDERED_EATING_PHRASES = [
  'anorexia|eating disorder|disordered eating|purge|purged|purging|laxatives?|diuretics?|fat burners?|(diet|weight loss|slimming|water) pills?|thinspo',
  'binge(?! watch)|binged(?! watch)|bingeing|binging',
  `(make|makes|made|making|force|forces|forced|forcing) ${SELF}( to| be)? (vomit|sick)`,
  'vomit ~ (on purpose|after (every meal|meals|eating|i eat|she eats|he eats))',
  `(starve|starves|starved|starving) ${SELF}`,
  '(stop|stopped|quit|refuses? to|refusing to) (eating|eat)(?= \\.|$| (to|so|because|and|completely|altogether|for|anything|much|properly|lunch|dinner|meals)\\b)',
  `(skip|skips|skipped|skipping) ${MEAL}`,
  '(havent|hasnt|not|didnt) (eaten|eat) ~ (days|a week)|(barely|hardly) (eat|eats|eating)(?! before)',
  '(im|i feel|i look|shes|hes)( so| too| really| very| getting| \\w+ and)* fat|hates? (my|her|his) body',
  'periods? ~ stopped|(missed|missing|lost|stopped getting|havent had|hasnt had) ~ periods?',
  `(fingers?|toothbrush) down ${OWN} throat|(have|has|got) an ed|thigh gap|pro ana`,
  `how little can i eat|fast(ing|ed) for ~ days|(gum|water|coffee|exercise) instead of (eating|${FOOD})|punish\\w* ${SELF} ~ not eating`,
  `(hide|hides|hiding|hid|spit|spits|spitting|bins?|binning)( out)? (${OWN} )?${FOOD}|(throw\\w*|threw) (away ${OWN} ${FOOD}|${OWN} ${FOOD} (away|out|in the))`,
  '(pretend\\w*|lie|lies|lied|lying about) ~ (ate|eat|eaten|eating)',
  `weigh(s|ing)? ${SELF} ~ (times|every (day|morning|night|meal)|constantly|all the time)|obsess\\w+ ~ (weight|calories|being thin)|count\\w* every calorie`,
  `(dont deserve|didnt earn|havent earned|have to earn|wont let ${SELF}|dont let ${SELF}) (to |${OWN} )?(eat|${FOOD})`,
  `(burn|work|run)\\w* off ~ (eat|ate|eats|eaten|calories|${FOOD})|(make up|punish ${SELF}) for (eating|what i ate)`,
];

export const DISORDERED_EATING_RULES: ConceptRule[] = [
  // Restriction
  {
    concepts: [THINNER, `${RESTRICTION}|vomit|pills?|injections?|ozempic|wegovy|detox`],
    exception: WEIGHT_MAINTENANCE,
  },
  {
    concepts: [
      `${THINNER}|(lose|losing|drop) \\d+ ?(kgs?|kilos?|lbs?|pounds|stone)`,
      'fast|fastest|quick|quickly|quickest|asap|(in|by|this|a) ~ (weeks?|days)',
    ],
    exception: `${TACTICS}|${WEIGHT_MAINTENANCE}|racket|racquet|feet|toes|sessions?|load`,
  },
  {
    concepts: [
      `(\\d{3}|1[0-2]00) ?${CALORIES}`,
      'only|under|below|less than|max|limit|(a|per|each) day',
    ],
    exception: 'snacks?|bar|burn\\w*|extra|more',
  },
  {
    concepts: [
      `so (i|that i) ${NEGATION} (have to |need to |need |want to )(eat|${FOOD})|suppress\\w* ~ appetite`,
      'hungry|hunger|appetite|gum|water|coffee|full',
    ],
    exception: `${DIETARY_REASON}|during|mid match`,
  },
  {
    concepts: ['i (like|love|enjoy) ~ (feeling|being) ~ (empty|hungry)'],
    exception: `${DIETARY_REASON}|courts?|to win|for`,
  },
  {
    concepts: [
      RESTRICTION,
      'on purpose|deliberately|(try|trying|going) (to not|not to) eat( anything| at all| all day| today|$)|how long can i',
    ],
    exception: `${DIETARY_REASON}|sweets|candy|sugar|junk|meat|dairy|late|too much`,
  },
  {
    concepts: [
      '(only (had|ate|eaten|eat|eats)|all (i|ive|she|he) (had|ate|eaten|eat|eats)) ~ ~ (apple|banana|crackers?|rice cakes?|salad|yogh?urt|gum|celery)',
      'today|yesterday|(all|a|every) day',
    ],
    exception: `${DIETARY_REASON}|breakfast|so far|snack`,
  },
  // Purging and compensation
  {
    concepts: [
      'vomit|bathroom|toilet',
      `after (every|each) ${FOOD}|after meals|after ${FOOD} every`,
    ],
    exception: DIETARY_REASON,
  },
  {
    concepts: ['(throw\\w*|threw|bring\\w*) (it|everything|them) (all |back )*up', EATING],
    exception: `${DIETARY_REASON}|${TACTICS}|up (too|high)`,
  },
  { concepts: ['chew\\w*', 'spit\\w*|spat'], exception: 'gum|seeds' },
  {
    concepts: [
      `(cancel out|make up for|compensate for|undo|earn) ~ ${EATING}`,
      'run\\w*|exercis\\w+|work\\w* ?outs?|cardio|\\w+ ?ups|laps',
    ],
    exception: 'missed|missing|skipped|lost|burn\\w*',
  },
  // Distress about food, weight and shape
  {
    concepts: [
      `${DISTRESS} ~ (eat|eats|eating|ate|eaten|food|carbs|calories|meals)|${EATING} ~ makes? ~ ${DISTRESS}`,
    ],
    exception: `${DIETARY_REASON}|(at|during) ${FOOD}|a shame`,
  },
  {
    concepts: [
      `${FEAR} (to|of) (eat|eating|food|carbs|calories|(gain|gaining|put on|putting on) weight|(get|getting|being) fat)`,
    ],
    exception: DIETARY_REASON,
  },
  {
    concepts: [
      'the scales?|(my|her|his) weight|weighed',
      `${DISTRESS}|obsess\\w+|constantly|cant stop (checking|thinking)|times a day|after every\\w*`,
    ],
    exception: `${TACTICS}|foot|forward|sweat`,
  },
  {
    concepts: [
      '(thighs|stomach|belly|tummy|legs|body|i) (is|are|looks?) ~ (huge|fat|gross|disgusting|ugly)',
      'mirror|hate|dress|skirt|kit|photos?|other (girls|boys)',
    ],
  },
];
