/* eslint-disable @typescript-eslint/no-require-imports -- loaded on first use */
import type { AskScreen } from '../../screens/ask/AskScreen';
import type { HistoryScreen } from '../../screens/ask/HistoryScreen';

export const askScreens = {
  Ask: (): typeof AskScreen => require('../../screens/ask/AskScreen').AskScreen,
  AskHistory: (): typeof HistoryScreen => require('../../screens/ask/HistoryScreen').HistoryScreen,
};
