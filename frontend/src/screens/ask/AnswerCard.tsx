import { NOT_FROM_LIBRARY } from '@chalkpack/core/answer/answer';
import { GENERATED_MARK } from '@chalkpack/core/cite/answerNote';
import type { Solution } from '@chalkpack/core/math/solver/solution';
import type { AskEntry } from '@chalkpack/schemas/records/ask';
import { BAND_NAMES, GRADE_BANDS } from '@chalkpack/schemas/school';
import { useState, type ReactNode } from 'react';
import Animated, { FadeIn } from 'react-native-reanimated';
import { Badge } from '../../components/Chip';
import { Panel, Wrap } from '../../components/layout';
import { Text } from '../../components/Text';
import { space } from '../../theme/measures';
import { AnswerBody } from './AnswerBody';

interface Props {
  entry: AskEntry;
  solution: Solution | null;
  declined: boolean;
}

export function AnswerCard({ entry, solution, declined }: Props): ReactNode {
  return (
    <Panel role="region" aria-label="Answer" aria-live="polite">
      <Marks entry={entry} declined={declined} />
      {declined ? (
        <>
          <Text size="heading">{NOT_FROM_LIBRARY}</Text>
          <Text tone="soft">
            No lesson answers this, and a guess could be wrong. Try other words, or ask a teacher.
          </Text>
        </>
      ) : (
        <SteadyHeight generated={entry.generated}>
          <AnswerBody entry={entry} solution={solution} />
        </SteadyHeight>
      )}
    </Panel>
  );
}

/** Shorter wording that takes over keeps the height, so the buttons stay under the thumb. */
function SteadyHeight(props: { generated: boolean; children: ReactNode }): ReactNode {
  const { generated, children } = props;
  const [height, setHeight] = useState(0);
  return (
    <Animated.View
      key={String(generated)}
      entering={generated ? FadeIn : undefined}
      onLayout={({ nativeEvent }) => !generated && setHeight(nativeEvent.layout.height)}
      style={{ gap: space.md, minHeight: generated ? height : 0 }}
    >
      {children}
    </Animated.View>
  );
}

function Marks({ entry, declined }: { entry: AskEntry; declined: boolean }): ReactNode {
  const { kind, mode, sources, gradeBand, generated } = entry;
  const level = Math.max(...sources.map(({ grade }) => GRADE_BANDS.indexOf(grade)));
  const written = kind === 'library' ? GRADE_BANDS[level] : undefined;
  return (
    <Wrap>
      {mode === 'offline' ? (
        <Badge label="Offline" icon="airplane-outline" tone="good" ground="mint" />
      ) : (
        <Badge label="Online" icon="cloud-outline" />
      )}
      {written && <Badge label={BAND_NAMES[written].long} />}
      {written && level > GRADE_BANDS.indexOf(gradeBand) && (
        <Badge label="Written for older readers" tone="caution" ground="peach" />
      )}
      {kind === 'math' && <Badge label="Solver" icon="calculator-outline" />}
      {kind === 'word' && <Badge label="Dictionary" icon="book-outline" />}
      {generated && <Badge label={GENERATED_MARK} icon="sparkles-outline" ground="lilac" />}
      {sources.length === 0 && !declined && (
        <Badge label={NOT_FROM_LIBRARY} tone="soft" ground="raised" />
      )}
    </Wrap>
  );
}
