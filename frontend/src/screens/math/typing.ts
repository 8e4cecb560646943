import { entryOf, type Entry } from '@chalkpack/core/math/calculator/entry';
import { useState, type SetStateAction } from 'react';
import { Platform, type TextInputProps } from 'react-native';

/** A phone's help with prose only damages math. */
export const AS_TYPED = {
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
  spellCheck: false,
  // The only way to turn off the curly quotes and long dashes of iOS.
  keyboardType: Platform.select({ ios: 'ascii-capable' } as const),
} satisfies TextInputProps;

/** Digits are on show, with the signs of −2, 3/4 and 3e8 in reach, which a number pad lacks. */
export const FOR_A_NUMBER = {
  ...AS_TYPED,
  keyboardType: Platform.select({
    ios: 'numbers-and-punctuation',
    android: 'visible-password',
  } as const),
} satisfies TextInputProps;

interface KeyedField {
  entry: Entry;
  /** Changes the text and moves the cursor. A function sees the keys that are not drawn yet. */
  setEntry: (next: SetStateAction<Entry>) => void;
  inputProps: TextInputProps;
}

/** A text field that our own keys can type into, at its cursor. */
export function useKeyedField(initial: string): KeyedField {
  // The cursor is dictated only just after a key. Held all the time, it fights Android's keyboard.
  const [field, setField] = useState({ ...entryOf(initial), isDictated: false });
  return {
    entry: field,
    setEntry: (next) =>
      setField((before) => ({
        ...(typeof next === 'function' ? next(before) : next),
        isDictated: true,
      })),
    inputProps: {
      ...AS_TYPED,
      value: field.text,
      selection: field.isDictated ? field.selection : undefined,
      onChangeText: (text) => {
        setField((before) => {
          const wasAtEnd = before.selection.end >= before.text.length;
          return { ...(wasAtEnd ? entryOf(text) : before), text, isDictated: false };
        });
      },
      onSelectionChange: ({ nativeEvent: { selection } }) =>
        setField(({ text }) => ({ text, selection, isDictated: false })),
    },
  };
}
