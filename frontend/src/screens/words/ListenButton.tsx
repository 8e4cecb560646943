import type { ReactNode } from 'react';
import { IconButton } from '../../components/Button';
import { useListen } from '../../hooks/useListen';

export function ListenButton({ name, text }: { name: string; text: string }): ReactNode {
  const { speaking, toggle } = useListen(text);
  return (
    <IconButton
      kind="raised"
      icon={speaking ? 'stop' : 'volume-high-outline'}
      label={speaking ? 'Stop reading' : `Listen to ${name}`}
      onPress={toggle}
    />
  );
}
