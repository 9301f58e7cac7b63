import { useTranslation } from 'react-i18next';
import Text from '@/components/text';
import { formatTwoDigits } from '@/lib/numbers';
import { MAX_LABEL_FONT_SCALE } from '@/lib/typography';

export default function CaseOverline({
  caseSummary: { number, location, year },
  className,
}: {
  caseSummary: { number: number; location: string; year: number };
  className?: string;
}) {
  const { t } = useTranslation();
  return (
    <Text variant="overline" maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE} className={className}>
      {t('case.overline', { number: formatTwoDigits(number), location, year })}
    </Text>
  );
}
