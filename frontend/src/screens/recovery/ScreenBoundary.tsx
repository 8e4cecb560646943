import { useNavigationState, useRoute } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { useAppDispatch } from '../../hooks/store';
import { recordCrash } from '../../state/crashes';

/** Keeps a screen that fails to draw from taking the others with it. */
export function ScreenBoundary({ children }: { children: ReactNode }): ReactNode {
  const dispatch = useAppDispatch();
  const { name } = useRoute();
  return (
    <ErrorBoundary
      FallbackComponent={BrokenScreen}
      onError={(error) => void dispatch(recordCrash(error, name))}
    >
      {children}
    </ErrorBoundary>
  );
}

function BrokenScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  const isPushed = useNavigationState(({ index }) => index > 0);
  return (
    <Screen kind={isPushed ? 'pushed' : 'tab'} title="Oops">
      <EmptyState
        emoji="🛠️"
        title="This screen stopped working"
        detail="Your saved work is safe, and the rest of Chalkpack still works."
        action={{ label: 'Try again', onPress: resetErrorBoundary }}
      />
    </Screen>
  );
}
