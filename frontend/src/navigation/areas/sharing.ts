/* eslint-disable @typescript-eslint/no-require-imports -- loaded on first use */
import type { CardEditorScreen } from '../../screens/cards/CardEditorScreen';
import type { CardsScreen } from '../../screens/cards/CardsScreen';
import type { MyCardScreen } from '../../screens/cards/MyCardScreen';
import type { ShareQrScreen } from '../../screens/share/ShareQrScreen';

export const sharingScreens = {
  Cards: (): typeof CardsScreen => require('../../screens/cards/CardsScreen').CardsScreen,
  MyCard: (): typeof MyCardScreen => require('../../screens/cards/MyCardScreen').MyCardScreen,
  CardEditor: (): typeof CardEditorScreen =>
    require('../../screens/cards/CardEditorScreen').CardEditorScreen,
  ShareQr: (): typeof ShareQrScreen => require('../../screens/share/ShareQrScreen').ShareQrScreen,
};
