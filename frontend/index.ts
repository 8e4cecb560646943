import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './src/App';
import { alertServices } from './src/services/native/alerts';
import { answerServices } from './src/services/native/answers';
import { CaptureHost, captureServices } from './src/services/native/capture';
import { databases } from './src/services/native/databases';
import { DateTimeInput } from './src/services/native/DateTimeInput';
import { files } from './src/services/native/files';
import { packSource } from './src/services/native/packSource';
import { speaker } from './src/services/native/speaker';
import { clearCachedCopies, systemServices } from './src/services/native/system';
import { voiceServices } from './src/services/native/voice';
import type { Services } from './src/services/services';

// app.config.ts refuses to build without it.
const backendUrl = process.env.EXPO_PUBLIC_BACKEND_URL!;

const services: Services = {
  backendUrl,
  databases,
  files,
  packSource,
  speaker,
  DateTimeInput,
  ...systemServices,
  ...alertServices,
  ...answerServices(backendUrl),
  ...captureServices,
  ...voiceServices,
};

clearCachedCopies();
registerRootComponent(() => createElement(CaptureHost, null, createElement(App, { services })));
