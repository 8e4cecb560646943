import type { AskEntry } from '@chalkpack/schemas/records/ask';
import { useNavigationState, useRoute, type StaticScreenProps } from '@react-navigation/native';
import { useRef, useState, type ReactNode } from 'react';
import { Keyboard, type ScrollView } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { Screen } from '../../components/Screen';
import { PermissionNotice } from '../scan/PermissionNotice';
import { BandPicker } from '../shared/BandPicker';
import { Examples } from './Examples';
import { QuestionBox } from './QuestionBox';
import { RecentHistory } from './RecentHistory';
import { ReplyView } from './ReplyView';
import type { Turn } from './useAsking';
import { useRehearsal } from './useRehearsal';

/** `question` fills the field for editing; `kept` opens an answer from the history. */
type Props = StaticScreenProps<{ question?: string; kept?: AskEntry } | undefined>;

export function AskScreen({ route: { params } }: Props): ReactNode {
  const { key } = useRoute();
  const isTab = useNavigationState(({ routes }) => routes[0]?.key === key);
  const scroller = useRef<ScrollView>(null);
  const [draft, setDraft] = useState((params?.kept ?? params)?.question ?? '');
  const [subjectId, setSubjectId] = useState<string | null>(null);
  const [turn, setTurn] = useState<Turn | null>(
    params?.kept ? { question: draft, subjectId, kept: params.kept } : null,
  );
  useRehearsal();

  const [seenParams, setSeenParams] = useState(params);
  if (params !== seenParams) {
    setSeenParams(params);
    if (params?.question !== undefined) startOver(params.question);
  }

  function startOver(text: string): void {
    setDraft(text);
    setTurn(null);
  }

  function ask(next: Omit<Turn, 'subjectId'>): void {
    Keyboard.dismiss();
    setDraft(next.question);
    setTurn({ ...next, subjectId });
    scroller.current?.scrollTo({ y: 0, animated: false });
  }

  const askExample = useLatestCallback((question: string) => ask({ question }));
  const reopen = useLatestCallback((kept: AskEntry) => ask({ question: kept.question, kept }));

  return (
    <Screen
      kind={isTab ? 'tab' : 'pushed'}
      title="Ask"
      subtitle={isTab && !turn ? 'Answers from your library, no internet needed' : undefined}
      scrollRef={scroller}
    >
      <QuestionBox
        text={draft}
        answered={turn?.question === draft}
        subjectId={subjectId}
        onChangeText={(text) => (text === '' ? startOver('') : setDraft(text))}
        onChangeSubject={setSubjectId}
        onAsk={() => ask({ question: draft })}
      />
      <BandPicker onChange={() => turn?.question === draft && ask({ question: draft })} />
      {turn ? (
        <ReplyView turn={turn} onAsk={ask} />
      ) : (
        <>
          <Examples onAsk={askExample} />
          <PermissionNotice inputs={['camera', 'microphone']} />
          <RecentHistory onOpen={reopen} />
        </>
      )}
    </Screen>
  );
}
