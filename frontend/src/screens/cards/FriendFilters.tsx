import { gradeName, subjectsOn, type CardFilter } from '@chalkpack/core/share/cards';
import { CARD_GRADES, type ShareCard } from '@chalkpack/schemas/records/sharing';
import type { ReactNode } from 'react';
import { Wrap } from '../../components/layout';
import { PickerChip } from './PickerChip';

interface Props {
  friends: readonly ShareCard[];
  filter: CardFilter;
  onChange: (filter: CardFilter) => void;
}

/** Offers only the grades and subjects that some friend has. */
export function FriendFilters({ friends, filter, onChange }: Props): ReactNode {
  return (
    <Wrap>
      <PickerChip
        label="Grade"
        none="All grades"
        options={CARD_GRADES.filter((grade) => friends.some((card) => card.grade === grade))}
        nameOf={gradeName}
        value={filter.grade}
        onChange={(grade) => onChange({ ...filter, grade })}
      />
      <PickerChip
        label="Subject"
        none="All subjects"
        options={subjectsOn(friends).sort((a, b) => a.localeCompare(b))}
        value={filter.subject}
        onChange={(subject) => onChange({ ...filter, subject })}
      />
    </Wrap>
  );
}
