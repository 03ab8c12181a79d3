import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Text as SvgText } from 'react-native-svg';
import { fruitSprite } from '../../art/fruits';
import { mapColours } from '../../styles/tokens/colours';
import { font } from '../../styles/tokens/typography';
import { PixelSprite } from '../base/PixelSprite';

const DISC_DIAMETER = 38;

const TEXT_DISCS = {
  letter: {
    diameter: DISC_DIAMETER,
    fontSize: 19,
    fill: mapColours.marker,
    stroke: mapColours.markerLine,
    textFill: mapColours.markerLine,
  },
  cluster: {
    diameter: 42,
    fontSize: 14,
    fill: mapColours.markerLine,
    stroke: mapColours.marker,
    textFill: mapColours.marker,
  },
  badge: {
    diameter: 22,
    fontSize: 11,
    fill: mapColours.stopBadge,
    stroke: mapColours.stopBadge,
    textFill: mapColours.marker,
  },
};

export function TextDisc({ text, variant }: { text: string; variant: keyof typeof TEXT_DISCS }) {
  const { diameter, fontSize, fill, stroke, textFill } = TEXT_DISCS[variant];
  const center = diameter / 2;
  return (
    <Svg aria-hidden width={diameter} height={diameter}>
      <Circle cx={center} cy={center} r={center - 1} fill={fill} stroke={stroke} strokeWidth={2} />
      <SvgText
        x={center}
        y={center + fontSize * 0.36}
        fill={textFill}
        fontFamily={font.strong}
        fontSize={fontSize}
        textAnchor="middle"
      >
        {text}
      </SvgText>
    </Svg>
  );
}

export function FruitDisc({ speciesId }: { speciesId: string }) {
  return (
    <View style={styles.fruitDisc}>
      <PixelSprite sprite={fruitSprite(speciesId)} scale={1.5} />
    </View>
  );
}

const styles = StyleSheet.create({
  fruitDisc: {
    width: DISC_DIAMETER,
    height: DISC_DIAMETER,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: mapColours.marker,
    borderColor: mapColours.markerLine,
    borderRadius: DISC_DIAMETER / 2,
    borderWidth: 2,
  },
});
