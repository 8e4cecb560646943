import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';

/** For a screen that was left open while its subject was deleted. */
export function SubjectGone(): ReactNode {
  const navigation = useNavigation();
  return (
    <Screen title="Subjects">
      <EmptyState
        emoji="🍃"
        title="This subject is gone"
        detail="It was deleted."
        action={{
          label: 'See subjects',
          onPress: () => navigation.dispatch(StackActions.popTo('Subjects')),
        }}
      />
    </Screen>
  );
}
