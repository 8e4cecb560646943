import { MAX_GRAPHS } from '@chalkpack/schemas/records/math';
import { useState, type ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import Svg from 'react-native-svg';
import { Button, IconButton } from '../../../components/Button';
import { Group } from '../../../components/layout';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { space, touch } from '../../../theme/measures';
import { useLook } from '../../../theme/theme';
import { typeStyle } from '../../../theme/type';
import { AS_TYPED } from '../typing';
import { CurveTag, TAG_RADIUS } from './Curve';
import type { Graph } from './useGraph';

const SUGGESTIONS = ['x^2 - 3', '2x + 1', 'sin(x)', '1/x'];

interface Props {
  texts: readonly string[];
  graph: Graph;
  onChange: (texts: string[]) => void;
}

export function Expressions({ texts, graph, onChange }: Props): ReactNode {
  const { colors, dark, textScale } = useLook();
  const [added, setAdded] = useState(false);

  function add(): void {
    setAdded(true);
    onChange([...texts, '']);
  }

  return (
    <Group>
      {texts.map((text, index) => (
        <View key={index}>
          <View style={styles.row}>
            <Touchable
              aria-label={`Trace graph ${index + 1}`}
              disabled={!graph.plots[index]}
              onPress={() => graph.traceCurve(index)}
              style={styles.tag}
            >
              <Svg aria-hidden width={2 * TAG_RADIUS} height={2 * TAG_RADIUS}>
                <CurveTag index={index} at={{ x: TAG_RADIUS, y: TAG_RADIUS }} />
              </Svg>
            </Touchable>
            {!text.includes('=') && (
              <Text aria-hidden size="large" tone="soft" style={styles.prefix}>
                y =
              </Text>
            )}
            <TextInput
              {...AS_TYPED}
              aria-label={`Expression ${index + 1}`}
              autoFocus={added}
              keyboardAppearance={dark ? 'dark' : 'light'}
              placeholder={`try ${SUGGESTIONS[index]}`}
              placeholderTextColor={colors.soft}
              value={text}
              onChangeText={(typed) => onChange(texts.toSpliced(index, 1, typed))}
              style={[styles.input, typeStyle('large', textScale), { color: colors.text }]}
            />
            <IconButton
              icon="close"
              label={`Remove expression ${index + 1}`}
              onPress={() => onChange(texts.length > 1 ? texts.toSpliced(index, 1) : [''])}
            />
          </View>
          {graph.errors[index] && (
            <Text role="alert" size="small" tone="caution" style={styles.error}>
              {graph.errors[index]}
            </Text>
          )}
        </View>
      ))}
      {texts.length < MAX_GRAPHS && (
        <Button kind="plain" icon="add" label="Add expression" onPress={add} style={styles.add} />
      )}
    </Group>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: space.xs },
  tag: { width: touch.min, height: touch.min, alignItems: 'center', justifyContent: 'center' },
  prefix: { marginRight: space.sm },
  input: { flex: 1, minWidth: 0, minHeight: touch.roomy, outlineStyle: 'solid', outlineWidth: 0 },
  error: { paddingLeft: touch.roomy, paddingRight: space.lg, paddingBottom: space.sm },
  add: { justifyContent: 'flex-start', paddingLeft: space.lg, gap: space.md },
});
