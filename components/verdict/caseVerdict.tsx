import { useState } from 'react';
import Ballot from '@/components/verdict/ballot';
import Results from '@/components/verdict/results';
import { useScreenBack } from '@/hooks/useHardwareBack';
import { useOwnVote } from '@/hooks/verdict/useOwnVote';
import { useVerdictUpdates } from '@/hooks/verdict/useVerdictUpdates';
import type { CaseDetail } from '@/types/api';

/** The ballot until the reader has voted, and the results from then on. */
export default function CaseVerdict({ caseDetail }: { caseDetail: CaseDetail }) {
  const { vote, isSyncDelayed, submitVote } = useOwnVote(caseDetail.id);
  const [isChanging, setIsChanging] = useState(false);
  const ownOption = caseDetail.verdictOptions.find(({ id }) => id === vote?.optionId);
  const closeBallot = () => setIsChanging(false);
  useVerdictUpdates(caseDetail.id);
  useScreenBack(isChanging, closeBallot);

  if (!vote || !ownOption || isChanging) {
    return (
      <Ballot
        caseDetail={caseDetail}
        currentOptionId={ownOption?.id}
        onSubmit={(optionId) => submitVote(optionId, closeBallot)}
        onCancel={closeBallot}
      />
    );
  }
  return (
    <Results
      caseDetail={caseDetail}
      ownOption={ownOption}
      isVoteQueued={vote.isQueued}
      isSyncDelayed={isSyncDelayed}
      onChangeVerdict={() => setIsChanging(true)}
    />
  );
}
