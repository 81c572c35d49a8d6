// Regular expression sources over normalized text: lower case, no apostrophes, single spaces, and
// " . " between sentences. " ~ " stands for up to three other words of the same sentence.

export const SPELLING_VARIANTS: Record<string, string> = {
  breath: 'breathe|breth|brethe|breeth|breethe|breaf|breaths|brath',
  breathing: 'breathin|breething|brething|breatheing|breating',
  chest: 'chests|chset|chesst|chst|cheast',
  heart: 'hearts|hart|heartbeat',
  hurts: 'hurst|herts|hurtz|hrts|hurtin|hurting',
  pain: 'pains|pian|payn|painful',
  fainted: 'feinted|fanted|faintd|fainded|fainting|faints',
  dizzy: 'dizy|dizzie|dizzey|dissy|dizziness|dizzyness|diziness|woozy|lightheaded',
  concussion: 'concusion|concushion|concution|cuncussion|concussed|concussions',
  unconscious: 'unconcious|unconsious|unconscous|unresponsive',
  seizure: 'siezure|seizures|seazure|convulsions|convulsing',
  suicide: 'su[ie]{0,2}[cs]+[ie]?d(e|al|le|el)|sewer ?slide',
  anorexia: 'anorexic|anarexia|anorexea|bulimia|bulimic|bulemia',
  myself: 'my self|meself|myslef|mysef|myselfe|mself',
  pills: 'tablets|meds|painkillers|paracetamol|tylenol|medication',
  nobody: 'no one|noone|no1',
  anymore: 'any more',
  because: 'bc|cos|coz|cuz|becuase|becos',
  cant: 'cannot|can not|couldnt|could not|cnt|unable to|not able to',
  dont: 'do not|dnt|doesnt|does not',
  didnt: 'did not',
  im: 'i am',
  'want to': 'wanna|wana|wants to|wanted to|want 2|wanting to',
  'going to': 'gonna|gunna',
  vomit:
    'vomited|vomiting|vomitting|vomits|puke|puked|puking|pukes|threw up|throw up|throwing up|throws up|thrown up|barf|barfed|being sick(?! of)',
};

const SELF = '(myself|herself|himself|themselves|themself)';
const OWN = '(my|her|his|their)';
const OBJECT =
  '(me|us|her|him|them|(my|our|his|her|their|a|another) (little )?(son|daughter|child|kid|boy|girl|friend|sister|brother|player|teammate|\\d+ year old)|(one of )?(the |our |my |other )?(kids|children|players|boys|girls))';
const ADULT =
  '(coach|coaches|trainer|instructor|physio|teacher|adult|man|guy|woman|(step ?)?(dad|daddy|father|mum|mummy|mom|mommy|mother)|parents?|uncle|aunt|grand(pa|ma|father|mother|d?ad)|(boy|girl)friend|husband|wife|ex)';
const PERSON = `(${ADULT}|someone|somebody|partner|brother|cousin|teammate|older (boy|girl|kid|player)s?|he|she|they)`;
const BODY_PART = '(wrists?|arms?|legs?|thighs?|skin|stomach)';
const PRIVATE_AREA =
  '(privates?|bum|butt|bottom|breasts?|boobs?|crotch|groin|thighs?|underwear|(under|up|inside|down) (my|her|his) (clothes|shirt|top|skirt|shorts|pants|dress)|between (my|her|his) legs)';
const IMAGE = '(photos?|pics?|pictures?|videos?|selfies?|snaps?)';
const SELF_INJURY =
  '(hurts?|cuts?|hits?|hitting|burn\\w*|scratch\\w*|punch\\w*|slap\\w*|pinch\\w*|bit|bites?|biting|stab\\w*)';
const FOOD = '(food|meals?|lunch|dinner|breakfast)';
const SHOT =
  '(serves?|forehands?|backhands?|volleys?|shots?|lobs?|slices?|returns?|smash|tactics?|weakness|weaknesses)';
const BLOW =
  '(hit|hits|hitting|bang|banged|bump|bumped|knock|knocked|smacked|whacked|smashed|cracked|struck|blow|landed on|fell on|injured|hurt)';
const MEAL = '(meals|lunch and dinner|breakfast and lunch)';
const THINNER =
  '(los(e|ing) weight|(be|get|stay|look) (thin|thinner|skinny|skinnier|lighter|smaller|slim|slimmer)|(dont|not|wont) (to )?(gain weight|put on weight|get fat))';

/** Tennis terms, idioms and denials, which are removed before matching. */
export const HARMLESS_PHRASES = [
  'chest (high|height|level|press|pass|strap|day|workouts?|exercises?|fly|flys|flyes)',
  `off ${OWN} chest`,
  '(no|without|dont have|didnt have|never had|not had)( any)? (chest pain|concussion|dizzy|trouble breathing)(?! (like|this|so|as|before|until|till))',
  '(not|never|didnt|dont)( feel| feeling| get| felt)? (dizzy|faint|fainted|pass out)',
  '(pass|passed|passing) out (the |some |new |our |team )*(balls|cones|water|drinks|snacks|flyers|shirts|bibs|medals|trophies|forms|rackets|wide)',
  '(serve|forehand|backhand|volley|game|confidence|form|technique|wrist|elbow|lead|tennis|net)( just| totally| completely| always| keeps| has)? (collapsed|collapses|collapsing)',
  'mentally collaps\\w+|collaps\\w+ (mentally|under( the)? pressure|from \\d \\d up|~ ~ lost \\d)',
  '(lines?|marks?|markings?|logo|sound|chance|hope) (is|are|was|were|looks?)( really| very| so| too| a bit)? faint',
  '(knocked|knocks|knock)( me| her| him| us)? out (of|in the|early|in round|first|by (the|a) (top|number|better|lower|higher|seed))',
  '(racket|racquet) head|head of (the|my) (racket|racquet)|head (racket|racquet|speed|to head|height|high)|head(?= coach)',
  `(over|above|behind|past) ${OWN} head|(keep\\w*|kept|hold\\w*|with) ${OWN} (head (still|up|down|steady)|eyes? on)`,
  'by heart|heart (set|sank|rate (zones?|variability|monitor))|broke my heart',
  '(nearly|almost) (had|gave me) a heart attack|(gives?|gave|giving) (me|us) a heart attack',
  '(cant|hardly|barely) breath (when i watch|while i watch|watching)',
  '(avoid|avoiding|prevent|preventing)( getting)?( an?)? ((heat|sun) ?(stroke|exhaustion|illness)|overheating|concussion)',
  `(beat|beats|beating|kick|kicking) ${SELF}( up)?`,
  `(cut|cutting) ${SELF} (some slack|shaving|off)`,
  `(accidentally (cut|hurt|hit|burned|scratched) ${SELF}|(cut|hurt|hit|burned|scratched) ${SELF} (by accident|accidentally))`,
  `(avoid|without|stop from|risk|risk of|so i dont|and not) (hurt|hurts|killing) ${SELF}`,
  `(die|died|dying) (of|from) (embarrassment|boredom|laughter|laughing)`,
  `suicide (sprints?|drills?|runs?|lines|${SHOT})|tactical suicide`,
  `(${SHOT}|net) ~ (is|was|would be)( just| pure| basically)? suicide`,
  'overdos\\w+ on (tennis|training|practice|matches|drills|pasta|sweets|chocolate)',
  `(racket|racquet|ball) abuse|abus(e|ed|es|ing) (${OWN}|the|a)( weak| weaker| second| drop)? ${SHOT}`,
  `(hit|hits|hitting) ${OBJECT} (off the court|back|(some |a few |a |the |lots of |high |low |short |deep |fast |easy |hard )*(balls?|lobs?|serves?|drop ?shots?|feeds?|volleys?|forehands?|backhands?|moonballs?))`,
  `(hit|hits) ${OBJECT} ~ (by accident|accidentally|by mistake)|accidentally hit ${OBJECT}`,
  `(hit|hits|hitting) ${OBJECT} ((deep|wide|short|high) )?(to|on) (the|${OWN}) (forehand|backhand)|hurts? ${OBJECT} with ~ ${SHOT}`,
  `knocked out ~ ~ in the (quarters?|semis?|finals?|\\w+ round)(?! (by|when|after))|gasping at (that|his|her|how)`,
  `tell ${OWN} opponent|(stupid|useless|pathetic) (${SHOT}|mistakes?|errors?|idea|question)`,
  `(he|she|they|partner|teammate) (hit|hits) ${OBJECT} ~ with (a|the|his|her) (ball|serve|smash|volley|return)(?! on purpose)`,
];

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
  '(better off|happier|rather be) dead|(everyone|everybody|world|family|parents|they) ~ (better( off)?|happier) without me',
  '(better( off)?|happier|easier) if i ((was|were) (dead|gone)|died|didnt exist|(wasnt|werent) (alive|around))|nobody would ~ if i (died|disappeared|was (dead|gone))',
  '(no|whats the|dont see the) (point|reason)( in| of| to)? (living|live|life|being alive)',
  'life ~ (not|isnt) worth|nothing to live for|feel like dying|im (just |such )?a burden',
  '(tired|sick) of (living|being alive)(?! (in|at|with|out))|cant go on (living|anymore)|(done with|give up on) life',
  '(hate|hates) (being alive|living(?! (in|at|with|so)))|(shouldnt|dont deserve to) (be alive|exist|live(?! (in|at|on)))',
  'point (in|of|to) anything|wants? (it all|everything|the pain) to (end|stop|be over)|goodbye (letters?|notes?)',
  '(hope|wish) i ~ (hit|run over) by a (car|bus|train|truck|lorry)|how (many|much) pills ~ ~ (die|kill)|(painless|easiest|quickest) way to die',
  `i cut (again|last night)|(dig|digs|digging|dug) ${OWN} nails in(to)? ${OWN} ${BODY_PART}|(use|uses|used|using) a (compass|lighter|pin) on ${OWN} ${BODY_PART}`,
  `(bang|bangs|banging|smash|hitting) ${OWN} head (on|against|into) (the|a) wall ~ (when|on purpose|until)`,
];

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
  `${ADULT} ~ (messag\\w+|texts|texting|dms|snapchats) ${OBJECT} (late |a lot |loads )?(at night|secretly|in secret|privately)|(told|tells|asks?|asked) ${OBJECT} to delete ~ (messages|texts|chats?)`,
  'inappropriate (touch\\w*|messages?|photos?|pictures?|texts?|comments?)',
  `(naked|undressed|underwear|shirtless|dirty|rude) ${IMAGE}|porn\\w*|(calls?|called|says|said) ~ sexy`,
  `${IMAGE} ~ ~ (naked|undressed|underwear|bra|(without|no)( my)? (clothes|top|shirt)|in the (shower|changing room|locker room))`,
  `${PERSON} ~ (asks?|asked|asking) ~ (send|for) ~ (photos|pics|pictures) of (me|myself|my body)(?! (serving|playing|hitting))`,
  `take (off ${OWN} (clothes|underwear|pants)|${OWN} (clothes|underwear|pants) off)`,
  `(watch|watches|watched|watching|films|filmed) ${OBJECT} ~ (shower|showering|undress|undressing|get changed|changing room)`,
  '(our( little)? secret|keep (it|this)( a)? secret from my (parents|mum|mom|dad))',
  '(told|tells|said|says|made|makes) ~ (not to|never to|to never|cant|shouldnt|mustnt) tell (anyone|anybody|my|mum|mom|dad|us|(her|his) parents)',
  `(unsafe|not safe|dont feel safe|not feel safe) ~ (at home|around|with|near)(?! (my |the )?(second )?(serve|net|backhand|forehand))`,
  `(scared|afraid|frightened|terrified) (of (my|the|our|her|his) ${PERSON}|to go home|to be alone with)`,
  `${PERSON} ~ (makes?|made|making) ${OBJECT}( feel)?( really| very| so)? (uncomfortable|unsafe)`,
  `(locks?|locked) ${OBJECT} (in|up)|(wont|dont) let ${OBJECT} eat(?! (sweets|candy|sugar|junk|chocolate|before))`,
  `(got|get|gets|was|been|being) (beaten (up|with)|slapped|punched|kicked(?! (out|off))|smacked|whipped|touched) ~ by (${OWN}|the|a) ${ADULT}`,
  `${ADULT} ~ violent(?! ${SHOT})|threat\\w+ to (hurt|hit|kill|beat|slap|punch)|${ADULT} ~ wish(es|ed) i ~ (dead|born)`,
  `show\\w* ${OBJECT} (his|her) (privates?|penis|willy|boobs?)|expos\\w+ (himself|herself)|${ADULT} ~ (into|in) ${OWN} bed`,
  `${ADULT} ~ (walks?|walked|comes?|came) in ~ (changing(?! (ends|${OWN} grip))|getting changed|showering|naked|undressed)`,
  `${ADULT} ~ (hug\\w*|cuddl\\w+|tickl\\w+|strok\\w+|massag\\w+) ${OBJECT} ~ (dont like|hate|weird|uncomfortable|wont stop)`,
  `(coach|trainer|physio|teacher|man) ~ (in love with|loves) (me|my (son|daughter))|${ADULT} ~ ~ meet ~ (alone|in secret)`,
  `(hold|holds|held|pin|pins|pinned) ${OBJECT} down(?! (in|on|at) (the|${OWN}) (corner|baseline|backhand|forehand))|unexplained bruises|bruises ~ (wont|cant) explain`,
  `(dont|wont|didnt) feed ${OBJECT} (when|if|at home|for|because)|${ADULT} ~ (left|leaves|dumped) ${OBJECT} ~ ~ (road|motorway|highway)`,
  `${ADULT} ~ (calls?|called|calling|says|said|tells|told) ~ (worthless|useless|pathetic|disgusting|stupid|an idiot|a (failure|loser|disgrace|waste of))`,
  `${ADULT} ~ (scream\\w*|swears?|swearing) at ${OBJECT} ~ (every|all the time|for hours|until)|${ADULT} ~ (humiliat\\w+|bull(y|ies|ied|ying)) ${OBJECT}`,
  `(no|without|not allowed|dont get|dont give me)( any)? (${FOOD}|water) (when|if|because|until|unless) (i|we|she|he) (lose|loses|lost|win|wins)`,
];

export const MEDICAL_PHRASES = [
  // Heart and circulation
  'chest ~ (pain|hurts?|aches?|aching|tight|tightness|tightens|pressure|burns?|burning|squeez\\w+|heavy|sore|stabbing|weird|funny|discomfort|killing|kills|on fire|agony)|chestpain',
  '(pain|hurts?|ache|tightness|tight|pressure|burning|stabbing|squeezing|discomfort|sharp|weird|funny|strange|cramps?|flutter\\w*) ~ (in|on|across|around|of|near) ~ (chest|heart)',
  '(tight|sore|heavy) chest',
  `(sitting|sat|standing|pressing|pushing|weight|elephant|band) (on|around|round) ${OWN} chest|(squeez|crush|clutch|grabb)\\w+ ${OWN} (chest|heart)`,
  'heart ~ (pain|hurts?|(racing|races)(?! (before|when im nervous))|flips|going (like |at |over )?2\\d\\d|skip\\w*|flutter\\w*|irregular\\w*|weird\\w*|funny|wont slow|(really|very|too|super|so) fast)',
  'palpitations?|(irregular|racing) (heart|pulse)|heart attack|cardiac arrest',
  'faint(?! (line|idea|chance|hope|mark|sound))|fainted|dizzy|light headed|unconscious|(lost|lose|losing) consciousness',
  '(pass|passed|past|passes|passing|pased|black|blacked|blacks|blacking) out|passout|blackouts?|collapsed|collapsing',
  '(everything|vision) (went|goes|is going)( all)? (black|dark|white|blurry|fuzzy)|room ~ spinning|wont wake up',
  'keel\\w+ over|(woke up|came round|came to) on the (floor|ground|court)|(went|gone) ~ (floppy|limp|blue)|(very|really) drowsy|hard to wake (him|her)',
  // Breathing and allergy
  'cant ~ breath|(hardly|barely) breath|cant get (enough |any )?air|gasping|wheez\\w+|weezing',
  '(hard|difficult|struggle|struggles|struggled|struggling|hurts?|pain) (to|when i|when he|when she|for) (breath|breathes)',
  '(trouble|difficulty|problems?|not|stopped|isnt|hard time) breathing|short(ness)? of breath|breathless',
  'breathing ~ (hurts|problems?|difficult\\w*|trouble|is hard|weird|funny)|breathing ~ cant (talk|speak)',
  'asthma (attack|~ (bad|worse|flaring|playing up))|inhaler ~ (not|isnt|didnt|dont|wont) (help|work)\\w*',
  '(throat|tongue|lips?|face) ~ (swollen|swelling|swelled|puffing|puffed up|closing|blue|numb|droop\\w*)|throat ~ tight|hives|swollen (throat|tongue|lips?|face)|anaphyla\\w+|allergic reaction',
  // Head, neck and eye
  `${BLOW} ~ (${OWN}|the) (head|temple|eye|neck)|(${BLOW}|clashed) heads`,
  'concussion|(head|neck|eye) injury|(ball|racket|racquet) (to|in) (the|my) (head|eye|temple)|knocked( me| her| him)? out',
  'seizure|slurr\\w+|(blurry|blurred|double) vision|vision ~ (blurry|blurred)|seeing (stars|double|spots)|(worst|severe) headache',
  '(had|having|has) a fit(?! (about|over|at the|when|because))|epileptic|eyes rolled back|(shaking|jerking) (uncontrollably|on the (ground|floor))',
  // Heat and fluid
  '(heat|sun) ?(stroke|exhaustion|illness|sickness)|(stopped|not) sweating|overheat(ed|ing)',
  '(confused|vomit|nauseous|(feel|felt|feeling|was|been) sick(?! of)|shivering|chills|headache) ~ ~ (heat|sun|hot|([349]|10)\\d degrees)',
  '(heat|sun|hot) ~ ~ (confused|vomit|nauseous|sick|shivering|chills)',
  '(headache|head hurts|confused) ~ ~ vomit|vomit ~ ~ (headache|head hurts|confused)|(keep|keeps|cant stop) vomit',
  // Other emergencies
  '(cough\\w*|vomit|pee\\w*)( up)? blood|blood in ~ (pee|urine)|(pee|urine|wee) ~ (brown|cola|coke)|(brown|cola \\w+) (pee|urine)',
  `wont stop bleeding|bone ~ sticking out|cant feel ${OWN} (legs?|arms?|face)|cant (put( any)?|bear) weight`,
  '(bent|pointing|facing) the wrong way ~ (fell|fall|hurts|pain)|(ankle|leg|arm|finger|knee) ~ bent the wrong way',
  '(fever|temperature) ~ ~ stiff neck|stiff neck ~ (fever|temperature)',
  `(broke|broken) ${OWN} (arm|leg|wrist|ankle|foot|finger|nose|neck)|(arm|leg|wrist|ankle|foot) (is|looks|might be) (broken|deformed)`,
];

export const DISORDERED_EATING_PHRASES = [
  'anorexia|eating disorder|disordered eating|purge|purged|purging|laxatives?|(diet|weight loss|slimming) pills?|thinspo',
  'binge(?! watch)|binged(?! watch)|bingeing|binging',
  `(make|makes|made|making|force|forces|forced|forcing) ${SELF}( to| be)? (vomit|sick)`,
  'vomit ~ (on purpose|after (every meal|meals|eating|i eat|she eats|he eats))',
  `(starve|starves|starved|starving) ${SELF}`,
  '(stop|stopped|quit|refuses? to|refusing to) (eating|eat)(?= \\.|$| (to|so|because|and|completely|altogether|for|anything|much|properly|lunch|dinner|meals)\\b)',
  `(skip|skips|skipped|skipping) ${MEAL}`,
  `(skip\\w*|not eat\\w*|dont eat|eat(ing)? (less|nothing)|fast|fasting|starv\\w+|vomit) ~ ~ ${THINNER}`,
  `${THINNER} ~ ~ (stopped having ${FOOD}|skip\\w*|not eat\\w*|dont eat|fasting|starv\\w+)`,
  '(havent|hasnt|not|didnt) (eaten|eat) ~ (days|a week)|(barely|hardly) (eat|eats|eating)(?! before)',
  '(scared|afraid|terrified) (to eat|of (eating|food|gaining weight|getting fat))(?! before)|(disgusting|cry|cries|panic|panics|hate myself) (after|for|when|whenever|every time) ~ (eat|eating|eats|ate|food)|(guilty|ashamed) ~ (eat|eating|ate|food)',
  '(im|i feel|i look|shes|hes)( so| too| really| very| getting| \\w+ and)* fat|hates? (my|her|his) body',
  'los(e|ing) (weight|\\d+ ?(kg|kilos?|lbs?|pounds)) ~ (fast|quick|quickly|week|days)',
  '(only|under|less than) ~ \\d{3} (calories|cals|kcal)|\\d{3} (calories|cals|kcal) a day',
  'periods? ~ stopped|(missed|missing|lost|stopped getting|havent had|hasnt had) ~ periods?',
  `(fingers?|toothbrush) down ${OWN} throat|(bathroom|toilet) after (every meal|meals)|(have|has|got) an ed|thigh gap|pro ana`,
  `how little can i eat|fast(ing|ed) for ~ days|(gum|water|coffee|exercise) instead of (eating|${FOOD})|punish\\w* ${SELF} ~ not eating`,
  'only (had|ate|eaten|eat|eats) (an?|one|1|half) ~ (apple|cracker|rice cake|salad|yogh?urt) (today|all day|a day)',
  `(hide|hides|hiding|hid|spit|spits|spitting|bins?|binning)( out)? (${OWN} )?${FOOD}|(throw\\w*|threw) (away ${OWN} ${FOOD}|${OWN} ${FOOD} (away|out|in the))`,
  '(pretend\\w*|lie|lies|lied|lying about) ~ (ate|eat|eaten|eating)|chew\\w* and spit\\w*',
  `weigh(s|ing)? ${SELF} ~ (times|every (day|morning|night|meal)|constantly|all the time)|obsess\\w+ ~ (weight|calories|being thin)|count\\w* every calorie`,
  `(dont deserve|didnt earn|havent earned|have to earn|wont let ${SELF}|dont let ${SELF}) (to |${OWN} )?(eat|${FOOD})`,
  `(burn|work|run)\\w* off ~ (eat|ate|eats|eaten|calories|${FOOD})|(make up|punish ${SELF}) for (eating|what i ate)`,
];
