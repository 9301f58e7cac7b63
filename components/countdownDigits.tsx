import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Text from '@/components/text';
import { useServerMinute } from '@/hooks/useServerMinute';
import { getCountdown } from '@/lib/countdown';
import { formatTwoDigits } from '@/lib/numbers';

const UNITS = ['days', 'hours', 'minutes'] as const;

/** Days, hours and minutes until `targetTime`, by the server's clock. */
export default function CountdownDigits({ targetTime }: { targetTime: number }) {
  const { t } = useTranslation();
  const countdown = getCountdown(targetTime, useServerMinute());
  const parts = UNITS.map((unit) => ({
    unit,
    count: countdown[unit],
    unitLabel: t(`home.countdown.${unit}`, { count: countdown[unit] }),
  }));

  return (
    <View
      accessible
      role="timer"
      aria-label={parts.map(({ count, unitLabel }) => `${count} ${unitLabel}`).join(', ')}
      className="flex-row gap-3.5">
      {parts.map(({ unit, count, unitLabel }) => (
        <View key={unit} className="items-center">
          <Text variant="numeral" language="en">
            {formatTwoDigits(count)}
          </Text>
          <Text variant="caption">{unitLabel}</Text>
        </View>
      ))}
    </View>
  );
}
