import { type Avatar, AVATAR_CHOICES, type AvatarPart } from '@frutear/core/avatar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AVATAR_COLOURS, walkerSprite } from '../../art/walker';
import { createThemedStyles } from '../../styles/theme';
import { Row } from '../base/Layout';
import { PixelSprite } from '../base/PixelSprite';
import { Field } from '../base/TextField';
import { Touchable } from '../base/Touchable';

const PARTS: AvatarPart[] = ['body', 'hat', 'shirt'];
const COLOUR_NAMES = Object.keys(AVATAR_COLOURS) as (keyof typeof AVATAR_COLOURS)[];

interface OptionProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  children: ReactNode;
}

function Option({ label, isSelected, onPress, children }: OptionProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.option, isSelected && styles.selected]}
    >
      {children}
    </Touchable>
  );
}

function OptionGroup({ label, children }: { label: string; children: ReactNode }) {
  return (
    <Field label={label}>
      <Row role="radiogroup" aria-label={label} gap="xs" wraps>
        {children}
      </Row>
    </Field>
  );
}

export function AvatarPicker({
  avatar,
  onChange,
}: {
  avatar: Avatar;
  onChange: (avatar: Avatar) => void;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <>
      {PARTS.map((part) => (
        <OptionGroup key={part} label={t(`avatar.parts.${part}`)}>
          {Array.from({ length: AVATAR_CHOICES[part] }, (_, index) => {
            const variant = { ...avatar, [part]: index };
            return (
              <Option
                key={index}
                label={`${t(`avatar.parts.${part}`)} ${index + 1}`}
                isSelected={avatar[part] === index}
                onPress={() => onChange(variant)}
              >
                <View style={styles.spriteTile}>
                  <PixelSprite sprite={walkerSprite(variant)} scale={2} />
                </View>
              </Option>
            );
          })}
        </OptionGroup>
      ))}
      <OptionGroup label={t('avatar.parts.colour')}>
        {COLOUR_NAMES.map((name) => (
          <View key={name} style={styles.swatchCell}>
            <Option
              label={t(`avatar.colours.${name}`)}
              isSelected={avatar.color === AVATAR_COLOURS[name]}
              onPress={() => onChange({ ...avatar, color: AVATAR_COLOURS[name] })}
            >
              <View style={[styles.swatch, { backgroundColor: AVATAR_COLOURS[name] }]} />
            </Option>
          </View>
        ))}
      </OptionGroup>
    </>
  );
}

const useStyles = createThemedStyles(({ colours, radius, size, space }) => ({
  option: {
    flexGrow: 1,
    minHeight: size.target,
    borderColor: 'transparent',
    borderRadius: radius.control + 4,
    borderWidth: 2,
    padding: 2,
  },
  selected: { borderColor: colours.primary },
  spriteTile: {
    alignItems: 'center',
    backgroundColor: colours.spriteBackground,
    borderRadius: radius.control,
    paddingVertical: space.xs,
  },
  swatchCell: { flexBasis: '22%', flexGrow: 1 },
  swatch: { height: 36, borderRadius: radius.control },
}));
