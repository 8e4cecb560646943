import { StackActions, useNavigation } from '@react-navigation/native';

export const DESTINATIONS = {
  Ask: { label: 'Send to Ask', param: 'question' },
  Solver: { label: 'Send to Solver', param: 'input' },
} as const;

export type Destination = keyof typeof DESTINATIONS;

export const DESTINATION_NAMES = Object.keys(DESTINATIONS) as Destination[];

export type Send = (to: Destination, text: string) => void;

/** Hands text back to the screen that opened the camera, or else opens the destination on top. */
export function useSend(opener: Destination | undefined): Send {
  const navigation = useNavigation();
  return (to, text) => {
    const go = to === opener ? StackActions.popTo : StackActions.push;
    navigation.dispatch(go(to, { [DESTINATIONS[to].param]: text }));
  };
}
