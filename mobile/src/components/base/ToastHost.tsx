import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { createThemedStyles } from '../../styles/theme';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

// Clears the header and the view switcher, so that a toast never blocks navigation.
const TOP_OFFSET = 124;

function ToastBubble({ text1, isVisible, onPress }: ToastConfigParams<unknown>) {
  const styles = useStyles();
  // The library keeps a hidden toast mounted off screen, where screen readers would still find it.
  if (!isVisible) return null;
  return (
    <Touchable role="alert" aria-live="polite" onPress={onPress} style={styles.bubble}>
      <Typography colour="onFloating" isCentered>
        {text1}
      </Typography>
    </Touchable>
  );
}

const TOAST_CONFIG: ToastConfig = { info: (params) => <ToastBubble {...params} /> };

export function ToastHost() {
  const insets = useSafeAreaInsets();
  return <Toast type="info" config={TOAST_CONFIG} topOffset={insets.top + TOP_OFFSET} />;
}

const useStyles = createThemedStyles(({ colours, radius, shadow, size, space }) => ({
  bubble: {
    backgroundColor: colours.floating,
    borderRadius: radius.panel,
    boxShadow: shadow.floating,
    justifyContent: 'center',
    marginHorizontal: space.md,
    maxWidth: size.dialog,
    minHeight: size.target,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
}));
