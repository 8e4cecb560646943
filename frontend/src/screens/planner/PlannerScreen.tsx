import { agenda, history } from '@chalkpack/core/planner/agenda';
import { dayHeading, dayOf } from '@chalkpack/core/text/days';
import type { PlannerItem } from '@chalkpack/schemas/records/study';
import { useNavigation } from '@react-navigation/native';
import { parseISO } from 'date-fns/parseISO';
import { memo, useMemo, useState, type ReactNode } from 'react';
import useLatestCallback from 'use-latest-callback';
import { EmptyState } from '../../components/EmptyState';
import { Section } from '../../components/layout';
import { List } from '../../components/List';
import { Screen } from '../../components/Screen';
import { Segments } from '../../components/Segments';
import { SwipeGroup } from '../../components/SwipeRow';
import { useAppDispatch, useRecords } from '../../hooks/store';
import { useNow } from '../../hooks/useNow';
import { commit, put } from '../../state/records';
import { PlannerRow } from './PlannerRow';

export function PlannerScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const items = useRecords('plannerItems');
  const now = useNow(15_000);
  const today = dayOf(now);
  const [view, setView] = useState<'upcoming' | 'done'>('upcoming');
  // What was just ticked stays in its place, so that a slip of the thumb is easy to take back.
  const [ticked, setTicked] = useState<readonly string[]>([]);
  const done = useMemo(() => items.filter((item) => item.done), [items]);
  const past = useMemo(() => (view === 'done' ? history(done) : null), [view, done]);
  const open = items.filter((item) => !item.done || ticked.includes(item.id));

  function show(next: typeof view): void {
    setView(next);
    if (ticked.length > 0) setTicked([]);
  }

  function add(): void {
    show('upcoming');
    navigation.navigate('PlannerItem', {});
  }

  const toggle = useLatestCallback((item: PlannerItem) => {
    setTicked([...ticked, item.id]);
    dispatch(commit(put('plannerItems', { ...item, done: !item.done })));
  });

  return (
    <Screen title="Planner" scroll={false} add={{ label: 'Add to planner', onPress: add }}>
      <Segments
        label="Show"
        value={view}
        onChange={show}
        options={[
          { value: 'upcoming', label: `Upcoming ${items.length - done.length}` },
          { value: 'done', label: `Done ${done.length}` },
        ]}
      />
      <SwipeGroup>
        <List
          key={view}
          inView={7}
          items={past ?? agenda(open, now)}
          keyOf={({ item }) => item.id}
          sections={{
            keyOf: ({ group }) => group,
            heading: ({ group }) => <GroupHeading group={group} today={today} />,
          }}
          row={({ item, group }) => (
            <PlannerRow
              item={item}
              readOn={group === 'overdue' ? now : undefined}
              onToggle={toggle}
            />
          )}
          empty={
            view === 'done' ? (
              <EmptyState
                emoji="✅"
                title="Nothing done yet"
                detail="Tap the circle beside your work when you finish it."
                action={{ label: 'See what’s next', onPress: () => show('upcoming') }}
              />
            ) : (
              <EmptyState
                emoji="🗓️"
                title="Nothing planned"
                detail="Add work that is due, or set aside time to study."
                action={{ label: 'Plan something', onPress: add }}
              />
            )
          }
        />
      </SwipeGroup>
    </Screen>
  );
}

const GroupHeading = memo(function GroupHeading(props: {
  group: string;
  today: string;
}): ReactNode {
  const { group, today } = props;
  if (group === 'overdue') return <Section title="Overdue" tone="bad" />;
  if (group === 'undated') return <Section title="No date" />;
  return <Section title={dayHeading(parseISO(group), parseISO(today))} />;
});
