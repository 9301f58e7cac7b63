import { View } from 'react-native';
import Text from '@/components/text';
import { colors } from '@/lib/colors';
import type { Language } from '@/lib/languages';
import type { Size } from '@/lib/mapCamera';
import type { TownLabel } from '@/lib/mapTowns';

/** Native text, which needs no glyph files and shapes Arabic, unlike the map's and SVG's text. */
export default function TownLabels({
  labels,
  size,
  language,
}: {
  labels: TownLabel[];
  size: Size;
  language: Language;
}) {
  return labels.map(({ name, center }) => (
    <View
      key={`${center.x},${center.y}`}
      className="absolute inset-0 items-center justify-center"
      // Unlike `left`, a translation is not mirrored in a right-to-left layout.
      style={{
        transform: [
          { translateX: center.x - size.width / 2 },
          { translateY: center.y - size.height / 2 },
        ],
      }}>
      <Text
        variant="caption"
        color="textBody"
        language={language}
        allowFontScaling={false}
        style={{ fontSize: 12, textShadowColor: colors.background, textShadowRadius: 3 }}>
        {name}
      </Text>
    </View>
  ));
}
