import { isAway } from '@chalkpack/core/classroom/attendance';
import {
  dealGroups,
  describeSizes,
  groupSizes,
  SMALLEST_GROUP,
  type Split,
} from '@chalkpack/core/classroom/groups';
import { plural } from '@chalkpack/core/text/amounts';
import { useRef, useState, type ReactNode } from 'react';
import { View, type ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { Button } from '../../../components/Button';
import { Group, Wrap } from '../../../components/layout';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { Segments } from '../../../components/Segments';
import { Stepper } from '../../../components/Stepper';
import { SwitchRow } from '../../../components/SwitchRow';
import { showToast } from '../../../components/toast';
import { useAppDispatch, useAppSelector, useRecord } from '../../../hooks/store';
import { useServices } from '../../../hooks/useServices';
import { saveGroupSet, type Shuffle } from '../../../state/teacher/groupSets';
import { selectRegister } from '../../../state/teacher/selectors';
import { space } from '../../../theme/measures';
import { NoStudents } from '../classes/AddStudents';
import { useClassTitle, useStudents, useToday, type ClassScreenProps } from '../hooks';
import { GroupCards } from './GroupCards';
import { SavedSets } from './SavedSets';
import { useGroupNames } from './useGroupNames';

const WAYS = [
  { value: 'size', label: 'By size' },
  { value: 'number', label: 'By number' },
] as const;

export function GroupsScreen({ route }: ClassScreenProps): ReactNode {
  const { classId } = route.params;
  const dispatch = useAppDispatch();
  const { random, newId } = useServices();
  const heading = { title: 'Groups', subtitle: useClassTitle(classId) };
  const scroller = useRef<ScrollView>(null);
  const animated = !useReducedMotion();
  const today = useToday();
  const students = useStudents(classId);
  const register = useAppSelector((state) => selectRegister(state, classId, today));
  const [options, setOptions] = useState<Split & { onlyHere: boolean }>({
    by: 'size',
    value: 3,
    onlyHere: false,
  });
  const [shuffle, setShuffle] = useState<Shuffle>();
  const names = useGroupNames(classId, shuffle?.groups);
  const isSaved = useRecord('groupSets', shuffle?.id) !== undefined;

  const here = students.filter(({ id }) => !isAway(register?.marks[id]));
  const away = students.length - here.length;
  const members = (options.onlyHere ? here : students).map(({ id }) => id);
  const sizes = groupSizes(members.length, options);

  function change(changes: Partial<typeof options>): void {
    setOptions({ ...options, ...changes });
    setShuffle(undefined);
  }

  function deal(): void {
    if (sizes) setShuffle({ id: newId(), classId, groups: dealGroups(random, members, sizes) });
  }

  function save(dealt: Shuffle): void {
    dispatch(saveGroupSet(dealt));
    showToast('Groups saved');
  }

  if (students.length === 0) {
    return (
      <Screen {...heading}>
        <NoStudents classId={classId} />
      </Screen>
    );
  }
  return (
    <Screen
      {...heading}
      scrollRef={scroller}
      footer={
        <Wrap>
          <Button
            grow
            kind={shuffle ? 'tonal' : 'primary'}
            icon="shuffle"
            label="Shuffle"
            disabled={!sizes}
            onPress={deal}
          />
          {shuffle && (
            <Button
              grow
              label={isSaved ? 'Saved' : 'Save'}
              disabled={isSaved}
              onPress={() => save(shuffle)}
            />
          )}
        </Wrap>
      }
    >
      <Segments
        label="Make groups"
        options={WAYS}
        value={options.by}
        onChange={(by) => change({ by })}
      />
      <Group>
        <Stepper
          label={options.by === 'size' ? 'Group size' : 'Number of groups'}
          value={options.value}
          min={SMALLEST_GROUP}
          max={members.length}
          onChange={(value) => change({ value })}
        />
        <SwitchRow
          title="Leave out today’s absentees"
          detail={
            away > 0
              ? `${plural(away, 'student is', 'students are')} absent or excused.`
              : 'Nobody is marked absent today.'
          }
          value={options.onlyHere}
          onChange={(onlyHere) => change({ onlyHere })}
        />
      </Group>
      {sizes ? (
        <Notice message={`${plural(members.length, 'student')} make ${describeSizes(sizes)}.`} />
      ) : (
        <Notice
          kind="caution"
          message={`Groups need at least ${SMALLEST_GROUP} students.`}
          detail={
            members.length < SMALLEST_GROUP
              ? 'There are too few students to group.'
              : 'Choose fewer groups, or make them by size.'
          }
        />
      )}
      {shuffle && (
        <View
          key={shuffle.id}
          onLayout={({ nativeEvent }) =>
            scroller.current?.scrollTo({ y: nativeEvent.layout.y - space.xs, animated })
          }
        >
          <GroupCards groups={names} />
        </View>
      )}
      <SavedSets classId={classId} />
    </Screen>
  );
}
