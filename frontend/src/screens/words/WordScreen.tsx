import { lookUp } from '@chalkpack/core/words/dictionary';
import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { Screen } from '../../components/Screen';
import { Segments } from '../../components/Segments';
import { usePackQuery } from '../../hooks/usePackQuery';
import { BOOKS, LookUpResult, type Book } from './LookUpResult';
import { NeedsWords, Pending } from './NeedsWords';
import { useOpenWord } from './useOpenWord';

export function WordScreen({ route }: StaticScreenProps<{ word: string }>): ReactNode {
  const { word } = route.params;
  const [book, setBook] = useState<Book>('dictionary');
  const openWord = useOpenWord();
  const { data, error } = usePackQuery([word], (db) => lookUp(db, word));
  return (
    <Screen title="Word">
      <NeedsWords>
        <Segments<Book> label="Word tool" options={BOOKS} value={book} onChange={setBook} />
        {data ? (
          <LookUpResult book={book} found={data} finished onChoose={openWord} />
        ) : (
          <Pending error={error} />
        )}
      </NeedsWords>
    </Screen>
  );
}
