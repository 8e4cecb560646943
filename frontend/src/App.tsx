import { NavigationContainer, DarkTheme, DefaultTheme } from '@react-navigation/native';
import { useEffect, useReducer, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { ToastHost } from './components/toast';
import { CloseScreens } from './hooks/closeScreens';
import { useAppDispatch, useSetting } from './hooks/store';
import { useModelUpkeep } from './hooks/useModelUpkeep';
import { PackProvider } from './hooks/usePack';
import { ServicesContext } from './hooks/useServices';
import { useStoreOpening } from './hooks/useStoreOpening';
import { useStudyUpkeep } from './hooks/useStudyUpkeep';
import { Tabs } from './navigation/Tabs';
import { RecoveryScreen } from './screens/recovery/RecoveryScreen';
import { SavingBanner } from './screens/recovery/SavingBanner';
import { SetupScreen } from './screens/setup/SetupScreen';
import type { Services } from './services/services';
import { resumeDownloads } from './state/pack/install';
import { LookProvider } from './theme/LookProvider';
import { useLook } from './theme/theme';

export function App({ services }: { services: Services }): ReactNode {
  const opening = useStoreOpening(services);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          {opening.store ? (
            <Provider store={opening.store}>
              <ChosenLook>
                <PackProvider>
                  <Main />
                  <Upkeep />
                </PackProvider>
              </ChosenLook>
            </Provider>
          ) : (
            <LookProvider>
              <ToastHost>
                <RecoveryScreen {...opening} />
              </ToastHost>
            </LookProvider>
          )}
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function ChosenLook({ children }: { children: ReactNode }): ReactNode {
  return (
    <LookProvider theme={useSetting('theme')} textScale={useSetting('textScale')}>
      {children}
    </LookProvider>
  );
}

/** Apart from `Main`, or each record that it follows would redraw every navigator. */
function Upkeep(): ReactNode {
  const dispatch = useAppDispatch();
  useEffect(() => void dispatch(resumeDownloads()), [dispatch]);
  useStudyUpkeep();
  useModelUpkeep();
  return null;
}

function Main(): ReactNode {
  const setupSeen = useSetting('setupSeen');
  const [closings, closeScreens] = useReducer((count: number) => count + 1, 0);
  const { colors, dark } = useLook();
  const base = dark ? DarkTheme : DefaultTheme;
  const theme = {
    ...base,
    colors: { ...base.colors, background: colors.page, card: colors.page, border: colors.line },
  };

  return (
    <ToastHost>
      <SavingBanner>
        {setupSeen ? (
          <NavigationContainer key={closings} theme={theme} documentTitle={{ enabled: false }}>
            <CloseScreens value={closeScreens}>
              <Tabs />
            </CloseScreens>
          </NavigationContainer>
        ) : (
          <SetupScreen />
        )}
      </SavingBanner>
    </ToastHost>
  );
}
