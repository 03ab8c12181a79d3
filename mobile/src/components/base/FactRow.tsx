import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Typography } from './Typography';

export function FactRow({
  icon,
  text,
  isStrong,
}: {
  icon: IconName;
  text: string;
  isStrong?: boolean;
}) {
  return (
    <Row>
      <Icon name={icon} />
      <Typography variant={isStrong ? 'strong' : 'body'} fillsRow>
        {text}
      </Typography>
    </Row>
  );
}
