import { memo, use, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList from 'react-native-reorderable-list';
import type { Choice } from '../../components/Dialog';
import { EmptyState } from '../../components/EmptyState';
import { Icon, type IconName } from '../../components/Icon';
import { EndPadding } from '../../components/Screen';
import { SwipeGroup } from '../../components/SwipeRow';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { moveSubject, selectSubjects } from '../../state/subjects';
import { space } from '../../theme/measures';
import { SubjectCard } from './SubjectCard';
import { SubjectDialogs, type SubjectStep } from './SubjectDialogs';

export const SubjectList = memo(function SubjectList({ onAdd }: { onAdd: () => void }): ReactNode {
  const dispatch = useAppDispatch();
  const subjects = useAppSelector(selectSubjects);
  const paddingBottom = use(EndPadding);
  const [dialog, setDialog] = useState<{ index: number; step: SubjectStep } | null>(null);
  // Only an up or down move is a drag, which leaves sideways ones to the rows.
  const pan = useMemo(() => Gesture.Pan().activeOffsetY([-8, 8]), []);

  function moves(from: number): Choice[] {
    const move = (title: string, icon: IconName, to: number): Choice => ({
      title,
      leading: <Icon name={icon} />,
      disabled: to === from || !subjects[to],
      onPress: () => dispatch(moveSubject(from, to)),
    });
    return [
      move('Move to top', 'push-outline', 0),
      move('Move up', 'arrow-up-outline', from - 1),
      move('Move down', 'arrow-down-outline', from + 1),
    ];
  }

  return (
    <SwipeGroup>
      <ReorderableList
        data={subjects}
        keyExtractor={({ id }) => id}
        panGesture={pan}
        onReorder={({ from, to }) => dispatch(moveSubject(from, to))}
        keyboardShouldPersistTaps="handled"
        style={styles.list}
        contentContainerStyle={[styles.content, { paddingBottom }]}
        renderItem={({ item, index }) => (
          <SubjectCard subject={item} onStep={(step) => setDialog({ index, step })} />
        )}
        ListEmptyComponent={
          <EmptyState
            emoji="📚"
            title="No subjects"
            detail="Add a subject to keep your notes in."
            action={{ label: 'Add a subject', onPress: onAdd }}
          />
        }
      />
      {dialog && subjects[dialog.index] && (
        <SubjectDialogs
          subject={subjects[dialog.index]!}
          step={dialog.step}
          choices={moves(dialog.index)}
          onStep={(step) => setDialog(step && { ...dialog, step })}
        />
      )}
    </SwipeGroup>
  );
});

const styles = StyleSheet.create({
  list: { marginHorizontal: -space.lg },
  content: { paddingHorizontal: space.lg },
});
