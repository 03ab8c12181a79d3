import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { closeDialog, type DialogAction, useDialogStore } from '../../stores/dialog';
import { createThemedStyles } from '../../styles/theme';
import { Button } from './Button';
import { Typography } from './Typography';

function runAction(action: DialogAction) {
  // The buttons stay pressable during the exit animation.
  if (!useDialogStore.getState().isOpen) return;
  closeDialog();
  action.onPress();
}

export function DialogHost() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { dialog, isOpen } = useDialogStore();
  if (!dialog) return null;
  return (
    <Modal
      aria-label={dialog.title}
      visible={isOpen}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={closeDialog}
    >
      <View style={styles.backdrop}>
        <ScrollView style={styles.dialog} contentContainerStyle={styles.content}>
          <Typography variant="heading">{dialog.title}</Typography>
          {dialog.message ? <Typography colour="muted">{dialog.message}</Typography> : null}
          <View />
          {dialog.actions.map((action) => (
            <Button
              key={action.label}
              label={action.label}
              variant={action.variant ?? 'secondary'}
              onPress={() => runAction(action)}
            />
          ))}
          <Button
            variant="text"
            label={dialog.dismissLabel ?? t('common.notNow')}
            onPress={closeDialog}
          />
        </ScrollView>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={closeDialog}
          style={StyleSheet.absoluteFill}
        />
      </View>
    </Modal>
  );
}

const useStyles = createThemedStyles(({ colours, radius, size, space }) => ({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colours.scrim,
    padding: space.md,
  },
  dialog: {
    zIndex: 1,
    flexGrow: 0,
    width: '100%',
    maxWidth: size.dialog,
    maxHeight: '85%',
    backgroundColor: colours.surface,
    borderRadius: radius.card,
  },
  content: { gap: space.sm, padding: space.lg, paddingBottom: space.md },
}));
