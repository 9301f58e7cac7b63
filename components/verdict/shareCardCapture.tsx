import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ShareCard, { SHARE_CARD_SIZE } from '@/components/verdict/shareCard';
import { showToast } from '@/lib/toast';
import { useServices } from '@/providers/services';
import type { CaseDetail } from '@/types/api';

const ILLUSTRATION_TIMEOUT_MS = 15_000;

/**
 * Shares the card once its illustration is displayed, then calls `onFinish`. Mount it for each
 * share, beneath an opaque view: a transparent or detached view is captured blank.
 */
export default function ShareCardCapture({
  caseDetail,
  optionLabel,
  onFinish,
}: {
  caseDetail: CaseDetail;
  optionLabel: string;
  onFinish: () => void;
}) {
  const { t } = useTranslation();
  const { shareService } = useServices();
  const cardRef = useRef<View>(null);
  const hasCaptureStartedRef = useRef(false);

  async function shareCard() {
    // expo-image reports a display again when it reloads the source for a new size.
    if (hasCaptureStartedRef.current || !cardRef.current) return;
    hasCaptureStartedRef.current = true;
    try {
      await shareService.shareView(cardRef.current, {
        ...SHARE_CARD_SIZE,
        title: t('verdict.share'),
      });
    } catch {
      showToast(t('verdict.card.shareFailed'), 'danger');
    }
    onFinish();
  }

  function reportMissingIllustration() {
    if (hasCaptureStartedRef.current) return;
    showToast(t('verdict.card.illustrationFailed'), 'danger');
    onFinish();
  }

  const handleTimeout = useEffectEvent(reportMissingIllustration);
  useEffect(() => {
    const timer = setTimeout(() => handleTimeout(), ILLUSTRATION_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <View aria-hidden className="absolute inset-0 overflow-hidden">
      <ShareCard
        ref={cardRef}
        caseDetail={caseDetail}
        optionLabel={optionLabel}
        onIllustrationDisplay={shareCard}
        onIllustrationError={reportMissingIllustration}
      />
    </View>
  );
}
