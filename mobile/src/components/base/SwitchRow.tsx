import { Switch } from 'react-native';
import { useTheme } from '../../styles/theme';
import { ListRow } from './ListRow';

interface SwitchRowProps {
  title: string;
  description?: string;
  isOn: boolean;
  isDisabled?: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({ title, description, isOn, isDisabled, onChange }: SwitchRowProps) {
  const { colours } = useTheme();
  // react-native-web reads the "on" thumb colour from a prop that React Native does not declare.
  const thumbProps = { thumbColor: colours.onFloating, activeThumbColor: colours.onFloating };
  return (
    <ListRow title={title} description={description}>
      <Switch
        aria-label={title}
        value={isOn}
        disabled={isDisabled}
        onValueChange={onChange}
        trackColor={{ false: colours.fieldLine, true: colours.primary }}
        style={{ height: 30 }}
        hitSlop={8}
        {...thumbProps}
      />
    </ListRow>
  );
}
