import { App } from '@chalkpack/frontend/src/App';
import { registerRootComponent } from 'expo';
import { createRoot } from 'react-dom/client';
import { enableScreens } from 'react-native-screens';
import { Controls } from './controls/Controls';
import { isDemoDataRequested, storeDemoDataAndRelaunch } from './demo/request';
import { services } from './standins/services';

// As on a phone, the tabs that are not in use leave the screen instead of lying under it.
enableScreens();

if (isDemoDataRequested()) void storeDemoDataAndRelaunch(services);
else registerRootComponent(() => <App services={services} />);
createRoot(document.getElementById('controls')!).render(<Controls />);
