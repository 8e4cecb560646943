import { useState, type ReactNode } from 'react';
import { IconButton } from '../../../components/Button';
import { TextField } from '../../../components/TextField';
import { FOR_A_NUMBER } from '../typing';

interface Props {
  prompt: string;
  /** Gives what is wrong with the answer, or null once it is taken. */
  onAnswer: (text: string) => string | null;
}

export function InputField({ prompt, onAnswer }: Props): ReactNode {
  const [text, setText] = useState('');
  const [error, setError] = useState<string | null>(null);
  const enter = (): void => setError(onAnswer(text));
  return (
    <TextField
      {...FOR_A_NUMBER}
      autoFocus
      label={prompt}
      value={text}
      error={error}
      submitBehavior="submit"
      onChangeText={setText}
      onSubmitEditing={enter}
      trailing={<IconButton kind="primary" icon="arrow-up" label="Enter" onPress={enter} />}
    />
  );
}
