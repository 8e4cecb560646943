import type { ReactNode } from 'react';
import { Screen } from '../../components/Screen';

export function CardsScreen(): ReactNode {
  return <Screen title="Cards">{null}</Screen>;
}
