import FolderOpen from 'lucide-react-native/icons/folder-open';
import { useTranslation } from 'react-i18next';
import { useRequireAccount } from '@/hooks/useRequireAccount';
import { openCaseFile } from '@/lib/navigation';
import type { ReaderAction } from '@/types/reader';

/** The reader's way into the case file. A guest passes through the gate first. */
export function useCaseFileAction(
  caseId: string,
  onOpen = () => openCaseFile(caseId)
): ReaderAction {
  const { t } = useTranslation();
  const requireAccount = useRequireAccount();
  return {
    icon: FolderOpen,
    label: t('caseFile.title'),
    onPress: () => requireAccount(onOpen),
  };
}
