import type { ReactNode } from 'react';
import { STOP_READING, useListen } from '../../hooks/useListen';
import { IconButton } from '../../components/Button';

/** Reads `text` aloud. `name` tells it apart where a screen has several. */
export function ListenButton({ name, text }: { name?: string; text: string }): ReactNode {
  const { speaking, toggle } = useListen(text);
  return (
    <IconButton
      kind="raised"
      icon={speaking ? 'stop' : 'volume-high-outline'}
      label={speaking ? STOP_READING : name ? `Listen to ${name}` : 'Listen'}
      onPress={toggle}
    />
  );
}
