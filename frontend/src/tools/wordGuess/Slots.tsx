import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { space, touch } from '../../theme/measures';
import { useLook, useTextZoom } from '../../theme/theme';

const NOT_IT = 'Not that one. Undo, or take a hint.';

/** One line for each letter of `word`, holding the `letters` laid so far. */
export function Slots({ word, letters }: { word: string; letters: string }): ReactNode {
  const { colors } = useLook();
  const size = 28 / useTextZoom();
  const wrong = letters.length === word.length && letters !== word;
  const tone = wrong ? 'bad' : letters === word ? 'good' : 'accent';
  const label = `Your word: ${[...letters].join(' ') || 'empty'}${wrong ? `. ${NOT_IT}` : ''}`;
  return (
    <View accessible role="status" aria-live="polite" aria-label={label} style={styles.frame}>
      {wrong && (
        <Text size="small" bold center tone="bad">
          {NOT_IT}
        </Text>
      )}
      <View style={styles.slots}>
        {[...word].map((_, index) => (
          <View
            key={index}
            style={[
              styles.slot,
              { borderColor: index < letters.length ? colors[tone] : colors.edge },
            ]}
          >
            <Text size={size} bold tone={tone}>
              {letters[index]}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { marginBottom: space.sm },
  slots: { flexDirection: 'row', justifyContent: 'center', gap: space.xs },
  slot: {
    flex: 1,
    maxWidth: touch.min,
    height: touch.min,
    alignItems: 'center',
    justifyContent: 'center',
    borderBottomWidth: 3,
  },
});
