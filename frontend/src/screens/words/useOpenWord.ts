import { StackActions, useNavigation } from '@react-navigation/native';

/** Opens a word over this screen, so that Back retraces a trail of words. */
export function useOpenWord(): (word: string) => void {
  const navigation = useNavigation();
  return (word) => {
    // A second, quick tap would open it twice.
    if (navigation.isFocused()) navigation.dispatch(StackActions.push('Word', { word }));
  };
}
