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
  /** Its title is the screen's only one. */
  isScreenTitle?: boolean;
}

export function EmptyState({ emoji, title, detail, action, isScreenTitle }: Props): ReactNode {
  return (
    <View style={styles.box}>
      <Emoji size={56}>{emoji}</Emoji>
      <Text size="heading" center {...(isScreenTitle && { role: 'heading', 'aria-level': 1 })}>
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
