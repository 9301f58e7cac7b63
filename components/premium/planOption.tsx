import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Badge from '@/components/badge';
import RadioCard from '@/components/radioCard';
import Text from '@/components/text';
import type { BillingPlan } from '@/types/billing';

export default function PlanOption({
  plan,
  savingPercent,
  isSelected,
  onSelect,
}: {
  plan: BillingPlan;
  savingPercent: number;
  isSelected: boolean;
  onSelect: () => void;
}) {
  const { t } = useTranslation();
  const name = t(`premium.plans.${plan.id}.name`);
  const price = t(`premium.plans.${plan.id}.price`, { price: plan.localizedPrice });
  const saving = savingPercent > 0 ? t('premium.saving', { percent: savingPercent }) : null;

  return (
    <RadioCard
      label={[name, price, saving].filter(Boolean).join(', ')}
      isSelected={isSelected}
      onSelect={onSelect}>
      <View className="flex-1 flex-row flex-wrap items-center gap-x-3 gap-y-0.5">
        <View className="grow basis-2/5 flex-row flex-wrap items-center gap-x-2.5 gap-y-0.5">
          <Text variant="bodyStrong">{name}</Text>
          {saving !== null && (
            // A badge aligns itself with the start of its parent, so the row centers this wrapper.
            <View>
              <Badge label={saving} variant="note" />
            </View>
          )}
        </View>
        <Text variant="bodyStrong">{price}</Text>
      </View>
    </RadioCard>
  );
}
