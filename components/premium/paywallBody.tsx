import { useTranslation } from 'react-i18next';
import Button from '@/components/button';
import PaywallFooter from '@/components/premium/paywallFooter';
import PremiumBenefits from '@/components/premium/premiumBenefits';
import PremiumNotice from '@/components/premium/premiumNotice';
import StoreOffer from '@/components/premium/storeOffer';
import UnlockAlternative from '@/components/premium/unlockAlternative';
import Text from '@/components/text';
import { useIsPremium } from '@/hooks/premium/useIsPremium';
import { useHasFullAccess } from '@/hooks/useHasFullAccess';
import { useWeeklyUnlock } from '@/hooks/useWeeklyUnlock';
import { navigateBack } from '@/lib/navigation';
import { useServices } from '@/providers/services';
import type { CaseSummary } from '@/types/api';

/** `caseSummary` is the locked case that led to the Paywall, if any. */
export default function PaywallBody({ caseSummary }: { caseSummary?: CaseSummary }) {
  const { t } = useTranslation();
  const { billing } = useServices();
  const isPremium = useIsPremium();
  const hasFullAccess = useHasFullAccess(caseSummary?.access);
  const unlockedCaseId = useWeeklyUnlock()?.caseId;
  const continueButton = <Button label={t('premium.continue')} onPress={navigateBack} />;

  if (isPremium) {
    return (
      <>
        <PremiumBenefits title={t('premium.activeTitle')} />
        {continueButton}
      </>
    );
  }
  if (caseSummary && caseSummary.id === unlockedCaseId) {
    return (
      <>
        <Text role="heading" variant="title" className="self-start">
          {caseSummary.title}
        </Text>
        <Text color="textMuted" className="self-start pb-6 pt-1">
          {t('premium.unlocked')}
        </Text>
        {continueButton}
      </>
    );
  }

  const unlockAlternative = caseSummary && !hasFullAccess && (
    <UnlockAlternative caseSummary={caseSummary} />
  );
  return (
    <>
      <PremiumBenefits title={t('premium.title')} />
      {billing ? (
        <StoreOffer billing={billing}>{unlockAlternative}</StoreOffer>
      ) : (
        <>
          <PremiumNotice name="unavailable" />
          {unlockAlternative}
          <PaywallFooter />
        </>
      )}
    </>
  );
}
