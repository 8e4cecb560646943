import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Wrap } from '../../components/layout';
import { Text } from '../../components/Text';
import { space } from '../../theme/measures';

interface Props {
  label: string;
  error?: string;
  children: ReactNode;
}

/** A row for a `Group`: a label, the pickers that set it, and what is wrong with it. */
export function FieldRow({ label, error, children }: Props): ReactNode {
  return (
    <Wrap style={styles.row}>
      <Text style={styles.label}>{label}</Text>
      <Wrap style={styles.pickers}>{children}</Wrap>
      {!!error && (
        <Text role="alert" size="small" tone="bad" style={styles.error}>
          {error}
        </Text>
      )}
    </Wrap>
  );
}

const styles = StyleSheet.create({
  row: { padding: space.sm, paddingLeft: space.lg },
  label: { flexGrow: 1 },
  pickers: { maxWidth: '100%' },
  error: { width: '100%' },
});
