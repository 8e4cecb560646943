import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Emoji } from '../../components/Icon';
import { Section } from '../../components/layout';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { usePack } from '../../hooks/usePack';
import { checkPack } from '../../state/pack/install';
import { changeSettings } from '../../state/settings';
import { space } from '../../theme/measures';
import { BandPicker } from '../shared/BandPicker';
import { DownloadControls } from './DownloadControls';
import { PackParts } from './PackParts';
import { usePackOffer } from './usePackOffer';

export function SetupScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const offer = usePackOffer();
  const ready = usePack().status === 'ready';
  const busy = useAppSelector((state) => state.download.file !== null);
  const leave = (): void => dispatch(changeSettings({ setupSeen: true }));

  useEffect(() => void dispatch(checkPack()), [dispatch]);

  return (
    <Screen
      kind="alone"
      footer={
        <>
          <DownloadControls parts={offer.parts} quiet={ready} />
          {ready ? (
            <Button label="Start studying now" onPress={leave} />
          ) : (
            <Button kind="plain" label="Skip for now" onPress={leave} />
          )}
          {ready && busy && (
            <Text size="small" tone="soft" center>
              The rest keeps downloading.
            </Text>
          )}
        </>
      }
    >
      <View style={styles.welcome}>
        <Emoji size={80}>🎒</Emoji>
        <Text role="heading" aria-level={1} size="hero" center>
          Pack once.{'\n'}Study anywhere.
        </Text>
        <Text tone="soft" center>
          Download the knowledge pack one time. After that, Chalkpack works with no internet.
        </Text>
      </View>
      <PackParts {...offer} />
      <Section title="What grade are you in?">
        <BandPicker />
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({
  welcome: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    paddingVertical: space.lg,
  },
});
