/* eslint-disable @typescript-eslint/no-require-imports -- loaded on first use */
import type { AboutScreen } from '../../screens/about/AboutScreen';
import type { MoreScreen } from '../../screens/more/MoreScreen';
import type { SettingsScreen } from '../../screens/settings/SettingsScreen';
import type { PackScreen } from '../../screens/setup/PackScreen';

export const moreScreens = {
  More: (): typeof MoreScreen => require('../../screens/more/MoreScreen').MoreScreen,
  Settings: (): typeof SettingsScreen =>
    require('../../screens/settings/SettingsScreen').SettingsScreen,
  Pack: (): typeof PackScreen => require('../../screens/setup/PackScreen').PackScreen,
  About: (): typeof AboutScreen => require('../../screens/about/AboutScreen').AboutScreen,
};
