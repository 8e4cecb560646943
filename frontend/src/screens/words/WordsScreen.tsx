import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Segments } from '../../components/Segments';
import { SearchField } from '../../components/TextField';
import { IdiomSearch } from './IdiomSearch';
import { IdiomTopics } from './IdiomTopics';
import { BOOKS, type Book } from './LookUpResult';
import { NeedsWords } from './NeedsWords';
import { PuzzleHelper } from './PuzzleHelper';
import { WordSearch } from './WordSearch';
import { WordsHome } from './WordsHome';

type Tool = Book | 'idioms' | 'puzzle';

const TOOLS: { value: Tool; label: string }[] = [
  ...BOOKS,
  { value: 'idioms', label: 'Idioms' },
  { value: 'puzzle', label: 'Puzzle' },
];

const PROMPTS: Record<Tool, string> = {
  dictionary: 'Look up a word',
  thesaurus: 'Look up a word',
  idioms: 'Find an idiom',
  puzzle: 'Pattern, like c?t',
};

export function WordsScreen(): ReactNode {
  const [tool, setTool] = useState<Tool>('dictionary');
  const [{ text, finished }, setSearch] = useState({ text: '', finished: false });
  const [letters, setLetters] = useState('');
  const isEmpty = text.trim() === '';

  function search(chosen: string): void {
    Keyboard.dismiss();
    setSearch({ text: chosen, finished: true });
  }

  function results(): ReactNode {
    if (tool === 'puzzle') {
      return (
        <PuzzleHelper pattern={text} letters={letters} onPattern={search} onLetters={setLetters} />
      );
    }
    if (tool === 'idioms') return isEmpty ? <IdiomTopics /> : <IdiomSearch text={text} />;
    if (isEmpty) return <WordsHome book={tool} onChoose={search} />;
    if (/\?[a-z]/i.test(text)) {
      const open = { label: 'Open the puzzle helper', onPress: () => setTool('puzzle') };
      return <Notice message="That looks like a word with blanks." actions={[open]} />;
    }
    return <WordSearch book={tool} text={text} finished={finished} onChoose={search} />;
  }

  return (
    <Screen kind="tab" title="Words" subtitle="Meanings, synonyms and sayings">
      <NeedsWords>
        <SearchField
          label={PROMPTS[tool]}
          value={text}
          onChangeText={(typed) => setSearch({ text: typed, finished: false })}
          onSubmitEditing={() => search(text)}
        />
        <Segments label="Word tool" options={TOOLS} value={tool} onChange={setTool} />
        {results()}
      </NeedsWords>
    </Screen>
  );
}
