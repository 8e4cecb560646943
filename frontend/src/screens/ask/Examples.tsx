import { NEEDS_PACK } from '@chalkpack/core/answer/answer';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { Section } from '../../components/layout';
import { Tile, Tiles } from '../../components/Tile';
import { useAppSelector, useSetting } from '../../hooks/store';
import { pastelAt } from '../../theme/palettes';
import { NeedsPack } from '../shared/NeedsPack';
import { EXAMPLE_QUESTIONS } from './exampleQuestions';

/** Asks for the pack, unless online answers stand in for it. */
export function NeedsAnswers({ children }: { children?: ReactNode }): ReactNode {
  const navigation = useNavigation();
  if (useSetting('onlineAnswers')) return children;
  return (
    <NeedsPack
      message={NEEDS_PACK}
      otherWay={{ label: 'Open Settings', onPress: () => navigation.navigate('Settings') }}
    >
      {children}
    </NeedsPack>
  );
}

export const Examples = memo(function Examples({
  onAsk,
}: {
  onAsk: (question: string) => void;
}): ReactNode {
  const examples = EXAMPLE_QUESTIONS[useSetting('gradeBand')];
  const hasHistory = useAppSelector((state) => state.records.askEntries.length > 0);
  return (
    <NeedsAnswers>
      <Section title="Try one">
        <Tiles>
          {examples.slice(0, hasHistory ? 2 : undefined).map(([emoji, question], index) => (
            <Tile
              key={question}
              emoji={emoji}
              title={question}
              ground={pastelAt(index)}
              onPress={() => onAsk(question)}
            />
          ))}
        </Tiles>
      </Section>
    </NeedsAnswers>
  );
});
