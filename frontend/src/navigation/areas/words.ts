import { IdiomsScreen } from '../../screens/words/IdiomsScreen';
import { StarredWordsScreen } from '../../screens/words/StarredWordsScreen';
import { WordCreditsScreen } from '../../screens/words/WordCreditsScreen';
import { WordScreen } from '../../screens/words/WordScreen';
import { WordsScreen } from '../../screens/words/WordsScreen';

export const wordsScreens = {
  Words: WordsScreen,
  Word: WordScreen,
  Idioms: IdiomsScreen,
  StarredWords: StarredWordsScreen,
  WordCredits: WordCreditsScreen,
};
