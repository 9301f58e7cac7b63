import Gavel from 'lucide-react-native/icons/gavel';
import { useTranslation } from 'react-i18next';
import Button from '@/components/button';
import { openVerdict } from '@/lib/navigation';
import { useAppSelector } from '@/store/hooks';
import { selectOwnVote } from '@/store/votes';

export default function VerdictButton({
  caseId,
  className,
}: {
  caseId: string;
  className?: string;
}) {
  const { t } = useTranslation();
  const hasVoted = useAppSelector((state) => selectOwnVote(state, caseId) !== undefined);
  return (
    <Button
      label={t(hasVoted ? 'verdict.openResults' : 'verdict.openBallot')}
      icon={Gavel}
      className={className}
      onPress={() => openVerdict(caseId)}
    />
  );
}
