import { CODE_LENGTH, CODE_TRIES } from '@frutear/core/signIn';
import { secondsUntil } from '@frutear/core/time';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/base/Button';
import { Callout } from '../../components/base/Callout';
import { IconDisc } from '../../components/base/EmptyState';
import { Typography } from '../../components/base/Typography';
import { CodeInput } from '../../components/signIn/CodeInput';
import { ResendButton } from '../../components/signIn/ResendButton';
import { SceneCard } from '../../components/signIn/SceneCard';
import { useCodeRequest, useCodeVerification } from '../../hooks/account/useSignIn';
import { useClockValue } from '../../hooks/useClockValue';
import { isTransientError } from '../../lib/errors';
import type { GuestScreenProps } from '../../lib/routes';
import { describeSignInError } from '../../lib/signInErrors';
import { closeCodeScreen, type CodeChallenge, useSignInStore } from '../../stores/signIn';

function CodeForm({ challenge }: { challenge: CodeChallenge }) {
  const { t } = useTranslation();
  const [code, setCode] = useState('');
  const verification = useCodeVerification(challenge.email);
  const { error, isPending } = verification;

  function submitCode(completeCode: string) {
    verification.mutate(completeCode, {
      onError(failure) {
        // After a network error the code may be right, so it is kept for a retry.
        if (!isTransientError(failure)) setCode('');
      },
    });
  }

  function changeCode(nextCode: string) {
    if (isPending || nextCode === code) return;
    setCode(nextCode);
    if (nextCode.length === CODE_LENGTH) submitCode(nextCode);
  }

  return (
    <>
      <CodeInput code={code} onChange={changeCode} />
      {error && <Callout tone="error" message={describeSignInError(error)} />}
      {!error && challenge.triesLeft < CODE_TRIES && (
        <Callout tone="warning" message={t('signIn.triesLeft', { count: challenge.triesLeft })} />
      )}
      {code.length === CODE_LENGTH && (
        <Button
          label={error ? t('common.retry') : t('signIn.verifying')}
          isBusy={!error}
          onPress={() => submitCode(code)}
        />
      )}
    </>
  );
}

function ChallengeCard({ challenge }: { challenge: CodeChallenge }) {
  const { t } = useTranslation();
  const codeRequest = useCodeRequest();
  const remainingMinutes = useClockValue(() =>
    Math.ceil(secondsUntil(challenge.expiresAtMs, Date.now()) / 60),
  );
  const isExhausted = challenge.triesLeft === 0;
  const isUsable = !isExhausted && remainingMinutes > 0;
  return (
    <SceneCard>
      <IconDisc icon="email-outline" />
      <Typography variant="title">{t('signIn.checkEmail')}</Typography>
      <Typography colour="muted">
        {t('signIn.sentTo')} <Typography variant="strong">{challenge.email}</Typography>.{' '}
        {isUsable && t('signIn.validFor', { count: remainingMinutes })}
      </Typography>
      {isUsable ? (
        // The key resets the form when a new code is sent.
        <CodeForm key={challenge.resendAtMs} challenge={challenge} />
      ) : (
        <Callout
          tone="error"
          message={isExhausted ? t('signIn.exhausted') : t('errors.code_expired')}
        />
      )}
      {isUsable && codeRequest.data === 'sent' && (
        <Callout icon="check" message={t('signIn.resent')} />
      )}
      {codeRequest.error && (
        <Callout tone="error" message={describeSignInError(codeRequest.error)} />
      )}
      <ResendButton
        resendAtMs={challenge.resendAtMs}
        isPrimary={!isUsable}
        isBusy={codeRequest.isPending}
        onPress={() => codeRequest.mutate(challenge.email)}
      />
      <Button variant="text" label={t('signIn.changeEmail')} onPress={closeCodeScreen} />
    </SceneCard>
  );
}

export function CodeScreen({ navigation }: GuestScreenProps<'Code'>) {
  const challenge = useSignInStore((state) => state.challenge);
  useEffect(() => navigation.addListener('beforeRemove', closeCodeScreen), [navigation]);
  return challenge && <ChallengeCard challenge={challenge} />;
}
