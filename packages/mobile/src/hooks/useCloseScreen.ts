// Goes back from the current screen, optionally with a success toast.

import { useNavigation } from '@react-navigation/native';
import { useToast } from '../context/ToastContext';

export function useCloseScreen() {
  const navigation = useNavigation();
  const toast = useToast();
  return (message?: string) => {
    if (message) toast({ tone: 'good', message });
    // During a slow call the user may have left already. Home has no way back.
    if (navigation.isFocused() && navigation.canGoBack()) navigation.goBack();
  };
}
