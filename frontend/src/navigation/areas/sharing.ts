import { CardEditorScreen } from '../../screens/cards/CardEditorScreen';
import { CardsScreen } from '../../screens/cards/CardsScreen';
import { MyCardScreen } from '../../screens/cards/MyCardScreen';
import { ShareQrScreen } from '../../screens/share/ShareQrScreen';

export const sharingScreens = {
  Cards: CardsScreen,
  MyCard: MyCardScreen,
  CardEditor: CardEditorScreen,
  ShareQr: ShareQrScreen,
};
