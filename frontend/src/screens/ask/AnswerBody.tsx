import type { Solution } from '@chalkpack/core/math/solver/solution';
import { answerLines } from '@chalkpack/core/math/solver/text';
import { splitSentences } from '@chalkpack/core/text/sentences';
import type { AskEntry } from '@chalkpack/schemas/records/ask';
import type { ReactNode } from 'react';
import { NumberDot } from '../../components/Chip';
import { Text } from '../../components/Text';
import { MathLine } from '../math/MathLine';

/** In characters. Past this, the sentence that answers stands apart from those that explain. */
const LONG_ANSWER = 220;

export function AnswerBody({
  entry,
  solution,
}: {
  entry: AskEntry;
  solution: Solution | null;
}): ReactNode {
  if (entry.kind === 'word')
    return entry.answer.split('\n').map((line, index) => (
      <Text key={index} size={index === 0 ? 'large' : 'body'}>
        <WithTopic text={line} topic={entry.lookup ?? ''} />
      </Text>
    ));
  if (!solution)
    return entry.parts.map((part, index) => <Part key={index} {...part} sources={entry.sources} />);
  return (
    <>
      <MathLine line={solution.problem} size={18} />
      {answerLines(solution.outcome).map((line, index) => (
        <MathLine key={index} line={line} size={26} bold />
      ))}
    </>
  );
}

function Part({
  text,
  citation,
  sources,
}: AskEntry['parts'][number] & Pick<AskEntry, 'sources'>): ReactNode {
  const place = sources.findIndex(({ id }) => id === citation);
  const dot = place >= 0 && <NumberDot value={place + 1} />;
  const lead = text.length > LONG_ANSWER ? splitSentences(text)[0]! : text;
  const rest = text.slice(text.indexOf(lead) + lead.length).trim();
  return (
    <>
      <Text size="large">
        <WithTopic text={lead} topic={sources[place]?.title ?? ''} /> {!rest && dot}
      </Text>
      {!!rest && (
        <Text>
          {rest} {dot}
        </Text>
      )}
    </>
  );
}

function WithTopic({ text, topic }: { text: string; topic: string }): ReactNode {
  const start = ` ${text.toLowerCase()}`.indexOf(` ${topic.toLowerCase()} `);
  if (start < 0) return text;
  return (
    <>
      {text.slice(0, start)}
      <Text bold>{text.slice(start, start + topic.length)}</Text>
      {text.slice(start + topic.length)}
    </>
  );
}
