import type { PlannerItem } from '@chalkpack/schemas/records/study';
import type { ReactNode } from 'react';
import { DeleteDialog } from '../../components/Dialog';
import { useAppDispatch } from '../../hooks/store';
import { commit, remove } from '../../state/records';

export const KIND_NAMES = { task: 'task', block: 'study block' };

interface Props {
  item: PlannerItem;
  onClose: () => void;
  onDeleted?: () => void;
}

export function DeleteItemDialog({ item, onClose, onDeleted }: Props): ReactNode {
  const dispatch = useAppDispatch();
  return (
    <DeleteDialog
      title={`Delete this ${KIND_NAMES[item.kind]}?`}
      message={`“${item.title}”${item.reminder ? ' and its reminder' : ''} will be deleted.`}
      onClose={onClose}
      onDelete={() => {
        dispatch(commit(remove('plannerItems', item.id)));
        onDeleted?.();
      }}
    />
  );
}
