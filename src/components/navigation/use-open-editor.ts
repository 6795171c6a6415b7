import { router, useNavigation } from 'expo-router';

/** From Output settings. After Convert again no Editor lies beneath, so one takes this screen's place. */
export function useOpenEditor(): () => void {
  const navigation = useNavigation();
  return () => (navigation.getState()?.routes.at(-2)?.name === 'editor' ? router.back() : router.replace('/editor'));
}
