import { byteSize } from '@chalkpack/core/text/amounts';
import type { PackFileName } from '@chalkpack/schemas/manifest';
import type { ReactNode } from 'react';
import { Glyph, Icon } from '../../components/Icon';
import { Group } from '../../components/layout';
import { Placeholder } from '../../components/Progress';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { useAppSelector } from '../../hooks/store';
import type { Pastel } from '../../theme/palettes';
import type { PackOffer, PackPart, PartState } from './usePackOffer';

export const PARTS: Record<PackFileName, { title: string; emoji: string; ground: Pastel }> = {
  'library.db': { title: 'Library and dictionary', emoji: '📚', ground: 'sky' },
  'voice.bin': { title: 'Voice questions', emoji: '🎤', ground: 'peach' },
  'model.gguf': { title: 'Answer model', emoji: '✨', ground: 'lilac' },
};

const STATES: Record<Exclude<PartState, 'absent'>, string> = {
  ready: 'Ready',
  outdated: 'Update available',
  damaged: 'Damaged',
  waiting: 'Waiting',
  arriving: 'Downloading…',
};

export function PackParts({ parts, modelLeftOut, toggle }: PackOffer): ReactNode {
  const checking = useAppSelector((state) => state.download.phase === 'checking');
  if (parts.length === 0) return checking && <Placeholder label="Looking for the pack" />;
  return (
    <>
      <Group>
        {parts.map((part) => (
          <PartRow key={part.name} {...part} onToggle={() => toggle(part.name)} />
        ))}
      </Group>
      {modelLeftOut && (
        <Text size="small" tone="soft">
          This phone has too little memory for the answer model. Ask works without it.
        </Text>
      )}
    </>
  );
}

function PartRow({
  name,
  size,
  state,
  chosen,
  onToggle,
}: PackPart & { onToggle: () => void }): ReactNode {
  const { title, ...art } = PARTS[name];
  const optional = name !== 'library.db';
  const status = state !== 'absent' ? STATES[state] : optional ? 'Can wait' : 'Needed';
  const row = { title, detail: `${byteSize(size)} · ${status}`, leading: <Glyph {...art} /> };
  if (optional && (state === 'absent' || state === 'outdated')) {
    const box = <Icon name={chosen ? 'checkbox' : 'square-outline'} size={26} tone="accent" />;
    return <Row {...row} role="checkbox" aria-checked={chosen} mark={box} onPress={onToggle} />;
  }
  return (
    <Row
      {...row}
      mark={state === 'ready' && <Icon name="checkmark-circle" size={26} tone="good" />}
    />
  );
}
