import type { Tally } from '@chalkpack/core/classroom/attendance';
import { STATUSES } from '@chalkpack/schemas/records/teacher';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Wrap } from '../../../components/layout';
import { Text } from '../../../components/Text';
import { STATUS_LOOKS } from './statusLooks';

/** The four counts, which are also the key to the marks' icons. */
export function TallyLine({ counts }: { counts: Tally }): ReactNode {
  return (
    <Wrap style={styles.line}>
      {STATUSES.map((status) => {
        const { icon, tone } = STATUS_LOOKS[status];
        return (
          <View key={status} style={styles.count}>
            <Icon name={icon} size={16} tone={tone} />
            <Text size="small" bold tone={tone}>
              {counts[status]} {status}
            </Text>
          </View>
        );
      })}
    </Wrap>
  );
}

const styles = StyleSheet.create({
  line: { rowGap: 0 },
  count: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: 2 },
});
