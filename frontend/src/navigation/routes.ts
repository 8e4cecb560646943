import type { ReactNode } from 'react';
import { askScreens } from './areas/ask';
import { libraryScreens } from './areas/library';
import { mathScreens } from './areas/math';
import { moreScreens } from './areas/more';
import { practiceScreens } from './areas/practice';
import { scanScreens } from './areas/scan';
import { sharingScreens } from './areas/sharing';
import { studyScreens } from './areas/study';
import { teacherScreens } from './areas/teacher';
import { wordsScreens } from './areas/words';

/**
 * Every tab's stack holds all of these, so a screen opens over the tab that the user is in. Each is
 * a function, so that its code is loaded when it is first opened instead of at start-up.
 */
export const screens = {
  ...askScreens,
  ...libraryScreens,
  ...mathScreens,
  ...wordsScreens,
  ...studyScreens,
  ...practiceScreens,
  ...scanScreens,
  ...sharingScreens,
  ...teacherScreens,
  ...moreScreens,
};

type ParamsOf<Screen> = Screen extends () => ReactNode
  ? undefined
  : Screen extends (props: { route: { params: infer Params } }) => ReactNode
    ? Params
    : never;

/** A route's params are whatever its screen declares with `StaticScreenProps`. */
export type Routes = {
  [Name in keyof typeof screens]: ParamsOf<ReturnType<(typeof screens)[Name]>>;
};

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation reads this to type useNavigation.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- as above
    interface RootParamList extends Routes {}
  }
}
