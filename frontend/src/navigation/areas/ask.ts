import { AskScreen } from '../../screens/ask/AskScreen';

export const askScreens = { Ask: AskScreen };
