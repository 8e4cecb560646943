import { UNDEFINED } from '@chalkpack/core/math/errors';
import { roundToDigits } from '@chalkpack/core/math/print/digits';
import { useState, type ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { IconButton } from '../../../components/Button';
import { Text } from '../../../components/Text';
import { space, touch } from '../../../theme/measures';
import { useLook, useTextZoom } from '../../../theme/theme';
import { typeStyle } from '../../../theme/type';
import type { Calculator } from './useCalculator';

const SHOWN_DIGITS = 12;
const DIGIT_WIDTH = 0.64;
const RESULT_POINTS = 52;

interface Props {
  calculator: Calculator;
  onShowDigits: () => void;
}

/** Its height never changes with what it shows, so the keys stay still under the fingers. */
export function Display({
  calculator: { inputProps, result, finished },
  onShowDigits,
}: Props): ReactNode {
  const { colors, textScale } = useLook();
  const zoom = useTextZoom();
  const [width, setWidth] = useState(288);
  const fitting = (text: string, room: number): number => room / (text.length * DIGIT_WIDTH * zoom);

  const rounded = result?.kind === 'value' ? roundToDigits(result.digits, SHOWN_DIGITS) : null;
  const hasMore = rounded?.isComplete === false;
  const typed = typeStyle(
    Math.max(16 / zoom, Math.min(24, fitting(inputProps.value ?? '', width))),
    textScale,
  );

  return (
    <View
      style={styles.display}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
    >
      <TextInput
        {...inputProps}
        autoFocus
        aria-label="Calculation"
        showSoftInputOnFocus={false}
        submitBehavior="submit"
        style={[typed, styles.input, { color: finished ? colors.soft : colors.text }]}
      />
      <View style={styles.line}>
        {hasMore && (
          <IconButton
            kind="tonal"
            icon="ellipsis-horizontal"
            label="Show all digits"
            onPress={onShowDigits}
          />
        )}
        <View accessible role="status" aria-live="polite" style={styles.result}>
          {(rounded || !result) && (
            <Text
              size={Math.min(
                RESULT_POINTS / zoom,
                fitting(rounded?.text ?? '0', width - (hasMore ? touch.add : 0)),
              )}
              tone={finished ? 'text' : 'soft'}
              style={styles.figure}
            >
              {rounded?.text ?? '0'}
            </Text>
          )}
          {result?.kind === 'undefined' && (
            <Text
              size={(finished ? 28 : 40) / zoom}
              tone={finished ? 'text' : 'soft'}
              style={styles.figure}
            >
              {UNDEFINED}
            </Text>
          )}
          {finished && result && result.kind !== 'value' && (
            <Text
              size="small"
              tone={result.kind === 'refused' ? 'bad' : 'soft'}
              style={styles.note}
            >
              {result.kind === 'refused' ? result.message : result.reason}
            </Text>
          )}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  display: { flexGrow: 1, justifyContent: 'flex-end' },
  input: {
    height: touch.roomy,
    padding: 0,
    fontWeight: '400',
    textAlign: 'right',
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  line: { minHeight: 64, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  result: { flex: 1 },
  figure: { fontWeight: '700', textAlign: 'right' },
  note: { textAlign: 'right' },
});
