import { searchLibrary } from '@chalkpack/core/library/search';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button } from '../../../components/Button';
import { useSetting } from '../../../hooks/store';
import { usePackQuery } from '../../../hooks/usePackQuery';

/** Opens the library's lesson on a topic. Nothing is shown without a pack, or without such a lesson. */
export function LessonButton({ topic }: { topic: string }): ReactNode {
  const navigation = useNavigation();
  const reader = useSetting('gradeBand');
  const { data, loading } = usePackQuery([topic, reader], (db) =>
    searchLibrary(db, topic, { reader, subject: 'math' }, { limit: 1, offset: 0 }),
  );
  const id = data?.[0]?.passage.id;
  if (loading || !id) return null;
  return (
    <Button
      grow
      kind="tonal"
      icon="book-outline"
      label={topic}
      onPress={() => navigation.navigate('Passage', { id })}
    />
  );
}
