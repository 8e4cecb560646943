import type { ReactNode } from 'react';
import { Notice } from '../../components/Notice';
import { Placeholder } from '../../components/Progress';
import { Screen } from '../../components/Screen';
import { usePack } from '../../hooks/usePack';
import type { PackQuery } from '../../hooks/usePackQuery';
import { NeedsPack } from '../shared/NeedsPack';

export const PAGE_SIZE = 30;

/** A screen that lists part of the library. */
export function LibraryFrame({
  children,
  ...heading
}: {
  title: string;
  subtitle?: string;
  children: ReactNode;
}): ReactNode {
  return (
    <Screen {...heading} scroll={false}>
      <NeedsPack fill message="Install the knowledge pack to read the library.">
        {children}
      </NeedsPack>
    </Screen>
  );
}

/** What an empty list shows: `children` only once the query has really found nothing. */
export function Unlisted({
  query,
  children,
}: {
  query: PackQuery<unknown>;
  children?: ReactNode;
}): ReactNode {
  if (!usePack().db) return null;
  if (query.error) return <Notice kind="error" {...query.error} />;
  return query.loading ? <Placeholder /> : children;
}
