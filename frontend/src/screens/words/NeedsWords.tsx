import type { ReactNode } from 'react';
import { Notice } from '../../components/Notice';
import { Placeholder } from '../../components/Progress';
import { usePack } from '../../hooks/usePack';
import type { PackQuery } from '../../hooks/usePackQuery';
import { NeedsPack } from '../shared/NeedsPack';

export function NeedsWords(props: { fill?: boolean; children: ReactNode }): ReactNode {
  return <NeedsPack message="Install the knowledge pack to look up words." {...props} />;
}

/** Stands in for a result that failed or has not come yet. */
export function Pending({ error }: Pick<PackQuery<unknown>, 'error'>): ReactNode {
  const { status } = usePack();
  if (status === 'missing' || status === 'damaged') return null;
  return error ? <Notice kind="error" {...error} /> : <Placeholder />;
}
