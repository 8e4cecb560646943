import { WordsScreen } from '../../screens/words/WordsScreen';
import { WordScreen } from '../../screens/words/WordScreen';

export const wordsScreens = { Words: WordsScreen, Word: WordScreen };
