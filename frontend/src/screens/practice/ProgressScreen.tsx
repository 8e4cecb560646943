import { accuracyOf, countDays, totalOf } from '@chalkpack/core/practice/progress';
import { plural } from '@chalkpack/core/text/amounts';
import { dayOf } from '@chalkpack/core/text/days';
import { focusMinutes, loggedIn } from '@chalkpack/core/timer/log';
import { useNavigation } from '@react-navigation/native';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { subDays } from 'date-fns/subDays';
import { useState, type ReactNode } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { Section } from '../../components/layout';
import { Screen } from '../../components/Screen';
import { Segments } from '../../components/Segments';
import { FigureTile, Tiles } from '../../components/Tile';
import { WeekChart } from '../shared/WeekChart';
import { useRecords } from '../../hooks/store';
import { useNow } from '../../hooks/useNow';
import { AccuracyByActivity, FocusTime } from './Breakdowns';

const PERIODS = [
  { value: 'week', label: 'Last 7 days' },
  { value: 'all', label: 'All time' },
];

export function ProgressScreen(): ReactNode {
  const navigation = useNavigation();
  const [period, setPeriod] = useState('week');
  const today = useNow(null);
  const allDays = useRecords('practiceDays');
  const allSessions = useRecords('timerSessions').filter(({ completedAt }) => completedAt !== null);

  if (allDays.length + allSessions.length === 0) {
    return (
      <Screen title="Progress">
        <EmptyState
          emoji="📈"
          title="Your progress starts here"
          detail="Play a round or finish a focus period, then come back."
          action={{ label: 'Play a game', onPress: () => navigation.goBack() }}
        />
      </Screen>
    );
  }

  const start = subDays(today, 6);
  const week = eachDayOfInterval({ start, end: today }).map((date) => {
    const day = dayOf(date);
    return { date, played: allDays.filter((played) => played.date === day) };
  });
  const days = period === 'all' ? allDays : week.flatMap(({ played }) => played);
  const sessions = period === 'all' ? allSessions : loggedIn(allSessions, start, week.length);
  return (
    <Screen title="Progress">
      <Segments label="Period" options={PERIODS} value={period} onChange={setPeriod} />
      <Tiles>
        <FigureTile ground="sky" label="Days practiced" figure={countDays(days)} />
        <FigureTile ground="mint" label="Accuracy" figure={accuracyOf(totalOf(days))} />
        <FigureTile ground="lilac" label="Focus minutes" figure={focusMinutes(sessions)} />
      </Tiles>
      {period === 'week' && (
        <Section title="Answers each day">
          <WeekChart
            days={week.map(({ date, played }) => ({ date, value: totalOf(played).attempts }))}
            describe={(count) => plural(count, 'answer')}
          />
        </Section>
      )}
      <AccuracyByActivity days={days} />
      <FocusTime sessions={sessions} />
    </Screen>
  );
}
