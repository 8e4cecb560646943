/* eslint-disable @typescript-eslint/no-require-imports -- loaded on first use */
import type { IdiomsScreen } from '../../screens/words/IdiomsScreen';
import type { StarredWordsScreen } from '../../screens/words/StarredWordsScreen';
import type { WordCreditsScreen } from '../../screens/words/WordCreditsScreen';
import type { WordScreen } from '../../screens/words/WordScreen';
import type { WordsScreen } from '../../screens/words/WordsScreen';

export const wordsScreens = {
  Words: (): typeof WordsScreen => require('../../screens/words/WordsScreen').WordsScreen,
  Word: (): typeof WordScreen => require('../../screens/words/WordScreen').WordScreen,
  Idioms: (): typeof IdiomsScreen => require('../../screens/words/IdiomsScreen').IdiomsScreen,
  StarredWords: (): typeof StarredWordsScreen =>
    require('../../screens/words/StarredWordsScreen').StarredWordsScreen,
  WordCredits: (): typeof WordCreditsScreen =>
    require('../../screens/words/WordCreditsScreen').WordCreditsScreen,
};
