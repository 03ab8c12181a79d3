import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { showDiscardDialog } from '../stores/dialog';

/** Asks for confirmation before leaving the screen while `hasUnsavedInput` is true. */
export function useDiscardGuard(hasUnsavedInput: boolean) {
  const navigation = useNavigation();
  usePreventRemove(hasUnsavedInput, ({ data }) =>
    showDiscardDialog(() => navigation.dispatch(data.action)),
  );
}
