import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { t } from 'i18next';
import { showDialog } from '../stores/dialog';

/** Asks for confirmation before leaving the screen while `hasUnsavedInput` is true. */
export function useDiscardGuard(hasUnsavedInput: boolean) {
  const navigation = useNavigation();
  usePreventRemove(hasUnsavedInput, ({ data }) =>
    showDialog({
      title: t('common.discardTitle'),
      actions: [
        {
          label: t('common.discard'),
          variant: 'danger',
          onPress: () => navigation.dispatch(data.action),
        },
      ],
      dismissLabel: t('common.keepEditing'),
    }),
  );
}
