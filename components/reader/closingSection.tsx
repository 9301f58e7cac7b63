import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '@/components/button';
import Ornament from '@/components/reader/ornament';
import SourceList from '@/components/reader/sourceList';
import Text from '@/components/text';
import VerdictButton from '@/components/verdict/verdictButton';
import { useCaseFileAction } from '@/hooks/caseFile/useCaseFileAction';
import { openLibrary } from '@/lib/navigation';
import type { CaseDetail } from '@/types/api';

/** What follows the last chapter. */
export default function ClosingSection({
  caseDetail,
  onOpenCaseFile,
}: {
  caseDetail: CaseDetail;
  /** Replaces the navigation to the Case File screen. */
  onOpenCaseFile?: () => void;
}) {
  const { t } = useTranslation();
  const { verdictQuestion, sources, credits, language } = caseDetail;
  const caseFileAction = useCaseFileAction(caseDetail.id, onOpenCaseFile);
  return (
    <View className="gap-6">
      <Ornament />
      <View className="gap-1.5 rounded-card bg-white/5 p-5">
        <Text variant="overline" className="text-center">
          {t('reader.closing.overline')}
        </Text>
        <Text role="heading" variant="heading" language={language} className="text-center">
          {verdictQuestion}
        </Text>
        <VerdictButton caseId={caseDetail.id} className="mt-3" />
        <Button {...caseFileAction} label={t('caseFile.open')} variant="outline" className="mt-1" />
        <Button label={t('reader.closing.browseCases')} variant="plain" onPress={openLibrary} />
      </View>
      {sources.length > 0 && <SourceList sources={sources} />}
      <Text variant="caption" className="text-center">
        {credits}
      </Text>
    </View>
  );
}
