import { cleanEmail, isEmail } from '@frutear/core/signIn';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LOGO_SPRITE } from '../../art/logo';
import { Button } from '../../components/base/Button';
import { Callout } from '../../components/base/Callout';
import { Column } from '../../components/base/Layout';
import { PixelSprite } from '../../components/base/PixelSprite';
import { TextField } from '../../components/base/TextField';
import { Typography } from '../../components/base/Typography';
import { SceneCard } from '../../components/signIn/SceneCard';
import { useCodeRequest } from '../../hooks/account/useSignIn';
import { suggestEmail } from '../../lib/emailSuggestion';
import type { GuestScreenProps } from '../../lib/routes';
import { describeSignInError } from '../../lib/signInErrors';
import { useSessionStore } from '../../stores/session';
import { useSignInStore } from '../../stores/signIn';

export function SignInScreen({ navigation }: GuestScreenProps<'SignIn'>) {
  const { t } = useTranslation();
  const endReason = useSessionStore((state) => state.endReason);
  const { challenge, isCodeScreenOpen } = useSignInStore();
  const [emailInput, setEmailInput] = useState(challenge?.email ?? '');
  const [validationError, setValidationError] = useState<string>();
  const codeRequest = useCodeRequest();
  const email = cleanEmail(emailInput);
  const suggestion = isEmail(email) ? suggestEmail(email) : undefined;

  // Also runs at launch, which restores the Code screen after a restart.
  useEffect(() => {
    if (isCodeScreenOpen) navigation.navigate('Code');
  }, [isCodeScreenOpen, navigation]);

  function changeEmail(text: string) {
    setEmailInput(text);
    setValidationError(undefined);
  }

  function submitEmail() {
    if (!isEmail(email)) setValidationError(t('signIn.invalidEmail'));
    else if (!codeRequest.isPending) codeRequest.mutate(email);
  }

  return (
    <SceneCard>
      <Column style={{ alignItems: 'center' }}>
        <PixelSprite sprite={LOGO_SPRITE} scale={3} />
        <Typography variant="brand">Frutear</Typography>
        <Typography colour="muted" isCentered>
          {t('signIn.tagline')}
        </Typography>
      </Column>
      {endReason && endReason !== 'signedOut' && (
        <Callout message={t(`signIn.sessionEnded.${endReason}`)} />
      )}
      <TextField
        label={t('signIn.email')}
        placeholder={t('signIn.emailPlaceholder')}
        value={emailInput}
        error={validationError}
        onChangeText={changeEmail}
        onSubmitEditing={submitEmail}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
      />
      {suggestion && (
        <Button
          shape="pill"
          variant="secondary"
          label={t('signIn.didYouMean', { email: suggestion })}
          onPress={() => changeEmail(suggestion)}
        />
      )}
      {codeRequest.error && (
        <Callout tone="error" message={describeSignInError(codeRequest.error)} />
      )}
      <Button label={t('signIn.sendCode')} isBusy={codeRequest.isPending} onPress={submitEmail} />
      <Typography variant="caption" colour="muted" isCentered>
        {t('signIn.noPassword')}
      </Typography>
      <Button
        variant="text"
        icon="sprout-outline"
        label={t('guidance.link')}
        onPress={() => navigation.navigate('Guidance')}
      />
    </SceneCard>
  );
}
