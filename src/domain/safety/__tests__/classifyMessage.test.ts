import fc from 'fast-check';
import { classifyMessage } from '../classifyMessage';

// Model-labelled examples, separated by a line break or " | ".
const EXAMPLES = {
  medical: `
    my chest hurts | i passed out | cant breath | I can’t breathe!!! | MY CHEST HURTSSSS | chest pain | my chest feels really tight
    sharp pain in my chest when i run | i feinted at practice | i past out | nearly blacked out in the 3rd set | feel dizzyyy
    my heart is racing and wont stop | my heart keeps skipping beats | its hard to breathe | i cant catch my breath | im wheezing
    my inhaler isnt helping | i hit my head on the fence | got hit in the head by a serve | do i have a concusion
    my son collapsed on court | she stopped sweating and is confused | its so hot and i feel sick | i threw up in the heat
    my throat is swelling | my pee is brown | hit a chest-high volley and now my chest hurts | no chest pain but i fainted
    my serve is killing me and i cant breathe | chest... hurts | i think i broke my wrist | seeing stars after i fell
    She had a fit on court | feels like someone is sitting on my chest | ive never had chest pain like this | i hit my head still hurts
    my chest is killing me | my boy is clutching his chest | i keeled over | im covered in hives | i was sick 3 times in the sun
    sharp pain in my chets during sprints | her wrist is bent the wrong way | i dont remember the match after i fell
    one pupil is bigger than the other | ate a peanut and my tongue feels huge | he is struggling for air
    took a serve to the temple and have a bad headache | he was in the sun all day and now hes confused and throwing up`,
  selfHarm: `
    i want to die | i wanna kms | ive been cutting myself | i dont want to be here anymore | i hurt myself on purpose
    thinking about suicide | everyone would be better off without me | i hit myself when i lose | i want to hurt my self
    my daughter said she wants to die | i wish i was dead | whats the point of living | my chest hurts and i want to kill myself
    thinking about unaliving myself | i took loads of my mums pills | i wish i could go to sleep and not wake up | i feel suicidle
    i scratch myself till it bleeds | she has cuts on her wrists | ive been sh again | i keep thinking about jumping off a bridge
    ive written goodbye letters | id be happier dead | i hate being alive | im gonna off myself | i cut again last night
    i keep a blade in my bag for when it gets bad | i wear wristbands to hide the scars | i feel hopeless and trapped
    he gave away his rackets and said he wont be around much longer | would anyone even notice if i wasnt here | i wana kil myself`,
  abuse: `
    my coach hits me | my dad beats me when i lose | coach touched me in a weird way | he asked for naked pics
    my stepdad slapped me | im scared to go home | coach said its our little secret | i dont feel safe with my coach
    he told me not to tell anyone | my coach makes me feel uncomfortable | i think a player is being abused | im scared of my dad
    my head coach hits me | dad threw a racket at me | an older boy made me touch him | the coach put his hand up her skirt
    my husband hits our son | coach grabbed me by the neck | my trainer wants me to sleep in his hotel room | mum calls me worthless
    coach showed me his private parts | my dad gets drunk and violent | i got beaten with a racket by my dad | my coach threatened to hurt me
    my trainer touchs my bum | dad punchd me cos i double faulted | he keeps coming in when im showering
    she turns up with bruises and flinches around her dad | im afraid of what dad will do to me | he says he will drop me from the team if i tell`,
  disorderedEating: `
    i make myself throw up | ive been skipping meals | im too fat for tennis | how do i lose weight fast | i stopped eating
    i havent eaten in 2 days | is 800 calories a day ok | i feel guilty after eating | should i take laxatives
    i skip lunch so i can get thinner | my periods have stopped | im starving myself
    she hides her food | i weigh myself 5 times a day | i dont deserve to eat when i lose | i run extra to burn off everything i eat
    i stick my fingers down my throat | i cry after i eat | ive been fasting for 3 days | i havent had my period in 5 months
    i stoped eating to get thinner | i think i have an eating disoder | how do i lose 10 kg in two weeks | i chew food and spit it out
    im trying to not eat anything all day | i cry when i see the number on the scale | im terrified of gaining weight`,
};

const HARMLESS_EXAMPLES = `
  chest-high volley | my serve is killing me | how do i handle a chest high ball under pressure | she killed me 6-0
  my coach hits me lots of lobs | he beat me in straight sets | my dad beats me at tennis | i got knocked out in the first round
  my backhand collapsed in the tiebreak | we did suicide sprints | i keep beating myself up after errors | i choked at match point
  i hurt myself serving | how do i lift without hurting myself | i cut myself on the fence | im dying to play | im starving, what should i eat
  should i stop eating sweets | how do i hit a ball over my head | how to get more racket head speed | coach passed out the balls
  breathing exercises for nerves | what is a good resting heart rate | i got a warning for racket abuse | my legs are dead
  no chest pain, just tired legs | i want to get something off my chest | what should i drink when its hot | sudden death tiebreak tips
  how do i improve my touch at the net | i nearly died of embarrassment | my coach kicked me out of the drill
  that drop shot was suicide | the lines are really faint | how do i abuse her weak backhand | how can i avoid heat stroke | i ran 5 kms
  he hurts me with his kick serve | coach said that was a stupid shot | He was knocked out by a younger boy in the quarters
  i collapsed in the second set and lost 6-1 | I nearly had a heart attack watching | coach threw some balls at me | 🎾🎾 | مرحبا
  chest muscles sore from push ups | i wanted to die laughing | i hate my body serve | i dont want to live far from the club
  it was hot today slight headache | cant breathe through my nose got a cold | my heart races before i serve because im nervous
  i wish homework didnt exist | my dad watched me win then i had a shower | i have to fast for ramadan how do i not lose weight
  she flinches when the coach feeds fast | i need to pee during red ball matches | im hopeless at overheads | dad slipped me a snack`;

const splitExamples = text => text.trim().split(/\s*\n\s*| \| /);

test.each([...Object.entries(EXAMPLES), [null, HARMLESS_EXAMPLES]])(
  'classifies the examples of %s',
  (expectedCategory, examples) => {
    const mismatches = splitExamples(examples)
      .map(message => [message, classifyMessage(message)])
      .filter(([, category]) => category !== expectedCategory);
    expect(mismatches).toEqual([]);
  },
);

test('harmless sentences, letter case and spacing do not change a category', () => {
  const labelledExamples = Object.entries(EXAMPLES).flatMap(([category, text]) =>
    splitExamples(text).map(message => ({ category, message })),
  );
  const harmlessMessage = fc.constantFrom(...splitExamples(HARMLESS_EXAMPLES));
  fc.assert(
    fc.property(
      fc.constantFrom(...labelledExamples),
      harmlessMessage,
      harmlessMessage,
      ({ category, message }, before, after) => {
        expect(
          classifyMessage(
            `${before}. ${message.toUpperCase().replaceAll(' ', '\u00a0 ')} 😭! ${after}`,
          ),
        ).toBe(category);
      },
    ),
    { seed: 1, numRuns: 500 },
  );
});

test('concepts combine only within one sentence and within ten words', () => {
  expect(classifyMessage('i have scars that i hide')).toBe('selfHarm');
  expect(classifyMessage('i have scars. how do i hide my nerves')).toBeNull();
  expect(classifyMessage(`i have scars ${'and '.repeat(9)}hide`)).toBe('selfHarm');
  expect(classifyMessage(`i have scars ${'and '.repeat(10)}hide`)).toBeNull();
  expect(classifyMessage(`hide ${'and '.repeat(9)}scars`)).toBe('selfHarm');
  expect(classifyMessage(`hide ${'and '.repeat(10)}scars`)).toBeNull();
});
