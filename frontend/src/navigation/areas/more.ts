import { AboutScreen } from '../../screens/about/AboutScreen';
import { MoreScreen } from '../../screens/more/MoreScreen';
import { SettingsScreen } from '../../screens/settings/SettingsScreen';
import { PackScreen } from '../../screens/setup/PackScreen';

export const moreScreens = {
  More: MoreScreen,
  Settings: SettingsScreen,
  Pack: PackScreen,
  About: AboutScreen,
};
