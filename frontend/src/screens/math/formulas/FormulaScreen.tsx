import { findFormula } from '@chalkpack/core/math/formulas/catalog';
import { formulaLine, type Formula } from '@chalkpack/core/math/formulas/formula';
import { solveFormula, type FormulaResult } from '@chalkpack/core/math/formulas/solveFormula';
import type { StaticScreenProps } from '@react-navigation/native';
import { useRef, useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View, type ScrollView } from 'react-native';
import { Button, IconButton } from '../../../components/Button';
import { Panel } from '../../../components/layout';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { TextField } from '../../../components/TextField';
import { space } from '../../../theme/measures';
import { MathLine } from '../MathLine';
import { FOR_A_NUMBER } from '../typing';
import { FormulaAnswer } from './FormulaAnswer';

export function FormulaScreen({ route }: StaticScreenProps<{ id: string }>): ReactNode {
  const formula = findFormula(route.params.id);
  return formula && <FormulaForm key={formula.id} formula={formula} />;
}

function FormulaForm({ formula }: { formula: Formula }): ReactNode {
  const scroll = useRef<ScrollView>(null);
  const [texts, setTexts] = useState<Record<string, string>>({});
  const [result, setResult] = useState<FormulaResult | null>(null);

  function change(next: typeof texts): void {
    setTexts(next);
    setResult(null);
  }

  function solve(): void {
    Keyboard.dismiss();
    setResult(solveFormula(formula, texts));
  }

  return (
    <Screen
      title={formula.name}
      scrollRef={scroll}
      footer={
        <View style={styles.buttons}>
          <IconButton
            kind="grey"
            icon="refresh-outline"
            label="Clear all values"
            onPress={() => change({})}
          />
          <Button grow label="Solve" onPress={solve} />
        </View>
      }
    >
      <Panel ground="peach" style={styles.formula}>
        <MathLine line={formulaLine(formula)} size={24} bold />
        <Text size="small" tone="soft" center>
          Fill in all but the one you want to find.
        </Text>
      </Panel>
      {formula.variables.map(({ symbol, label, unit }) => (
        <TextField
          key={symbol}
          {...FOR_A_NUMBER}
          label={unit ? `${label}, in ${unit === '°' ? 'degrees' : unit}` : label}
          leading={<Text bold>{symbol} =</Text>}
          placeholder="?"
          value={texts[symbol] ?? ''}
          error={result?.kind === 'badValues' ? result.errors[symbol] : null}
          onChangeText={(text) => change({ ...texts, [symbol]: text })}
          style={styles.value}
        />
      ))}
      {result && result.kind !== 'badValues' && (
        <View
          style={styles.result}
          onLayout={({ nativeEvent }) =>
            scroll.current?.scrollTo({ y: nativeEvent.layout.y, animated: false })
          }
        >
          {result.kind === 'solved' ? (
            <FormulaAnswer {...result} />
          ) : (
            <Notice kind="caution" message={result.message} detail={result.detail} />
          )}
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  formula: { alignItems: 'center', gap: space.sm },
  value: { paddingLeft: space.sm },
  result: { gap: space.md },
  buttons: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
});
