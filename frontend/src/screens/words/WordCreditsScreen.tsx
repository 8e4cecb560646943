import { wordCredits } from '@chalkpack/core/words/credits';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Panel } from '../../components/layout';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { usePackQuery } from '../../hooks/usePackQuery';
import { NeedsWords, Pending } from './NeedsWords';

export function WordCreditsScreen(): ReactNode {
  const [open, setOpen] = useState<string | null>(null);
  const { data, error } = usePackQuery([], wordCredits);
  return (
    <Screen title="Word credits">
      <NeedsWords>
        {data?.map(({ name, use, licence, text }) => (
          <Panel key={name}>
            <View>
              <Text role="heading" aria-level={2} size="large" bold>
                {name}
              </Text>
              <Text tone="soft">{use}</Text>
            </View>
            <Button
              kind="raised"
              label={licence}
              icon={open === name ? 'chevron-up' : 'chevron-down'}
              aria-expanded={open === name}
              onPress={() => setOpen(open === name ? null : name)}
            />
            {open === name && (
              <Text size="small" selectable>
                {unwrapped(text)}
              </Text>
            )}
          </Panel>
        )) ?? <Pending error={error} />}
      </NeedsWords>
    </Screen>
  );
}

/** Licence files break their lines for a wide page. */
function unwrapped(text: string): string {
  return text
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .join('\n\n');
}
