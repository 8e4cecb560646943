import { whenInWords } from '@chalkpack/core/planner/wording';
import type { PlannerItem } from '@chalkpack/schemas/records/study';
import { useNavigation } from '@react-navigation/native';
import { memo, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { SwipeRow } from '../../components/SwipeRow';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useRecord } from '../../hooks/store';
import { touch } from '../../theme/measures';
import { DeleteItemDialog } from './DeleteItemDialog';
import { StartBlockButton } from './StartBlockButton';

interface Props {
  item: PlannerItem;
  /** Today, when the heading above does not give the item's day. */
  readOn?: Date;
  onToggle: (item: PlannerItem) => void;
}

export const PlannerRow = memo(function PlannerRow({ item, readOn, onToggle }: Props): ReactNode {
  const navigation = useNavigation();
  const subject = useRecord('subjects', item.subjectId);
  const [deleting, setDeleting] = useState(false);
  const { title, done } = item;
  const when = whenInWords(item, readOn);
  const detail = subject
    ? [subject.name, when].filter(Boolean).join(' · ')
    : when.charAt(0).toUpperCase() + when.slice(1);
  const reminds = item.reminder !== null && !done;
  const edit = (): void => navigation.navigate('PlannerItem', { id: item.id });
  return (
    <>
      <SwipeRow
        action={{ label: 'Edit', icon: 'pencil', onPress: edit }}
        onDelete={() => setDeleting(true)}
      >
        <Row
          aria-label={[title, detail, reminds && 'reminder on'].filter(Boolean).join(', ')}
          title={
            <Text bold style={done && styles.struck}>
              {title}
            </Text>
          }
          tone={done ? 'soft' : 'text'}
          detail={detail}
          mark={reminds ? <Icon name="notifications-outline" size={18} tone="soft" /> : null}
          before={
            <Touchable
              role="checkbox"
              aria-label={`Done: ${title}`}
              aria-checked={done}
              onPress={() => onToggle(item)}
              style={styles.tick}
            >
              <Icon
                name={done ? 'checkmark-circle' : 'ellipse-outline'}
                size={26}
                tone={done ? 'good' : 'soft'}
              />
            </Touchable>
          }
          after={item.kind === 'block' && !done && <StartBlockButton block={item} />}
          onPress={edit}
        />
      </SwipeRow>
      {deleting && <DeleteItemDialog item={item} onClose={() => setDeleting(false)} />}
    </>
  );
});

const styles = StyleSheet.create({
  struck: { textDecorationLine: 'line-through' },
  tick: { width: touch.min, height: touch.roomy, alignItems: 'center', justifyContent: 'center' },
});
