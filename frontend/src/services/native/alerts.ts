import type { AlertServices } from '../alerts';

export const alertServices: AlertServices = {};
