import { CardsScreen } from '../../screens/cards/CardsScreen';
import { ShareQrScreen } from '../../screens/share/ShareQrScreen';

export const sharingScreens = { Cards: CardsScreen, ShareQr: ShareQrScreen };
