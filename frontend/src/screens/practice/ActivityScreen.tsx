import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Emoji } from '../../components/Icon';
import { Section } from '../../components/layout';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { Stage } from '../../tools/parts/Stage';
import { ACTIVITIES, type ActivityId } from '../../tools/registry';
import { BandPicker } from '../shared/BandPicker';

type Props = StaticScreenProps<{ id: ActivityId; chosen?: unknown }>;

/** The start of any activity. One that has a menu opens this again with what was `chosen`. */
export function ActivityScreen({
  route: {
    params: { id, chosen },
  },
}: Props): ReactNode {
  const navigation = useNavigation();
  const { title, emoji, ground, rules, byBand, Menu, Setup, options: usual } = ACTIVITIES[id];
  const [options, setOptions] = useState(chosen ?? usual);

  if (Menu && chosen === undefined) {
    return (
      <Screen title={title}>
        <Menu
          onChange={(next) =>
            navigation.dispatch(StackActions.push('Activity', { id, chosen: next }))
          }
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={title}
      footer={
        <Button
          icon="play"
          label="Start"
          onPress={() => navigation.navigate('Round', { id, options })}
        />
      }
    >
      {!!rules && (
        <Stage ground={ground}>
          <Emoji size={64}>{emoji}</Emoji>
          <Text size="large" center>
            {rules}
          </Text>
        </Stage>
      )}
      {Setup && <Setup options={options} onChange={setOptions} />}
      {byBand && (
        <Section title="Your grade">
          <BandPicker />
        </Section>
      )}
    </Screen>
  );
}
