import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import SectionScrollView from '@/components/caseFile/sectionScrollView';
import Icon from '@/components/icon';
import Text from '@/components/text';
import type { Language } from '@/lib/languages';
import type { Theory } from '@/types/api';

const SIDES = {
  for: { icon: Plus, color: 'note' },
  against: { icon: Minus, color: 'accent' },
} as const;

function ArgumentList({
  side,
  points,
  language,
}: {
  side: keyof typeof SIDES;
  points: string[];
  language: Language;
}) {
  const { t } = useTranslation();
  const { icon, color } = SIDES[side];
  if (points.length === 0) return null;
  return (
    <View className="grow basis-60 gap-2 border-t border-border pt-3">
      <Text variant="overline" color={color} className="self-start">
        {t(`caseFile.${side}`)}
      </Text>
      {points.map((point, index) => (
        <View key={index} className="flex-row gap-2.5">
          <View className="pt-1">
            <Icon icon={icon} size={16} color={color} />
          </View>
          <Text color="textBody" language={language} className="flex-1">
            {point}
          </Text>
        </View>
      ))}
    </View>
  );
}

export default function TheoriesSection({
  theories,
  language,
}: {
  theories: Theory[];
  language: Language;
}) {
  const { t } = useTranslation();
  return (
    <SectionScrollView language={language}>
      {theories.map(({ id, title, summary, forPoints, againstPoints }, index) => (
        <View key={id} className="gap-1.5 rounded-card bg-surface p-4">
          <Text variant="overline" color="textMuted" className="self-start">
            {t('caseFile.theory', { number: index + 1 })}
          </Text>
          <Text role="heading" variant="heading" language={language}>
            {title}
          </Text>
          <Text variant="prose" language={language}>
            {summary}
          </Text>
          <View className="mt-2 flex-row flex-wrap gap-x-5 gap-y-3">
            <ArgumentList side="for" points={forPoints} language={language} />
            <ArgumentList side="against" points={againstPoints} language={language} />
          </View>
        </View>
      ))}
    </SectionScrollView>
  );
}
