import type { GradeBand } from '@chalkpack/schemas/school';
import { anyOf } from '../text/patterns';
import { bandsAbove } from './bands';

const MATURE = anyOf(
  /\b(?:sex|(?!asex)\w*sexual\w*|intercourse|erotic\w*|orgasm\w*|masturbat\w*|genital\w*|penis\w*|porn\w*)\b/,
  /\b(?:vagina\w*|testicles?|semen|condoms?|contracepti\w*|abortions?|virginity|adultery|incest\w*)\b/,
  /\b(?:rap(?:e[ds]?|ing|ists?)|molest\w*|prostitut\w*|brothels?|concubines?|castrat\w*|seduc\w*)\b/,
  /\b(?:suicid\w*|(?:kill|hang|shot|shoot|stabb?|poison)\w* (?:him|her|them|one|your)sel\w+|overdos\w*|(?:his|her|their) own li(?:fe|ves)(?<=(?:takes?|took|taking) \w+ own \w+))\b/,
  /\b(?:genocid\w*|holocaust|massacred|tortur\w*|mutilat\w*|behead\w*|decapitat\w*|dismember\w*)\b/,
  /\b(?:gas chambers?|(?:concentration|death|extermination) camps?|(?:burn\w+|buried) alive|cannibal\w*)\b/,
  /\b(?:cocaine|heroin|marijuana|cannabis|methamphetamine|lsd|opium|narcotics?|hallucinogen\w*|(?:illegal|recreational) drugs?)\b/,
);

/** A second line of defence, behind the marks that writers put on mature passages. */
export function soundsMature(text: string): boolean {
  return MATURE.test(text);
}

/** Grades K to 5, whom mature topics never reach. */
export function isYoung(band: GradeBand): boolean {
  return bandsAbove('6-8', band) < 0;
}
