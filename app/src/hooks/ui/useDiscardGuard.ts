// Asks before a screen with unsaved changes is left.
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { confirmDiscard } from '../../services/confirm';

export function useDiscardGuard(dirty: boolean): void {
  const navigation = useNavigation();
  usePreventRemove(dirty, async ({ data }) => {
    if (await confirmDiscard()) navigation.dispatch(data.action);
  });
}
