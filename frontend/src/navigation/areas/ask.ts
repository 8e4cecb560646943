import { AskScreen } from '../../screens/ask/AskScreen';
import { HistoryScreen } from '../../screens/ask/HistoryScreen';

export const askScreens = { Ask: AskScreen, AskHistory: HistoryScreen };
