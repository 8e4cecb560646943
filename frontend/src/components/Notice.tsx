import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../theme/measures';
import { adviceFor } from './advice';
import { Button } from './Button';
import { Icon } from './Icon';
import { Panel, Wrap } from './layout';
import { Text } from './Text';
import type { OnPress } from './Touchable';

const KINDS = {
  info: { ground: 'sky', tone: 'accent', icon: 'information-circle-outline' },
  good: { ground: 'mint', tone: 'good', icon: 'checkmark-circle-outline' },
  caution: { ground: 'peach', tone: 'caution', icon: 'warning-outline' },
  error: { ground: 'rose', tone: 'bad', icon: 'alert-circle-outline' },
} as const;

interface Props {
  kind?: keyof typeof KINDS;
  message: string;
  /** What to do about it. */
  detail?: string;
  actions?: readonly { label: string; onPress: OnPress }[];
}

/** A message that stays in the page. */
export function Notice({
  kind = 'info',
  message,
  detail = adviceFor(message),
  actions = [],
}: Props): ReactNode {
  const { ground, tone, icon } = KINDS[kind];
  return (
    <Panel ground={ground}>
      <View
        accessible
        role={kind === 'error' ? 'alert' : 'status'}
        aria-live="polite"
        style={styles.line}
      >
        <Icon name={icon} tone={tone} />
        <View style={styles.words}>
          <Text bold={!!detail}>{message}</Text>
          {!!detail && <Text size="small">{detail}</Text>}
        </View>
      </View>
      {actions.length > 0 && (
        <Wrap>
          {actions.map((action) => (
            <Button key={action.label} kind="raised" grow {...action} />
          ))}
        </Wrap>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: space.sm },
  words: { flex: 1, gap: 2 },
});
