import type { Services } from '@chalkpack/frontend/src/services/services';
import { alertServices } from './alerts';
import { answerServices } from './answers';
import { captureServices } from './capture';
import { databases } from './databases';
import { DateTimeInput } from './DateTimeInput';
import { files } from './files';
import { packSource } from './packSource';
import { speaker, systemServices } from './system';
import { voiceServices } from './voice';

/** `npm run dev` and the browser tests both start the backend one port above the page. */
const backendUrl = `http://${location.hostname}:${Number(location.port) + 1}`;

export const services: Services = {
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
