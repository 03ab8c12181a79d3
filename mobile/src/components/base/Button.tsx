import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles, useTheme } from '../../styles/theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { type ColourName, Typography } from './Typography';

const CONTENT_COLOURS = {
  primary: 'onPrimary',
  secondary: 'accent',
  danger: 'danger',
  text: 'accent',
  plain: 'text',
  floating: 'onFloating',
} satisfies Record<string, ColourName>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof CONTENT_COLOURS;
  /** With `icon` the label is given to screen readers only. */
  shape?: 'block' | 'pill' | 'icon';
  icon?: IconName;
  isBusy?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  shape = 'block',
  icon,
  isBusy,
  isDisabled,
  style,
}: ButtonProps) {
  const styles = useStyles();
  const { colours } = useTheme();
  const contentColour = isDisabled ? 'placeholder' : CONTENT_COLOURS[variant];
  const hasBackground = variant !== 'text' && variant !== 'plain';
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[
        styles.base,
        styles[shape],
        styles[variant],
        isDisabled && hasBackground && styles.disabled,
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colours[contentColour]} />}
      {!isBusy && icon && (
        <Icon name={icon} size={shape === 'icon' ? 24 : 20} colour={contentColour} />
      )}
      {shape !== 'icon' && (
        <Typography
          variant={shape === 'pill' ? 'label' : 'button'}
          colour={contentColour}
          isCentered
        >
          {label}
        </Typography>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colours, radius, shadow, size, space }) => ({
  base: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    maxWidth: '100%',
  },
  block: {
    minHeight: size.control,
    borderRadius: radius.control,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
  },
  pill: {
    minHeight: size.target,
    borderRadius: radius.pill,
    paddingHorizontal: space.md,
    gap: space.xs,
  },
  icon: { width: size.target, height: size.target, borderRadius: radius.pill },
  primary: { backgroundColor: colours.primary },
  secondary: { backgroundColor: colours.surface, borderWidth: 1, borderColor: colours.controlLine },
  danger: { backgroundColor: colours.dangerSoft },
  text: { minHeight: size.target, paddingHorizontal: space.sm },
  plain: {},
  floating: {
    backgroundColor: colours.floating,
    borderRadius: radius.pill,
    boxShadow: shadow.floating,
  },
  disabled: { backgroundColor: colours.surface, borderWidth: 1, borderColor: colours.line },
}));
