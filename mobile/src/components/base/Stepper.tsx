import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { Row } from './Layout';
import { Typography } from './Typography';

interface StepperProps {
  label: string;
  value: number;
  valueText: string;
  min: number;
  max: number;
  step?: number;
  onChange: (value: number) => void;
}

export function Stepper({ label, value, valueText, min, max, step = 1, onChange }: StepperProps) {
  const { t } = useTranslation();
  return (
    <Row>
      <Button
        shape="icon"
        variant="secondary"
        icon="minus"
        label={t('common.decrease', { label })}
        isDisabled={value <= min}
        onPress={() => onChange(Math.max(min, value - step))}
      />
      <Typography aria-live="polite" isCentered fillsRow>
        {valueText}
      </Typography>
      <Button
        shape="icon"
        variant="secondary"
        icon="plus"
        label={t('common.increase', { label })}
        isDisabled={value >= max}
        onPress={() => onChange(Math.min(max, value + step))}
      />
    </Row>
  );
}
