import { plural } from '@chalkpack/core/text/amounts';
import type { Subject } from '@chalkpack/schemas/records/notes';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';
import { IconButton } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Group } from '../../components/layout';
import { Row } from '../../components/Row';
import { SwipeRow } from '../../components/SwipeRow';
import { useSelectorInView } from '../../hooks/store';
import { selectNoteCounts } from '../../state/subjects';
import { space, touch } from '../../theme/measures';
import { useTextZoom } from '../../theme/theme';
import { SubjectGlyph } from '../shared/SubjectGlyph';
import type { SubjectStep } from './SubjectDialogs';

/** Past this, the name needs the picture's room. */
const GLYPH_ZOOM = 1.25;

interface Props {
  subject: Subject;
  onStep: (step: SubjectStep) => void;
}

export function SubjectCard({ subject, onStep }: Props): ReactNode {
  const navigation = useNavigation();
  const drag = useReorderableDrag();
  const count = useSelectorInView((state) => selectNoteCounts(state).get(subject.id));
  const roomy = useTextZoom() <= GLYPH_ZOOM;
  return (
    <View style={styles.card}>
      <Group>
        <SwipeRow
          action={{ label: 'Rename', icon: 'pencil', onPress: () => onStep('rename') }}
          onDelete={() => onStep('delete')}
        >
          <Row
            title={subject.name}
            detail={count ? plural(count, 'note') : 'No notes yet'}
            leading={roomy && <SubjectGlyph subject={subject.libraryKey} />}
            onPress={() => navigation.navigate('Subject', { id: subject.id })}
            after={
              <>
                <IconButton
                  icon="ellipsis-horizontal"
                  label={`Options for ${subject.name}`}
                  onPress={() => onStep('menu')}
                />
                {/* Screen readers and keyboards reorder from the menu. */}
                <Pressable
                  accessible={false}
                  tabIndex={-1}
                  testID={`Drag ${subject.name}`}
                  onPressIn={drag}
                  style={styles.handle}
                >
                  <Icon name="reorder-three-outline" size={26} tone="soft" />
                </Pressable>
              </>
            }
          />
        </SwipeRow>
      </Group>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: space.md },
  handle: { width: touch.min, height: touch.add, alignItems: 'center', justifyContent: 'center' },
});
