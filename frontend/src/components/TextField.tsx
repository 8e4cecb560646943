import { countCharacters } from '@chalkpack/schemas/text';
import { use, useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { corner, space, touch } from '../theme/measures';
import { useLook, useTextZoom } from '../theme/theme';
import { typeStyle, type TextSize } from '../theme/type';
import { IconButton } from './Button';
import { keepHyphens } from './hyphens';
import { Icon } from './Icon';
import { Text } from './Text';
import { Unavailable } from './Touchable';
import { useSinglePress } from './useSinglePress';

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** Leaves the label to screen readers, where a placeholder or the layout already says it. */
  hideLabel?: boolean;
  error?: string | null;
  /** Shows a count as the text nears this many characters. Nothing is ever cut off. */
  limit?: number;
  size?: TextSize;
  /** Inside the box: left of, right of and under the text. */
  leading?: ReactNode;
  trailing?: ReactNode;
  below?: ReactNode;
  /** Takes all the height that its parent leaves. */
  fill?: boolean;
  /** Wraps its text, and grows with it up to this many lines. */
  growTo?: number;
  ref?: Ref<TextInput>;
}

export function TextField(props: TextFieldProps): ReactNode {
  const {
    label,
    hideLabel,
    error,
    limit,
    size = 'body',
    leading,
    trailing,
    below,
    fill,
    growTo,
    ...input
  } = props;
  const { colors, textScale, dark } = useLook();
  const [focused, setFocused] = useState(false);
  const unavailable = use(Unavailable);
  const submit = useSinglePress(input.onSubmitEditing);
  const lineHeight = typeStyle(size, useTextZoom()).lineHeight!;
  const multiline = input.multiline ?? growTo !== undefined;
  const borderColor = error ? colors.bad : focused ? colors.accent : colors.edge;
  return (
    <View style={[styles.field, fill && styles.fill, unavailable && styles.grey]}>
      {!hideLabel && (
        <Text aria-hidden size="small" bold tone="soft">
          {label}
        </Text>
      )}
      <View
        style={[styles.box, { borderColor, backgroundColor: colors.page }, fill && styles.fill]}
      >
        <View style={[styles.line, fill && styles.fill]}>
          {!!leading && <View style={styles.leading}>{leading}</View>}
          <View style={styles.slot}>
            {growTo !== undefined && (
              // An unseen copy of the text sets the height, which a browser's text area would not.
              <Text
                aria-hidden
                size={size}
                style={[
                  styles.input,
                  styles.copy,
                  { maxHeight: growTo * lineHeight + 2 * space.md },
                ]}
              >
                {(input.value || input.placeholder)?.slice(0, 200 * growTo)}
                {'\u200b'}
              </Text>
            )}
            <TextInput
              multiline={multiline}
              aria-label={label}
              placeholderTextColor={colors.soft}
              keyboardAppearance={dark ? 'dark' : 'light'}
              textAlignVertical={multiline ? 'top' : 'center'}
              {...input}
              {...(unavailable && { readOnly: true, 'aria-disabled': true })}
              onChangeText={(text) => input.onChangeText?.(keepHyphens(input.value ?? '', text))}
              onSubmitEditing={input.onSubmitEditing && submit}
              onFocus={(event) => {
                setFocused(true);
                input.onFocus?.(event);
              }}
              onBlur={(event) => {
                setFocused(false);
                input.onBlur?.(event);
              }}
              style={[
                styles.input,
                typeStyle(size, textScale),
                { color: colors.text },
                // iOS puts all of a field's extra line height above the text.
                !multiline && { lineHeight: undefined },
                growTo !== undefined && StyleSheet.absoluteFill,
                input.style,
              ]}
            />
          </View>
          {!!trailing && <View style={styles.trailing}>{trailing}</View>}
        </View>
        {below}
      </View>
      {!!error && (
        <Text role="alert" size="small" tone="bad">
          {error}
        </Text>
      )}
      {limit !== undefined && <Count text={input.value ?? ''} limit={limit} />}
    </View>
  );
}

function Count({ text, limit }: { text: string; limit: number }): ReactNode {
  const near = limit * 0.8;
  const count = text.length < near ? 0 : countCharacters(text);
  if (count < near) return null;
  return (
    <Text size="label" tone={count > limit ? 'bad' : 'soft'} style={styles.count}>
      {count.toLocaleString('en-US')} of {limit.toLocaleString('en-US')}
    </Text>
  );
}

type SearchProps = TextFieldProps & { value: string; onChangeText: (text: string) => void };

export function SearchField(props: SearchProps): ReactNode {
  return (
    <TextField
      hideLabel
      placeholder={props.label}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      leading={<Icon name="search-outline" tone="soft" />}
      trailing={
        props.value !== '' && (
          <IconButton icon="close" label="Clear search" onPress={() => props.onChangeText('')} />
        )
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
  fill: { flexGrow: 1 },
  grey: { opacity: 0.45 },
  box: { borderWidth: 1, borderRadius: corner.lg },
  line: { flexDirection: 'row' },
  leading: { paddingLeft: space.md, justifyContent: 'center' },
  trailing: { paddingRight: space.xs, flexDirection: 'row', alignItems: 'center' },
  slot: { flex: 1 },
  copy: { opacity: 0, overflow: 'hidden' },
  input: {
    flexGrow: 1,
    width: '100%',
    minHeight: touch.roomy,
    paddingHorizontal: 14,
    paddingVertical: space.md,
    // The box's border shows focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  count: { alignSelf: 'flex-end' },
});
