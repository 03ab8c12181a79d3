import { View } from 'react-native';
import { createThemedStyles } from '../../styles/theme';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

interface SegmentedControlProps<Value extends string> {
  label: string;
  values: readonly Value[];
  selected: Value;
  getLabel: (value: Value) => string;
  onSelect: (value: Value) => void;
  /** `tab` switches between views, and `radio` sets a form value. */
  segmentRole?: 'tab' | 'radio';
  isFloating?: boolean;
}

export function SegmentedControl<Value extends string>({
  label,
  values,
  selected,
  getLabel,
  onSelect,
  segmentRole = 'tab',
  isFloating,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  const isTabList = segmentRole === 'tab';
  return (
    <View
      role={isTabList ? 'tablist' : 'radiogroup'}
      aria-label={label}
      style={[styles.track, isFloating && styles.floating]}
    >
      {values.map((value) => {
        const isSelected = value === selected;
        return (
          <Touchable
            key={value}
            role={segmentRole}
            aria-selected={isTabList ? isSelected : undefined}
            aria-checked={isTabList ? undefined : isSelected}
            onPress={() => onSelect(value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <Typography variant="label" colour={isSelected ? 'onPrimary' : 'text'} isCentered>
              {getLabel(value)}
            </Typography>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colours, radius, shadow, size, space }) => ({
  track: {
    flexDirection: 'row',
    backgroundColor: colours.track,
    borderRadius: radius.pill,
    padding: 3,
  },
  floating: { backgroundColor: colours.frosted, boxShadow: shadow.floating },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    minHeight: size.target,
    borderRadius: radius.pill,
    paddingHorizontal: space.sm,
  },
  selected: { backgroundColor: colours.primary },
}));
