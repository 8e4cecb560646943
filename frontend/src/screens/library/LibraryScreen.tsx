import type { ReactNode } from 'react';
import { Screen } from '../../components/Screen';

export function LibraryScreen(): ReactNode {
  return <Screen title="Library">{null}</Screen>;
}
