import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../theme/measures';
import { Button } from './Button';
import { Emoji } from './Icon';
import { Text } from './Text';
import type { OnPress } from './Touchable';

interface Props {
  emoji: string;
  title: string;
  /** One line that says what to do next. */
  detail: string;
  action?: { label: string; onPress: OnPress };
}

export function EmptyState({ emoji, title, detail, action }: Props): ReactNode {
  return (
    <View style={styles.box}>
      <Emoji size={56}>{emoji}</Emoji>
      <Text size="heading" center>
        {title}
      </Text>
      <Text tone="soft" center>
        {detail}
      </Text>
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.xxl,
    paddingHorizontal: space.sm,
  },
  action: { marginTop: space.sm, paddingHorizontal: space.xl },
});
