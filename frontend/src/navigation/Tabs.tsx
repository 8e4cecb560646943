import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { memo, type ComponentType, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'react-redux';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { useAppDispatch } from '../hooks/store';
import { ScreenBoundary } from '../screens/recovery/ScreenBoundary';
import { changeSettings, selectSettings } from '../state/settings';
import type { AppState } from '../state/store';
import { useTextZoom } from '../theme/theme';
import { LookInView } from './LookInView';
import { screens, type Routes } from './routes';

const TABS = [
  { name: 'AskTab', home: 'Ask', icon: 'chatbubble-ellipses' },
  { name: 'MathTab', home: 'Math', icon: 'calculator' },
  { name: 'WordsTab', home: 'Words', icon: 'text' },
  { name: 'SubjectsTab', home: 'Subjects', icon: 'albums' },
  { name: 'MoreTab', home: 'More', icon: 'grid' },
] as const;

/** Past this, five labels no longer fit across a small phone. */
const MAX_LABEL_ZOOM = 1.15;

const Tab = createBottomTabNavigator();
const Stack = createNativeStackNavigator();

const TabStack = memo(function TabStack({ home }: { home: keyof Routes }): ReactNode {
  return (
    <Stack.Navigator
      initialRouteName={home}
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => (
        <LookInView>
          <ScreenBoundary>{children}</ScreenBoundary>
        </LookInView>
      )}
    >
      {Object.entries(screens).map(([name, screen]) => (
        <Stack.Screen key={name} name={name} getComponent={screen as () => ComponentType} />
      ))}
    </Stack.Navigator>
  );
});

export function Tabs(): ReactNode {
  const dispatch = useAppDispatch();
  const { lastTab } = selectSettings(useStore<AppState>().getState());
  const zoom = useTextZoom();
  const height = 56 + useSafeAreaInsets().bottom;
  return (
    <Tab.Navigator
      initialRouteName={TABS.find(({ name }) => name === lastTab)?.name}
      screenListeners={({ route }) => ({
        focus: () => dispatch(changeSettings({ lastTab: route.name })),
      })}
      screenOptions={{
        headerShown: false,
        tabBarHideOnKeyboard: Platform.OS === 'android',
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: { height },
      }}
    >
      {TABS.map(({ name, home, icon }) => (
        <Tab.Screen
          key={name}
          name={name}
          options={{
            tabBarAccessibilityLabel: home,
            tabBarIcon: ({ focused }) => (
              <Icon
                name={focused ? icon : `${icon}-outline`}
                size={24}
                tone={focused ? 'accent' : 'soft'}
              />
            ),
            tabBarLabel: ({ focused }) => (
              <Text
                size={12 * Math.min(1, MAX_LABEL_ZOOM / zoom)}
                bold={focused}
                tone={focused ? 'accent' : 'soft'}
              >
                {home}
              </Text>
            ),
          }}
        >
          {() => <TabStack home={home} />}
        </Tab.Screen>
      ))}
    </Tab.Navigator>
  );
}
