import type { Tree } from '@frutear/core/trees';
import { useTranslation } from 'react-i18next';
import { useTreeConfirmation } from '../../hooks/trees/useTreeConfirmation';
import { useSharingStore } from '../../stores/sharing';
import { Button } from '../base/Button';
import { Row } from '../base/Layout';
import { Typography } from '../base/Typography';

export function ConfirmTreeButton({ tree }: { tree: Tree }) {
  const { t } = useTranslation();
  const { disabledReason, isConfirming, requestConfirmation } = useTreeConfirmation(tree);
  // While sharing, the fix updates continuously.
  const isFixLive = useSharingStore((state) => state.walkId !== null);

  if (!disabledReason)
    return (
      <Button
        icon="check"
        label={t('tree.confirm')}
        isBusy={isConfirming}
        onPress={requestConfirmation}
      />
    );

  const needsNewFix = disabledReason === 'too_far' || disabledReason === 'inaccurate_fix';
  return (
    <Row>
      <Button label={t('tree.confirm')} isDisabled onPress={requestConfirmation} />
      <Typography role="status" aria-live="polite" variant="caption" colour="muted" fillsRow>
        {t(`errors.${disabledReason}`)}
      </Typography>
      {needsNewFix && !isFixLive && (
        <Button
          shape="icon"
          variant="secondary"
          icon="crosshairs-gps"
          label={t('tree.checkPosition')}
          isBusy={isConfirming}
          onPress={requestConfirmation}
        />
      )}
    </Row>
  );
}
