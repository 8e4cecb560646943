import { useNavigation } from '@react-navigation/native';
import type { Recap } from '../../tools/activity';

/** The button that opens the lesson or dictionary entry behind an item, if it has one. */
export function useReadMore({
  passageId,
  word,
}: Recap): { label: string; onPress: () => void } | null {
  const { navigate } = useNavigation();
  if (passageId) return { label: 'Lesson', onPress: () => navigate('Passage', { id: passageId }) };
  return word ? { label: 'Look up', onPress: () => navigate('Word', { word }) } : null;
}
