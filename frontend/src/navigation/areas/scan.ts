import { ScanReviewScreen } from '../../screens/scan/ScanReviewScreen';
import { ScanScreen } from '../../screens/scan/ScanScreen';

export const scanScreens = { Scan: ScanScreen, ScanReview: ScanReviewScreen };
