import { RESEND_COOLDOWN_S } from '@frutear/core/signIn';
import { secondsUntil } from '@frutear/core/time';
import { useTranslation } from 'react-i18next';
import { useClockValue } from '../../hooks/useClockValue';
import { createThemedStyles } from '../../styles/theme';
import { Button } from '../base/Button';
import { Row } from '../base/Layout';
import { ProgressRing } from '../base/ProgressRing';
import { Typography } from '../base/Typography';

interface ResendButtonProps {
  resendAtMs: number;
  isPrimary: boolean;
  isBusy: boolean;
  onPress: () => void;
}

export function ResendButton({ resendAtMs, isPrimary, isBusy, onPress }: ResendButtonProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const remainingS = useClockValue(() => secondsUntil(resendAtMs, Date.now()));
  if (remainingS === 0) {
    return (
      <Button
        variant={isPrimary ? 'primary' : 'secondary'}
        label={t('signIn.resend')}
        isBusy={isBusy}
        onPress={onPress}
      />
    );
  }
  return (
    <Row role="timer" style={styles.countdown}>
      <ProgressRing fraction={remainingS / RESEND_COOLDOWN_S} />
      <Typography variant="button" colour="muted">
        {t('signIn.resendCountdown', { seconds: remainingS })}
      </Typography>
    </Row>
  );
}

const useStyles = createThemedStyles(({ colours, radius, size }) => ({
  countdown: {
    minHeight: size.control,
    justifyContent: 'center',
    backgroundColor: colours.surface,
    borderColor: colours.controlLine,
    borderRadius: radius.control,
    borderWidth: 1,
  },
}));
