import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Goes back, or Home from a screen that was opened by its address. */
export function useGoBack() {
  const navigation = useNavigation();
  return useCallback(
    () => (navigation.canGoBack() ? navigation.goBack() : navigation.navigate('Home')),
    [navigation],
  );
}
