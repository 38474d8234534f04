import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Goes back, or to the role's main screen when a link opened this one directly. */
export function useGoBack() {
  const navigation = useNavigation();
  return useCallback(() => {
    if (navigation.canGoBack()) navigation.goBack();
    else navigation.reset({ routes: [{ name: 'Main' }] });
  }, [navigation]);
}
