import { SUGGESTION_LENGTH } from '@frutear/core/species';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { suggestName } from '../../lib/api/species';
import { validatePublicText } from '../../lib/textValidation';
import { showToast } from '../../lib/toast';
import { Button } from '../base/Button';
import { Card } from '../base/Card';
import { TextField } from '../base/TextField';
import { Typography } from '../base/Typography';

export function NameSuggestionForm({ speciesId }: { speciesId: string }) {
  const { t } = useTranslation();
  const [name, setName] = useState('');
  const [region, setRegion] = useState('');
  const [showsErrors, setShowsErrors] = useState(false);
  const nameError = validatePublicText(name, SUGGESTION_LENGTH);
  const regionError = validatePublicText(region, SUGGESTION_LENGTH);
  useDiscardGuard(name !== '' || region !== '');

  const mutation = useMutation({
    mutationFn: () => suggestName(speciesId, { name, region }),
    onSuccess() {
      setName('');
      setRegion('');
      setShowsErrors(false);
      showToast(t('species.suggestionSent'));
    },
  });

  function submitSuggestion() {
    if (nameError || regionError) setShowsErrors(true);
    else mutation.mutate();
  }

  return (
    <Card gap="md">
      <Typography variant="heading">{t('species.suggestName')}</Typography>
      <TextField
        label={t('species.name')}
        value={name}
        onChangeText={setName}
        error={showsErrors ? nameError : undefined}
      />
      <TextField
        label={t('species.region')}
        hint={t('species.regionHint')}
        value={region}
        onChangeText={setRegion}
        error={showsErrors ? regionError : undefined}
      />
      <Button
        variant="secondary"
        label={t('species.sendSuggestion')}
        isBusy={mutation.isPending}
        onPress={submitSuggestion}
      />
    </Card>
  );
}
