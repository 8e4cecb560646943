import type { AlertServices } from '@chalkpack/frontend/src/services/alerts';

export const alertServices: AlertServices = {};
