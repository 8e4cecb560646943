import { ScanScreen } from '../../screens/scan/ScanScreen';

export const scanScreens = { Scan: ScanScreen };
