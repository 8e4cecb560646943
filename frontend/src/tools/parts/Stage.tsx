import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Panel } from '../../components/layout';
import { corner, space } from '../../theme/measures';
import type { Ground } from '../../theme/palettes';

/** The face of a card. It takes the spare height, which keeps the keys near the thumb. */
export function Stage({ ground, children }: { ground: Ground; children: ReactNode }): ReactNode {
  return (
    <Panel ground={ground} style={styles.stage}>
      {children}
    </Panel>
  );
}

const styles = StyleSheet.create({
  stage: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    borderRadius: corner.xl,
  },
});
