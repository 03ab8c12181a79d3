import { CODE_LENGTH, codeDigits } from '@frutear/core/signIn';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { createThemedStyles } from '../../styles/theme';
import { Row } from '../base/Layout';
import { Typography } from '../base/Typography';

/** Six boxes under one transparent input, so that autofill, paste and screen readers see one field. */
export function CodeInput({ code, onChange }: { code: string; onChange: (code: string) => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = Math.min(code.length, CODE_LENGTH - 1);
  return (
    <View>
      <Row aria-hidden style={styles.boxes}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[styles.box, isFocused && index === activeIndex && styles.activeBox]}
          >
            <Typography style={styles.digit} maxFontSizeMultiplier={1.4}>
              {code[index]}
            </Typography>
          </View>
        ))}
      </Row>
      {/* No `maxLength`: it would truncate a pasted sentence before its digits are extracted. */}
      <TextInput
        aria-label={t('signIn.codeLabel')}
        value={code}
        onChangeText={(text) => onChange(codeDigits(text))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        caretHidden
        selectionColor="transparent"
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colours, font, radius }) => ({
  boxes: { gap: 6 },
  box: {
    flex: 1,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colours.surface,
    borderColor: colours.fieldLine,
    borderRadius: radius.control,
    borderWidth: 1,
  },
  activeBox: { borderColor: colours.primary, borderWidth: 2 },
  digit: { fontFamily: font.strong, fontSize: 24, lineHeight: 30 },
  // iOS does not deliver touches to a view whose opacity is 0.01 or less.
  input: { color: 'transparent', fontSize: 16, opacity: 0.02 },
}));
