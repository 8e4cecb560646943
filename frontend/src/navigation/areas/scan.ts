/* eslint-disable @typescript-eslint/no-require-imports -- loaded on first use */
import type { ScanReviewScreen } from '../../screens/scan/ScanReviewScreen';
import type { ScanScreen } from '../../screens/scan/ScanScreen';

export const scanScreens = {
  Scan: (): typeof ScanScreen => require('../../screens/scan/ScanScreen').ScanScreen,
  ScanReview: (): typeof ScanReviewScreen =>
    require('../../screens/scan/ScanReviewScreen').ScanReviewScreen,
};
