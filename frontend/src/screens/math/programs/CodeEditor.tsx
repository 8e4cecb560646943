import { MAX_PROGRAM_LINES } from '@chalkpack/core/math/programs/statement';
import { memo, type ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { corner, space } from '../../../theme/measures';
import { useLook, useTextZoom } from '../../../theme/theme';
import { typeStyle } from '../../../theme/type';
import { AS_TYPED } from '../typing';
import { Code, CODE_FONT, CODE_SIZE } from './Code';

interface LineProps {
  number: number;
  text: string;
  gutter: number;
  wrong: boolean;
}

const Line = memo(function Line({ number, text, gutter, wrong }: LineProps): ReactNode {
  const { colors } = useLook();
  return (
    <View style={[styles.line, wrong && { backgroundColor: colors.rose }]}>
      <Code tone={wrong ? 'bad' : 'soft'} style={[styles.number, { width: gutter }]}>
        {number}
      </Code>
      <Code style={styles.copy}>{text}</Code>
    </View>
  );
});

interface Props {
  body: string;
  wrongLine: number | undefined;
  onChange: (body: string) => void;
}

/**
 * The field lies over an unseen copy of its text, one row for each line. A long line wraps the
 * same in both, so its number stays beside it, and the copy gives the field its height.
 */
export function CodeEditor({ body, wrongLine, onChange }: Props): ReactNode {
  const { colors, dark, textScale } = useLook();
  const lines = body.split('\n');
  if (lines.length > MAX_PROGRAM_LINES) lines.push(lines.splice(MAX_PROGRAM_LINES).join('\n'));
  const gutter = (lines.length > 99 ? 3 : 2) * CODE_SIZE * 0.62 * useTextZoom() + 2 * space.sm + 2;
  return (
    <View style={[styles.box, { borderColor: colors.edge }]}>
      <View
        style={[
          StyleSheet.absoluteFill,
          { width: gutter - space.xs, backgroundColor: colors.card },
        ]}
      />
      <View aria-hidden style={styles.lines}>
        {lines.map((text, index) => (
          <Line
            key={index}
            number={index + 1}
            text={text}
            gutter={gutter}
            wrong={index + 1 === wrongLine}
          />
        ))}
      </View>
      <TextInput
        {...AS_TYPED}
        multiline
        aria-label="Program lines"
        keyboardAppearance={dark ? 'dark' : 'light'}
        placeholder={'input n\nprint n * 2'}
        placeholderTextColor={colors.soft}
        scrollEnabled={false}
        textAlignVertical="top"
        textBreakStrategy="simple"
        value={body}
        onChangeText={onChange}
        style={[
          StyleSheet.absoluteFill,
          styles.input,
          typeStyle(CODE_SIZE, textScale),
          CODE_FONT,
          { paddingLeft: gutter + space.xs, color: colors.text },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  box: { flexGrow: 1, minHeight: 160, borderWidth: 1, borderRadius: corner.lg, overflow: 'hidden' },
  lines: { paddingTop: space.md, paddingBottom: space.huge },
  line: { flexDirection: 'row', gap: space.xs, paddingRight: space.sm },
  number: { textAlign: 'right', paddingRight: space.md },
  copy: { flex: 1, opacity: 0 },
  input: {
    paddingTop: space.md,
    paddingBottom: 0,
    paddingRight: space.sm,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
