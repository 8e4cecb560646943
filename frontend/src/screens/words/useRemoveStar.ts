import type { StarredWord } from '@chalkpack/schemas/records/words';
import { showToast } from '../../components/toast';
import { useAppDispatch } from '../../hooks/store';
import { keepStar, removeStar } from '../../state/words';

export function useRemoveStar(): (star: StarredWord) => void {
  const dispatch = useAppDispatch();
  return (star) => {
    dispatch(removeStar(star));
    showToast('Star removed', { label: 'Undo', onPress: () => dispatch(keepStar(star)) });
  };
}
