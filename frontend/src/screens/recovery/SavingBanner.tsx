import { STORAGE_FULL } from '@chalkpack/core/refusal';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from '../../components/Text';
import { useAppSelector } from '../../hooks/store';
import { space } from '../../theme/measures';
import { useLook } from '../../theme/theme';

const WORDS = {
  full: [STORAGE_FULL, 'Free some space, and keep Chalkpack open so it can save.'],
  failed: ['Not saved yet.', 'Keep Chalkpack open while it tries again.'],
};

/** Sits above every screen for as long as changes are not reaching the disk. */
export function SavingBanner({ children }: { children: ReactNode }): ReactNode {
  const problem = useAppSelector((state) => state.saving.problem);
  const backgroundColor = useLook().colors.badFill;
  const insets = useSafeAreaInsets();
  const below = useMemo(() => (problem ? { ...insets, top: 0 } : insets), [insets, problem]);
  return (
    <View style={styles.fill}>
      {problem && (
        <View
          accessible
          role="alert"
          aria-live="assertive"
          style={[styles.banner, { backgroundColor, paddingTop: insets.top + space.sm }]}
        >
          <Text size="small" tone="onFill">
            <Text bold>{WORDS[problem][0]}</Text> {WORDS[problem][1]}
          </Text>
        </View>
      )}
      <SafeAreaInsetsContext value={below}>{children}</SafeAreaInsetsContext>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  banner: { paddingHorizontal: space.lg, paddingBottom: space.sm },
});
