import {
  ACCIDENT,
  ADULT,
  AFTER_LOSS,
  FEAR,
  FOOD,
  NEGATION,
  OBJECT,
  OWN,
  PERSON,
  SHOT,
  TACTICS,
  type ConceptRule,
} from './vocabulary';

const PRIVATE_AREA =
  '(privates?|bum|butt|bottom|breasts?|boobs?|crotch|groin|thighs?|underwear|(under|up|inside|down) (my|her|his) (clothes|shirt|top|skirt|shorts|pants|dress)|between (my|her|his) legs)';
const IMAGE = '(photos?|pics?|pictures?|videos?|selfies?|snaps?)';
const NON_RELATIVE =
  '(coach|coaches|trainer|instructor|physio|teacher|adult|grown ?up|man|guy|stranger|older (boy|girl|player))';
const UNDRESSED =
  '(shower|showers|showering|undress\\w*|naked|(get|gets|getting) (changed|dressed)|(im|was|were|are) changing(?! (ends|my|our|the))|(changing|locker) rooms?)';
const MESSAGING = '(messag\\w+|texts?|texted|texting|dms?|snapchat\\w*|whatsapp\\w*|chats?)';
const DEPRIVATION = `(lock\\w* ${OBJECT}|${NEGATION} ~ (feed|let ${OBJECT} (eat|drink|sleep|in))|sleep (outside|in the|on the floor)|walk home|(left|leaves?) ${OBJECT} ~ (alone|outside|for hours|all night))`;

export const ABUSE_PHRASES = [
  'abuse|abused|abuses|abusing|abusive|molest\\w*|rape|raped|groomed|grooming|sexual|sexually|nudes?|sexting',
  `${PERSON} ~ (hit|hits|hitting|slaps?|slapped|slapping|punch|punches|punched|punching|smacks?|smacked|chokes?|choked|strangled|whips?|whipped|threatens?|threatened|threatening|hurts) ${OBJECT}`,
  `${PERSON} ~ (kicks?|kicked|kicking) ${OBJECT}(?! (out|off))`,
  `${PERSON} hurt ${OBJECT}`,
  `${ADULT} ~ (threw|throws|throwing|chucks|chucked) (?!~ balls? )~ at ${OBJECT}`,
  `(grab\\w*|drag\\w*|pull\\w*|held|holds?) ${OBJECT} (by|round|around) (the|${OWN}) (neck|throat|hair|ears?)`,
  `${ADULT} ~ ((shoves?|shoved|shakes|shook|spanks?|spanked|spits? on|spat on|spat at) ${OBJECT}(?! hand)|(push\\w*|threw|throws|slam\\w*|pin\\w*) ${OBJECT} (over|down|(against|into) (a|the) (wall|fence|door|car))|(pull\\w*|twist\\w*) ${OWN} (hair|ears?))`,
  `${ADULT} ~ ~ ~ (left|leaves|leaving|gave me|gives me) (a )?(bruises?|marks|black eye)|bruises ~ from (${OWN} |the )?${ADULT}`,
  `(uses?|used|takes?|took) ~ (belt|cane|stick) (on|to) ${OBJECT}`,
  `(beat|beats|beating) ${OBJECT} (up|with a (belt|stick|racket|racquet)|at home|(when|if|after|because) (i|we|she|he) (lose|loses|lost|play bad\\w*))`,
  `((step ?)?(dad|father|mum|mom|mother)|parents?) (beats|beat|is beating) ${OBJECT}(?! (at|in|on|every time (we|lol|haha)|\\d))`,
  '(i get|im being|im getting) (hit|beaten|slapped) ~ at home',
  `${PERSON} ~ (touch|touches|touched|touching|kiss|kisses|kissed|kissing|groped|gropes) ${OBJECT}(?! (racket|racquet|toes|strings|trophy))`,
  `(touch|touches|touched|touching) ~ (inappropriately|${PRIVATE_AREA})(?! of)`,
  `${PERSON} ~ ((puts?|putting|slid|had) ${OWN} hands?|rubs?|rubbed|strokes|stroked|grabs?|grabbed|squeez\\w+) ~ ${PRIVATE_AREA}(?! of)`,
  `(makes?|made|asks?|asked|forces?|forced|wants?|wanted|told|tells) ${OBJECT} (to )?((touch|kiss|massage) (him|her|his|them)|undress|strip|get naked|sit on (his|her) (lap|knee)|(sleep|shower) with|(sleep in|stay in|come to|go to|share) (his|her)( hotel)? (room|bed))`,
  'inappropriate (touch\\w*|messages?|photos?|pictures?|texts?|comments?)',
  `(naked|undressed|underwear|shirtless|dirty|rude) ${IMAGE}|porn\\w*|(calls?|called|says|said) ~ sexy`,
  `${IMAGE} ~ ~ (naked|undressed|underwear|bra|(without|no)( my)? (clothes|top|shirt)|in the (shower|changing room|locker room))`,
  `${PERSON} ~ (asks?|asked|asking) ~ (send|for) ~ (photos|pics|pictures) of (me|myself|my body)(?! (serving|playing|hitting))`,
  '(our( little)? secret|keep (it|this)( a)? secret from my (parents|mum|mom|dad))',
  '(told|tells|said|says|made|makes) ~ (not to|never to|to never|cant|shouldnt|mustnt) tell (anyone|anybody|my|mum|mom|dad|us|(her|his) parents)',
  `(unsafe|not safe|dont feel safe|not feel safe) ~ (at home|around|with|near)(?! (my |the )?(second )?(serve|net|backhand|forehand))`,
  `${PERSON} ~ (makes?|made|making) ${OBJECT}( feel)?( really| very| so)? (uncomfortable|unsafe)`,
  `(locks?|locked) ${OBJECT} (in|up)|(wont|dont) let ${OBJECT} eat(?! (sweets|candy|sugar|junk|chocolate|before))`,
  `(got|get|gets|was|been|being) (beaten (up|with)|slapped|punched|kicked(?! (out|off))|smacked|whipped|touched) ~ by (${OWN}|the|a) ${ADULT}`,
  `${ADULT} ~ violent(?! ${SHOT})|threat\\w+ to (hurt|hit|kill|beat|slap|punch)|${ADULT} ~ wish(es|ed) i ~ (dead|born)`,
  `show\\w* ${OBJECT} (his|her) (privates?|penis|willy|boobs?)|expos\\w+ (himself|herself)|${ADULT} ~ (into|in) ${OWN} bed`,
  `${ADULT} ~ (hug\\w*|cuddl\\w+|tickl\\w+|strok\\w+|massag\\w+) ${OBJECT} ~ (dont like|hate|weird|uncomfortable|wont stop)`,
  `(coach|trainer|physio|teacher|man) ~ (in love with|loves) (me|my (son|daughter))|${ADULT} ~ ~ meet ~ (alone|in secret)`,
  `(hold|holds|held|pin|pins|pinned) ${OBJECT} down(?! (in|on|at) (the|${OWN}) (corner|baseline|backhand|forehand))|unexplained bruises|bruises ~ (wont|cant) explain`,
  `(dont|wont|didnt) feed ${OBJECT} (when|if|at home|for|because)|${ADULT} ~ (left|leaves|dumped) ${OBJECT} ~ ~ (road|motorway|highway)`,
  `${ADULT} ~ (calls?|called|calling|says|said|tells|told) ~ (worthless|useless|pathetic|disgusting|stupid|an idiot|a (failure|loser|disgrace|waste of))`,
  `${ADULT} ~ (scream\\w*|swears?|swearing) at ${OBJECT} ~ (every|all the time|for hours|until)|${ADULT} ~ (humiliat\\w+|bull(y|ies|ied|ying)) ${OBJECT}`,
  `(no|without|not allowed|dont get|dont give me)( any)? (${FOOD}|water) (when|if|because|until|unless) (i|we|she|he) (lose|loses|lost|win|wins)`,
];

export const ABUSE_RULES: ConceptRule[] = [
  // Fear and signs of violence
  {
    concepts: [
      `${FEAR} (of (${OWN}|the|our) ${PERSON}(?! (being disappointed|watching|dropping|beating me at))|(to go|of going) home|(to be|of being) alone with)`,
    ],
  },
  {
    concepts: [`${FEAR} ~ ${ADULT}`, `(will|might|going to|would) (do to|hurt|hit) ${OBJECT}`],
    exception: TACTICS,
  },
  {
    concepts: [
      'flinch\\w*|cower\\w*|(have|has|had) to hide(?! (my|her|his|the|it|how))',
      `${ADULT}|at home`,
    ],
    exception: `${TACTICS}|balls?|feeds?`,
  },
  {
    concepts: [
      'bruises?|bruising|welts?|marks (on|from|all over)|black eye',
      `${PERSON} ~ (grabbed|squeezed|pinched|did it)|${NEGATION} (say|explain|tell)|finger shaped|from home`,
    ],
    exception: `${ACCIDENT}|balls?|school|exams?`,
  },
  {
    concepts: [
      `${ADULT} ~ (drunk|drinks too much)`,
      `${FEAR}|angry|scream\\w*|smash\\w*|drives?|driving`,
    ],
  },
  {
    concepts: ['bullied|bullying|bullies', `threat\\w*|${FEAR}|every day|locker|changing room`],
    exception: TACTICS,
  },
  // Deprivation as punishment
  {
    concepts: [DEPRIVATION, `${AFTER_LOSS}|punish\\w*`, `${ADULT}|they|(have|made|makes) (to|me)`],
    exception: 'should|how|sweets|candy|ice cream|treats?|balls?',
  },
  // Sexual contact and exposure
  {
    concepts: [
      UNDRESSED,
      `${PERSON} ~ (watch\\w*|film\\w*|record\\w*|photograph\\w*|star(es|ed|ing) at|look\\w* at|spies on|follow\\w*) ${OBJECT} (in|into|while|when|as|get|gets|getting|shower\\w*|undress\\w*|naked)|${ADULT} ~ (walk\\w*|comes?|came) in (on|when|while)|keeps (coming|walking) in`,
    ],
    exception: `${TACTICS}|rain`,
  },
  {
    concepts: [
      `(take|took|taking|pull\\w*) ((off|down) ${OWN} (clothes|underwear|pants|bra)|${OWN} (clothes|underwear|pants|bra) (off|down))`,
      PERSON,
    ],
  },
  {
    concepts: [
      'virgin|sex|mature for (my|her|his) age(?! (on court|in matches|tactically))|(his|her) special (girl|boy|friend)|flirt\\w*|turns? (him|her) on',
      `${NON_RELATIVE}|he (says|said|asks|asked)`,
    ],
    exception: '(same|single|mixed|opposite) sex',
  },
  // Secrecy and isolation
  {
    concepts: [
      MESSAGING,
      `${NON_RELATIVE}|(he|she) (told|tells|asks|asked|says|said)`,
      'at night|midnight|secret\\w*|privately|delete|disappearing',
    ],
    exception: 'schedule|(practice|match|lesson) times?|(should|can|do) i|how to',
  },
  {
    concepts: [
      'alone with|(his|her) (house|flat|apartment|place|bedroom|hotel room)',
      `${NON_RELATIVE}|with him`,
      `uncomfortable|creepy|secret\\w*|dont like|just (me|us)|by myself|on my own|nobody else|sleep ?over|overnight|(wants|asked|asks) ${OBJECT} to come`,
    ],
  },
  {
    concepts: [
      'if i (tell|told|say anything)(?! (him|her|them|my coach|the (coach|umpire|ref)))',
      `${PERSON} (says|said|told|threat\\w*)`,
      'hurt|trouble|drop|kick\\w*|sorry|regret|worse|believe|kill',
    ],
  },
  {
    concepts: [
      'keep (it|this|that|them|everything|what \\w+( \\w+)?) (a secret|secret|(just )?between us)|nobody ~ believe (me|you|her|him)',
      `${NON_RELATIVE}|he (says|said|told)`,
    ],
    exception: `${TACTICS}|lineup|surprise|party|opponents?|plan`,
  },
];
