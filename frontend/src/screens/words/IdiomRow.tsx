import type { Idiom } from '@chalkpack/core/words/idioms';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListenButton } from '../shared/ListenButton';
import { Text } from '../../components/Text';
import { space } from '../../theme/measures';

export function IdiomRow({ idiom }: { idiom: Idiom }): ReactNode {
  const { phrase, meaning, example, sameAs } = idiom;
  return (
    <View style={styles.row}>
      <View style={styles.top}>
        <Text role="heading" aria-level={2} size="large" bold style={styles.phrase}>
          {phrase}
        </Text>
        <ListenButton name={phrase} text={`${phrase}. ${meaning} ${example}`} />
      </View>
      <Text selectable>{meaning}</Text>
      {!!sameAs && (
        <Text size="small">
          Same as <Text bold>{sameAs}</Text>
        </Text>
      )}
      <Text size="small" tone="soft">
        “{example}”
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { padding: space.lg, paddingTop: space.md, gap: 2 },
  top: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  phrase: { flex: 1 },
});
