import { StyleSheet } from 'react-native';
import Svg, { Circle, G, Line, Path, Text as SvgText } from 'react-native-svg';
import { colors } from '@/lib/colors';
import type { Point, Size } from '@/lib/mapCamera';
import { PIN_RADIUS, type Pin } from '@/lib/mapPins';
import { getFontStyle } from '@/lib/typography';

const NUMBER_FONT_FAMILY = getFontStyle('sansBold', 'en').fontFamily;
const NUMBER_BASELINE_OFFSET = 4.5;

function createGridPath({ width, height }: Size, spacing: number): string {
  const listOffsets = (length: number) =>
    Array.from({ length: Math.floor(length / spacing) }, (_, index) => (index + 1) * spacing);
  return [
    ...listOffsets(width).map((x) => `M${x} 0V${height}`),
    ...listOffsets(height).map((y) => `M0 ${y}H${width}`),
  ].join('');
}

/** The pins and the towns' dots, over a grid that conveys distance where the map has no coast in view. */
export default function MapOverlay({
  size,
  gridSpacing,
  townAnchors,
  pins,
  selectedNumber,
}: {
  size: Size;
  gridSpacing: number;
  townAnchors: Point[];
  pins: Pin[];
  selectedNumber: number | null;
}) {
  return (
    <Svg {...size} style={StyleSheet.absoluteFill}>
      <Path d={createGridPath(size, gridSpacing)} stroke={colors.text} strokeOpacity={0.05} />
      {townAnchors.map(({ x, y }) => (
        <Circle
          key={`${x},${y}`}
          cx={x}
          cy={y}
          r={2.5}
          fill={colors.background}
          stroke={colors.textMuted}
        />
      ))}
      {pins.map(({ number, anchor, head }) => (
        <G key={number}>
          <Line x1={anchor.x} y1={anchor.y} x2={head.x} y2={head.y} stroke={colors.text} />
          <Circle cx={anchor.x} cy={anchor.y} r={2.5} fill={colors.text} />
        </G>
      ))}
      {pins.map(({ number, head }) => (
        <G key={number}>
          <Circle
            cx={head.x}
            cy={head.y}
            r={PIN_RADIUS}
            fill={number === selectedNumber ? colors.note : colors.accentFill}
            stroke={colors.text}
          />
          <SvgText
            x={head.x}
            y={head.y + NUMBER_BASELINE_OFFSET}
            textAnchor="middle"
            fontFamily={NUMBER_FONT_FAMILY}
            fontSize={13}
            fill={number === selectedNumber ? colors.background : colors.onAccent}>
            {String(number)}
          </SvgText>
        </G>
      ))}
    </Svg>
  );
}
