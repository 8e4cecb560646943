import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Notice } from '../../components/Notice';
import { Unavailable } from '../../components/Touchable';
import { useAppSelector } from '../../hooks/store';
import { usePack } from '../../hooks/usePack';
import { space } from '../../theme/measures';

interface Props {
  /** Says what is missing, such as "Install the knowledge pack to look up words." */
  message: string;
  /** Takes the height that is left, for a child that scrolls. */
  fill?: boolean;
  /** A second way out, beside the install. */
  otherWay?: { label: string; onPress: () => void };
  children?: ReactNode;
}

/** Without a working pack, greys out every control inside it and offers the install. */
export function NeedsPack({ message, fill, otherWay, children }: Props): ReactNode {
  const navigation = useNavigation();
  const { status } = usePack();
  const arriving = useAppSelector((state) => state.download.file === 'library.db');
  const lacking = status === 'missing' || status === 'damaged';
  const [words, label] = arriving
    ? ['The knowledge pack is on its way.', 'See progress']
    : status === 'damaged'
      ? ['The knowledge pack is damaged. Your own work is safe.', 'Repair the pack']
      : [message, 'Install the pack'];
  return (
    <View style={[styles.stack, fill && styles.fill]}>
      {lacking && (
        <Notice
          message={words}
          actions={[
            { label, onPress: () => navigation.navigate('Pack') },
            ...(otherWay ? [otherWay] : []),
          ]}
        />
      )}
      <Unavailable value={lacking}>{children}</Unavailable>
    </View>
  );
}

const styles = StyleSheet.create({ stack: { gap: space.md }, fill: { flex: 1 } });
