import { scoreOf } from '@chalkpack/core/practice/round';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { DoubleTapShield } from '../../components/DoubleTapShield';
import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { Placeholder } from '../../components/Progress';
import { Screen } from '../../components/Screen';
import { RoundScroller, type Scroller } from '../../tools/parts/useReveal';
import { ACTIVITIES, type ActivityId } from '../../tools/registry';
import { NeedsPack } from '../shared/NeedsPack';
import { RoundStatus } from './RoundStatus';
import { Summary } from './Summary';
import { useRound } from './useRound';
import { Verdict } from './Verdict';

type Params = { id: ActivityId; options: unknown };

export function RoundScreen({ route }: StaticScreenProps<Params>): ReactNode {
  const [played, setPlayed] = useState(0);
  return <OneRound key={played} {...route.params} onAgain={() => setPlayed(played + 1)} />;
}

function OneRound({ id, options, onAgain }: Params & { onAgain: () => void }): ReactNode {
  const navigation = useNavigation();
  const { title, emoji, needsPack, drill, Card, recap } = ACTIVITIES[id];
  const { round, problem, answer, next } = useRound(id, options);
  const scroller = useRef<Scroller>(null);
  const turn = round?.turns[round.at];

  useEffect(() => {
    scroller.current?.scrollTo({ y: 0, animated: false });
  }, [round?.at]);

  if (round && turn) {
    const { item, right } = turn;
    const verdict = right !== null && <Verdict round={round} recap={recap(item)} onNext={next} />;
    return (
      <Screen title={title} scrollRef={scroller} footer={verdict}>
        <RoundStatus round={round} prompt={recap(item).prompt} drill={drill} />
        <RoundScroller value={scroller}>
          <Card
            key={drill ? 'same' : round.at}
            item={item}
            right={right}
            onAnswer={answer}
            onNext={next}
          />
        </RoundScroller>
        {!drill && <DoubleTapShield key={`shield ${round.at}`} />}
      </Screen>
    );
  }
  if (round && scoreOf(round).attempts > 0)
    return <Summary id={id} round={round} onAgain={onAgain} />;
  return (
    <Screen title={title} scrollRef={scroller}>
      {round ? (
        <EmptyState
          emoji={emoji}
          title="No cards for now"
          detail="Go back and pick something else to play."
          action={{ label: 'Go back', onPress: () => navigation.goBack() }}
        />
      ) : problem ? (
        <Notice
          kind="error"
          message={problem}
          actions={[{ label: 'Try again', onPress: onAgain }]}
        />
      ) : (
        <Placeholder />
      )}
      {needsPack && <NeedsPack message="Install the knowledge pack to play." />}
    </Screen>
  );
}
