import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Panel } from '../../../components/layout';
import { Text } from '../../../components/Text';
import { Tiles } from '../../../components/Tile';
import { space } from '../../../theme/measures';
import { pastelAt } from '../../../theme/palettes';
import { useTextZoom } from '../../../theme/theme';

export function GroupCards({ groups }: { groups: readonly (readonly string[])[] }): ReactNode {
  const minWidth = Math.min(150 * useTextZoom(), 280);
  return (
    <Tiles>
      {groups.map((names, index) => (
        <Panel
          key={index}
          role="group"
          aria-label={`Group ${index + 1}`}
          ground={pastelAt(index)}
          style={[styles.card, { minWidth }]}
        >
          <Text size="large" bold>
            Group {index + 1}
          </Text>
          {names.map((name, place) => (
            <Text key={place}>{name}</Text>
          ))}
        </Panel>
      ))}
    </Tiles>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1, flexBasis: '40%', gap: space.xs } });
