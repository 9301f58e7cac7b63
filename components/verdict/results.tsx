import Share2 from 'lucide-react-native/icons/share-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '@/components/button';
import ResultRow from '@/components/verdict/resultRow';
import ResultsStatus from '@/components/verdict/resultsStatus';
import ShareCardCapture from '@/components/verdict/shareCardCapture';
import VerdictLayout from '@/components/verdict/verdictLayout';
import { useVoteResults } from '@/hooks/verdict/useVoteResults';
import { calculatePercentages } from '@/lib/percentages';
import type { CaseDetail, VerdictOption, VoteResults } from '@/types/api';

function getVoteCount(results: VoteResults, optionId: string): number {
  return results.options.find((option) => option.optionId === optionId)?.voteCount ?? 0;
}

export default function Results({
  caseDetail,
  ownOption,
  isVoteQueued,
  isSyncDelayed,
  onChangeVerdict,
}: {
  caseDetail: CaseDetail;
  ownOption: VerdictOption;
  isVoteQueued: boolean;
  isSyncDelayed: boolean;
  onChangeVerdict: () => void;
}) {
  const { t } = useTranslation();
  const [isSharing, setIsSharing] = useState(false);
  const { results, hasFailed, retry } = useVoteResults(caseDetail.id, isVoteQueued);
  const options = caseDetail.verdictOptions;
  const percentages =
    results && calculatePercentages(options.map(({ id }) => getVoteCount(results, id)));

  return (
    <View className="flex-1">
      {isSharing && (
        <ShareCardCapture
          caseDetail={caseDetail}
          optionLabel={ownOption.label}
          onFinish={() => setIsSharing(false)}
        />
      )}
      <VerdictLayout
        caseDetail={caseDetail}
        actions={
          <>
            <Button
              label={t('verdict.change')}
              variant="outline"
              className="max-w-full grow px-3"
              onPress={onChangeVerdict}
            />
            <Button
              label={t('verdict.share')}
              icon={Share2}
              isBusy={isSharing}
              className="max-w-full grow px-3"
              onPress={() => setIsSharing(true)}
            />
          </>
        }>
        <ResultsStatus
          totalCount={results?.totalCount}
          isSyncDelayed={isSyncDelayed}
          hasFailed={hasFailed}
          onRetry={retry}
        />
        <View role="list" className="mt-3 gap-2.5">
          {options.map(({ id, label }, index) => (
            <ResultRow
              key={id}
              label={label}
              language={caseDetail.language}
              percent={percentages?.[index]}
              isOwnChoice={id === ownOption.id}
            />
          ))}
        </View>
      </VerdictLayout>
    </View>
  );
}
