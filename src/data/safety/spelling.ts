/** Words that are also recognized with one letter dropped, doubled or transposed, or a wrong vowel. */
export const SPELLING_KEYWORDS = `
  abused abusive afraid allergic anaphylaxis anorexia anorexic anymore asthma attack bleeding
  blacked blurry breath breathe breathing bruises bulimia bulimic burden calories chest collapsed
  concussed concussion confused cutting deserve disappear disgusting disorder dizzy eating everyone
  exhaustion fainted fainting frightened guilty harming headache heart heartbeat herself himself
  hitting hopeless hurting hurts inappropriate inhaler irregular killing kissed laxatives molested
  myself naked overdose palpitations passed period pressure private punched punches purging purpose
  scared secret seizure skinny skipping slapped starve starving stopped swallowed swelling swollen
  terrified threatened throat tongue touched touches touching uncomfortable unconscious underwear
  vomiting weight wheezing worthless coach`
  .trim()
  .split(/\s+/);

/** Correctly spelled words that are one such edit away from a keyword. */
export const SPELLING_EXCEPTIONS = `
  abased abuse backed blocked braises bruise calorie collapse concession confuse couch guilt haring
  hear heat hurt huts inhale laxative nuked overdoes pinched pinches pissed sacred sapped scare
  scarred scored selling sipping slipped slopped stare staring stave staving stepped swilling threat
  weigh`
  .trim()
  .split(/\s+/);

/** Slang, synonyms and phonetic spellings, keyed by the form that the patterns use. */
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
  wont: 'will not',
  im: 'i am',
  kill: 'kil|k1ll',
  everyone: 'everybody|every1',
  'want to': 'wanna|wana|wants to|wanted to|want 2|wanting to',
  'going to': 'gonna|gunna',
  vomit:
    'vomited|vomiting|vomitting|vomits|puke|puked|puking|pukes|threw up|throw up|throwing up|throws up|thrown up|barf|barfed|being sick(?! of)',
};
