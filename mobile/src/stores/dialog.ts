import { t } from 'i18next';
import { createSessionStore } from './persistence';

export interface DialogAction {
  label: string;
  variant?: 'primary' | 'secondary' | 'danger';
  onPress: () => void;
}

interface Dialog {
  title: string;
  message?: string;
  actions: DialogAction[];
  dismissLabel?: string;
}

// One modal shows every dialog, because iOS cannot present a modal while another is being dismissed.
// `dialog` is kept after closing so that its content stays visible during the exit animation.
export const useDialogStore = createSessionStore<{ dialog: Dialog | null; isOpen: boolean }>({
  dialog: null,
  isOpen: false,
});

export function showDialog(dialog: Dialog) {
  useDialogStore.setState({ dialog, isOpen: true });
}

export function showDiscardDialog(onDiscard: () => void) {
  showDialog({
    title: t('common.discardTitle'),
    actions: [{ label: t('common.discard'), variant: 'danger', onPress: onDiscard }],
    dismissLabel: t('common.keepEditing'),
  });
}

export function closeDialog() {
  useDialogStore.setState({ isOpen: false });
}
