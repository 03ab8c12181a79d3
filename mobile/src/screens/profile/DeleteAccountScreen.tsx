import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/base/Button';
import { Callout } from '../../components/base/Callout';
import { Card } from '../../components/base/Card';
import { FactRow } from '../../components/base/FactRow';
import { Screen, ScrollBody } from '../../components/base/Screen';
import { TextField } from '../../components/base/TextField';
import { DELETE_CONFIRMATION, deleteAccount } from '../../lib/api/profile';
import { endSession } from '../../stores/session';

export function DeleteAccountScreen() {
  const { t } = useTranslation();
  const [confirmation, setConfirmation] = useState('');
  const mutation = useMutation({
    mutationFn: deleteAccount,
    onSuccess: () => endSession('deleted'),
  });
  const isConfirmed = confirmation.trim().toUpperCase() === DELETE_CONFIRMATION;
  return (
    <Screen title={t('settings.deleteAccount')}>
      <ScrollBody>
        <Callout tone="warning" message={t('settings.deletion.irreversible')} />
        <Card gap="md">
          <FactRow icon="delete-outline" text={t('settings.deletion.removed')} />
          <FactRow icon="calendar-remove-outline" text={t('settings.deletion.walks')} />
          <FactRow icon="tree-outline" text={t('settings.deletion.trees')} />
        </Card>
        <TextField
          label={t('settings.deletion.prompt')}
          value={confirmation}
          onChangeText={setConfirmation}
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <Button
          variant="danger"
          label={t('settings.deletion.submit')}
          isDisabled={!isConfirmed}
          isBusy={mutation.isPending}
          onPress={mutation.mutate}
        />
      </ScrollBody>
    </Screen>
  );
}
