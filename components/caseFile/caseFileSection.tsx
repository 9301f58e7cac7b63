import FolderOpen from 'lucide-react-native/icons/folder-open';
import { useTranslation } from 'react-i18next';
import Button from '@/components/button';
import type { Section } from '@/components/caseFile/caseFileTabs';
import EvidenceSection from '@/components/caseFile/evidenceSection';
import PlacesSection from '@/components/caseFile/placesSection';
import SectionScrollView from '@/components/caseFile/sectionScrollView';
import TheoriesSection from '@/components/caseFile/theoriesSection';
import TimelineSection from '@/components/caseFile/timelineSection';
import EmptyState from '@/components/emptyState';
import GateLayout from '@/components/gate/gateLayout';
import WeeklyUnlockOffer from '@/components/gate/weeklyUnlockOffer';
import { openPaywall } from '@/lib/navigation';
import type { CaseDetail, CaseFile } from '@/types/api';

/** One tab's page: its content, the gate, or the empty state. */
export default function CaseFileSection({
  section,
  caseDetail,
  caseFile,
  hasFullAccess,
}: {
  section: Section;
  caseDetail: CaseDetail;
  caseFile: CaseFile;
  hasFullAccess: boolean;
}) {
  const { t } = useTranslation();
  const { timeline, places, theories, language } = caseFile;

  if (section === 'evidence') {
    return <EvidenceSection caseFile={caseFile} sources={caseDetail.sources} />;
  }
  if (!hasFullAccess) {
    return (
      <SectionScrollView isCentered>
        <GateLayout title={t(`caseFile.locked.${section}`)} message={t('caseFile.locked.message')}>
          <WeeklyUnlockOffer caseSummary={caseDetail} />
          <Button
            label={t('premium.gateLink')}
            variant="link"
            onPress={() => openPaywall(caseDetail.id)}
          />
        </GateLayout>
      </SectionScrollView>
    );
  }
  if (section === 'timeline' && timeline?.length) {
    return <TimelineSection timeline={timeline} language={language} />;
  }
  if (section === 'map' && places?.length) {
    return <PlacesSection places={places} language={language} />;
  }
  if (section === 'theories' && theories?.length) {
    return <TheoriesSection theories={theories} language={language} />;
  }
  return (
    <EmptyState
      icon={FolderOpen}
      title={t('caseFile.empty.title')}
      message={t('caseFile.empty.message')}
    />
  );
}
