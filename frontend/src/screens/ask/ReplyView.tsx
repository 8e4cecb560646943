import { solveQuestion } from '@chalkpack/core/math/question';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Emoji } from '../../components/Icon';
import { Panel } from '../../components/layout';
import { Notice } from '../../components/Notice';
import { Placeholder } from '../../components/Progress';
import { Text } from '../../components/Text';
import { useSetting } from '../../hooks/store';
import { AnswerActions } from './AnswerActions';
import { AnswerCard } from './AnswerCard';
import { BrowseLibrary, Leads, Lookup, Sources } from './AnswerLinks';
import { NeedsAnswers } from './Examples';
import { useAsking, type Turn } from './useAsking';
import { ReportButton, Working } from './Wording';

interface Props {
  turn: Turn;
  onAsk: (next: Omit<Turn, 'subjectId'>) => void;
}

export function ReplyView({ turn, onAsk }: Props): ReactNode {
  const { reply, stop } = useAsking(turn);
  const { question } = turn;
  const working = reply?.working && <Working onStop={stop} />;

  switch (reply?.kind) {
    case undefined:
      return <Placeholder label="Looking for an answer" />;
    case 'failed':
      return (
        <Notice
          kind="error"
          message={reply.text}
          actions={[{ label: 'Try again', onPress: () => onAsk({ question }) }]}
        />
      );
    case 'safety':
      return (
        <Panel ground="lilac" role="alert">
          <Emoji size={32}>💛</Emoji>
          <Text size="large">{reply.text}</Text>
        </Panel>
      );
    case 'no-pack':
      return working ? (
        <>
          <Placeholder label="Waiting for an answer" />
          {working}
        </>
      ) : (
        <NoAnswer onRetry={() => onAsk({ question })} />
      );
    case 'answer': {
      const { entry, onward, fellBack } = reply;
      const solution = entry.kind === 'math' ? solveQuestion(entry.lookup ?? '') : null;
      const declined = entry.kind === 'none' && !entry.generated;
      return (
        <>
          <AnswerCard entry={entry} solution={solution} declined={declined} />
          {!declined && (
            <AnswerActions
              entry={entry}
              onward={onward}
              onLevel={(lead) => onAsk({ question, lead })}
            />
          )}
          {working}
          {entry.generated && <ReportButton entry={entry} />}
          {fellBack && (
            <Text size="small" tone="soft" center>
              No online answer could be used, so this one is offline.
            </Text>
          )}
          <Lookup entry={entry} solution={solution} />
          <Sources entry={entry} />
          <Leads
            title={entry.kind === 'none' ? 'Nearest topics' : 'Keep going'}
            leads={onward?.leads ?? []}
            onFollow={(lead) => onAsk({ question: lead.question, lead })}
          />
          {declined && <BrowseLibrary />}
        </>
      );
    }
  }
}

function NoAnswer({ onRetry }: { onRetry: () => void }): ReactNode {
  const navigation = useNavigation();
  if (!useSetting('onlineAnswers')) return <NeedsAnswers />;
  return (
    <Notice
      kind="caution"
      message="No answer came from the online service."
      detail="With the knowledge pack, Ask works with no internet."
      actions={[
        { label: 'Retry', onPress: onRetry },
        { label: 'Install the pack', onPress: () => navigation.navigate('Pack') },
      ]}
    />
  );
}
