import { spoken } from '@chalkpack/core/practice/spoken';
import type { ReactNode } from 'react';
import { IconButton } from '../../components/Button';
import { useListen } from '../../hooks/useListen';

/** For a child who cannot read the card yet. */
export function ListenButton({ text }: { text: string }): ReactNode {
  const { speaking, toggle } = useListen(spoken(text));
  return (
    <IconButton
      kind="raised"
      icon={speaking ? 'stop' : 'volume-high-outline'}
      label={speaking ? 'Stop reading' : 'Listen'}
      onPress={toggle}
    />
  );
}
