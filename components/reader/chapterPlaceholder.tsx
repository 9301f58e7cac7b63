import { ScrollView } from 'react-native';
import ErrorState from '@/components/errorState';
import AccountGate from '@/components/gate/accountGate';
import ChapterSkeleton from '@/components/reader/chapterSkeleton';

/** What the page shows instead of a chapter that is locked, failed to load or is loading. */
export default function ChapterPlaceholder({
  isLocked,
  hasFailed,
  onRetry,
}: {
  isLocked: boolean;
  hasFailed: boolean;
  onRetry: () => void;
}) {
  if (isLocked) {
    return (
      <ScrollView contentContainerClassName="grow justify-center px-8 py-6">
        <AccountGate />
      </ScrollView>
    );
  }
  if (hasFailed) return <ErrorState onRetry={onRetry} />;
  return <ChapterSkeleton />;
}
