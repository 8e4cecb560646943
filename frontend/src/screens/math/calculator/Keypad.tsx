import { memo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Key } from '../../../components/Key';
import { KeyButton } from '../KeyButton';
import {
  CLOSE,
  digitKeys,
  DIVIDE,
  MINUS,
  OPEN,
  PLUS,
  POINT,
  SCIENTIFIC_PAGES,
  STANDARD_KEYS,
  TIMES,
  type Key as MathKey,
} from '../keys';
import type { Calculator } from './useCalculator';

const PAGE_LABELS = ['2nd', '3rd', '1st'];
const DIGIT_ROWS = [
  ['789', TIMES],
  ['456', MINUS],
  ['123', PLUS],
] as const;

type Props = { scientific: boolean } & Pick<Calculator, 'press' | 'erase' | 'clear' | 'finish'>;

export const Keypad = memo(function Keypad({ scientific, ...calculator }: Props): ReactNode {
  const [page, setPage] = useState(0);
  const functions = SCIENTIFIC_PAGES[page] ?? [];

  const draw = (
    keys: readonly MathKey[],
    look?: { size: number } | { ground: 'accentTint' },
  ): ReactNode =>
    keys.map((key) => (
      <KeyButton key={key.label} face={key} {...look} onPress={() => calculator.press(key.text)} />
    ));

  return (
    <View
      role="group"
      aria-label="Keypad"
      style={[styles.pad, { maxHeight: scientific ? 440 : 400 }]}
    >
      {scientific ? (
        <>
          <View style={styles.smallRow}>
            <KeyButton
              face={{ label: PAGE_LABELS[page] ?? '', name: 'More functions' }}
              size={16}
              ground="accentTint"
              onPress={() => setPage((page + 1) % SCIENTIFIC_PAGES.length)}
            />
            {draw(functions.slice(0, 5), { size: 16 })}
          </View>
          <View style={styles.smallRow}>{draw(functions.slice(5), { size: 16 })}</View>
        </>
      ) : (
        <View style={styles.smallRow}>{draw(STANDARD_KEYS, { size: 18 })}</View>
      )}
      <View style={styles.row}>
        <KeyButton face={{ label: 'AC', name: 'Clear' }} onPress={calculator.clear} />
        {draw([OPEN, CLOSE])}
        {draw([DIVIDE], { ground: 'accentTint' })}
      </View>
      {DIGIT_ROWS.map(([digits, operator]) => (
        <View key={digits} style={styles.row}>
          {draw(digitKeys(digits))}
          {draw([operator], { ground: 'accentTint' })}
        </View>
      ))}
      <View style={styles.row}>
        {draw([...digitKeys('0'), POINT])}
        <Key repeats icon="backspace-outline" aria-label="Backspace" onPress={calculator.erase} />
        <KeyButton face={{ label: '=', name: 'equals' }} lit onPress={calculator.finish} />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  pad: { flexGrow: 2, margin: -3 },
  row: { flexGrow: 3, flexDirection: 'row' },
  smallRow: { flexGrow: 1, flexDirection: 'row' },
});
