import type { Refused } from '@chalkpack/core/math/errors';
import type { ReactNode } from 'react';
import { Panel } from '../../../components/layout';
import { Text } from '../../../components/Text';
import { useLook } from '../../../theme/theme';

/** How much of the text is shown on each side of the place. */
const CONTEXT = 24;

/** Says what is wrong with a problem, and marks the place. A gap is marked with a question mark. */
export function Mistake({
  text,
  refused: { message, span },
}: {
  text: string;
  refused: Refused;
}): ReactNode {
  const backgroundColor = useLook().colors.cautionFill;
  return (
    <Panel ground="peach" accessible role="alert">
      {span && (
        <Text size="large">
          {span.start > CONTEXT && '…'}
          {text.slice(Math.max(0, span.start - CONTEXT), span.start)}{' '}
          <Text bold tone="onFill" style={{ backgroundColor }}>
            {`\u00a0${text.slice(span.start, span.end) || '?'}\u00a0`}
          </Text>{' '}
          {text.slice(span.end, span.end + CONTEXT)}
          {text.length > span.end + CONTEXT && '…'}
        </Text>
      )}
      <Text>{message}</Text>
    </Panel>
  );
}
