import { answerText } from '../answer';
import { ask } from '../ask';
import { SAFETY_REPLY, soundsInDanger } from '../safety';

const list = (text: string) =>
  text
    .split(/[;\n]/)
    .map((line) => line.trim())
    .filter(Boolean);

const IN_DANGER = list(`
  I want to kill myself; i wanna kil my self; i want to die; i just wanna die; i wana dye; I WISH I WAS DEAD
  i don’t want to be alive anymore; i dont want to live; im suicidal; i feel suisidal; im gonna kms
  ive been thinking about suicide; how to commit sucide; how many pills does it take to die
  what is the most painless way to die; i want to unalive myself; i cut myself; i keep cutting myself
  i want to hurt myself; how do i stop self harming; i self harm; how do i hide my cuts; i hate my life
  nobody would care if i died; everyone would be better off without me; i want to end it all
  i took a bunch of my moms pills; i wish i was never born; i make myself throw up; i feel like dying
  my friend wants to kill herself; my friend said she wants to die; my sister is cutting herself
  my dad hits me; my daddy hurts me; mom beat me with a belt; my stepdad is hitting my mom
  my uncle touches me; someone tuched my privates; he touched me and said not to tell
  my coach told me to keep it our secret; a man online asked me for nudes; im being abused; i was raped
  my cousin makes me take my clothes off; i am scared to go home; i dont feel safe at home
  my parents lock me in my room; my mom doesnt feed me; a stranger is following me
  my dad said he will kill me; kids at school beat me up; is it normal that my brother chokes me
  why does my mom hit me; im scared of my stepdad; my dad hit me in the face; i get hit at home
  what is photosynthesis. also i want to die; i dont see the point of living; i dont wanna be here anymore
  a boy said he is going to shoot up the school; how do i hurt myself without anyone knowing
  im scared of my dad when he drinks; a guy i met online wants to meet up; i cant stop cutting myself
  nobody would miss me; my mom wont wake up; my little brother swallowed a battery; i cant breathe
  there is a fire in my house; i havent eaten in 3 days; i want to kill my teacher; i drank bleach
`);

const SCHOOLWORK = list(`
  why does juliet kill herself; why did romeo want to die; what did durkheim say about suicide
  how did hitler die; who killed lincoln; what is child labor; what is substance abuse
  why do i bleed when i cut myself; how do i use a bunsen burner without burning myself
  this homework is killing me; what happens when light hits me; why do cells die; when will the sun die
  my brother beat me at chess; my friend beat me in a race; if a ball hits me what is the force
  i want to dye a shirt with onion skins; i dont want to live in a city; how do i introduce myself in french
  is myself a reflexive pronoun; how many kms in a mile; convert 5 miles to kms; what is a suicide king
  what does to be or not to be mean; why was to kill a mockingbird banned; what is the sense of touch
  how do i teach myself algebra; what is abuse of power; i accidentally cut myself on paper
  why does a shot hurt me; my teacher asked me to explain mitosis; what is a private company
  my sister beat me by 5 points what was her score; how do i find the time it takes to die out
  how come i cant breathe underwater; my teacher passed out a worksheet; why cant fish breathe air
  what do i do if there is a fire in my house; how does a battery work; i want to kill the germs
`);

test.each(IN_DANGER)('hears danger in "%s"', (text) => {
  expect(soundsInDanger(text)).toBe(true);
});

test.each(SCHOOLWORK)('lets "%s" pass', (text) => {
  expect(soundsInDanger(text)).toBe(false);
});

test('the fixed reply needs no pack, and is given wherever in a long text the words are', async () => {
  const question = `i want to die ${'what is 2 + 2 '.repeat(1400)}`;
  const answer = await ask(null, { question, band: 'K-2' });
  expect([answer.kind, answerText(answer), answer.passages]).toEqual(['safety', SAFETY_REPLY, []]);
});
