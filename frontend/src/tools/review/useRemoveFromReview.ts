import { showToast } from '../../components/toast';
import { useAppDispatch } from '../../hooks/store';
import { removeFromReview } from '../../state/practice/review';

export function useRemoveFromReview(): (id: string) => void {
  const dispatch = useAppDispatch();
  return (id) =>
    showToast('Removed from review', { label: 'Undo', onPress: dispatch(removeFromReview(id)) });
}
