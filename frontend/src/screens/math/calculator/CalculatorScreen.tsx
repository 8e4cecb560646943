import { SIGNIFICANT_DIGITS } from '@chalkpack/core/math/evaluate/rounding';
import { roundToDigits } from '@chalkpack/core/math/print/digits';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { IconButton } from '../../../components/Button';
import { Dialog } from '../../../components/Dialog';
import { Wrap } from '../../../components/layout';
import { Screen } from '../../../components/Screen';
import { Segments } from '../../../components/Segments';
import { Text } from '../../../components/Text';
import { showToast } from '../../../components/toast';
import { useAppDispatch, useAppSelector } from '../../../hooks/store';
import { useServices } from '../../../hooks/useServices';
import { changeMathSettings, selectMathSettings } from '../../../state/math';
import { AngleSwitch } from '../AngleSwitch';
import { Display } from './Display';
import { HistoryDialog } from './HistoryDialog';
import { Keypad } from './Keypad';
import { useCalculator } from './useCalculator';

const KEYPADS = [
  { value: 'standard', label: 'Standard' },
  { value: 'scientific', label: 'Scientific' },
] as const;

export function CalculatorScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const services = useServices();
  const settings = useAppSelector(selectMathSettings);
  const calculator = useCalculator();
  const [dialog, setDialog] = useState<'history' | 'digits' | null>(null);
  const digits = calculator.result?.kind === 'value' ? calculator.result.digits : '';
  const close = (): void => setDialog(null);

  async function copy(): Promise<void> {
    await services.copyText(digits);
    close();
    showToast('Copied');
  }

  return (
    <Screen
      title="Calculator"
      actions={
        <>
          <IconButton icon="copy-outline" label="Copy result" disabled={!digits} onPress={copy} />
          <IconButton icon="time-outline" label="History" onPress={() => setDialog('history')} />
        </>
      }
    >
      <Wrap>
        <Segments
          label="Kind of calculator"
          options={KEYPADS}
          value={settings.keypad}
          onChange={(keypad) => dispatch(changeMathSettings({ keypad }))}
          style={styles.grow}
        />
        <AngleSwitch style={styles.grow} />
      </Wrap>
      <Display calculator={calculator} onShowDigits={() => setDialog('digits')} />
      <Keypad
        scientific={settings.keypad === 'scientific'}
        press={useLatestCallback(calculator.press)}
        erase={useLatestCallback(calculator.erase)}
        clear={useLatestCallback(calculator.clear)}
        finish={useLatestCallback(calculator.finish)}
      />
      {dialog === 'history' && <HistoryDialog onRecall={calculator.recall} onClose={close} />}
      {dialog === 'digits' && !!digits && (
        <Dialog
          title={`Up to ${SIGNIFICANT_DIGITS} digits`}
          closeLabel="Close"
          action={{ label: 'Copy', onPress: copy }}
          onClose={close}
        >
          <Text selectable size="title">
            {roundToDigits(digits, SIGNIFICANT_DIGITS).text}
          </Text>
        </Dialog>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ grow: { flexGrow: 1 } });
