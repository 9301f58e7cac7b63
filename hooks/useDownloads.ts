import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useCases } from '@/hooks/useCases';
import { convertByteCount } from '@/lib/byteSize';
import { getCaseDirectory } from '@/lib/downloadPaths';
import { useDataLayer } from '@/providers/data';
import { requestDownload } from '@/store/downloads/downloader';
import { sumSizes } from '@/store/downloadsSlice';
import { useAppSelector } from '@/store/hooks';
import type { CaseSummary } from '@/types/api';

export type DownloadedCase = {
  caseId: string;
  /** Undefined while the case list loads, and for a case that has been withdrawn. */
  summary: CaseSummary | undefined;
  byteCount: number;
  isComplete: boolean;
  hasAudio: boolean;
};

/** Marks the case as opened, which downloads it. */
export function useRequestDownload(caseId: string | undefined): void {
  const dataLayer = useDataLayer();
  useEffect(() => {
    if (caseId) requestDownload(dataLayer, caseId);
  }, [dataLayer, caseId]);
}

/** The cases that use storage, the largest first. */
export function useDownloads(): { cases: DownloadedCase[]; totalBytes: number } {
  const { fileStorage } = useDataLayer();
  const downloads = useAppSelector((state) => state.downloads);
  const audioDownloads = useAppSelector((state) => state.audioDownloads);
  const summaries = useCases().data?.items;

  return useMemo(() => {
    const cases = Object.entries(downloads)
      .filter(([, { isCleared }]) => !isCleared)
      .map(([caseId, { querySizes, fileSizes, version }]) => ({
        caseId,
        summary: summaries?.find(({ id }) => id === caseId),
        byteCount:
          sumSizes(querySizes) +
          sumSizes(fileSizes) +
          fileStorage.getDirectorySize(getCaseDirectory(caseId)),
        isComplete: version !== null,
        hasAudio: caseId in audioDownloads,
      }))
      .filter(({ byteCount }) => byteCount > 0)
      .sort((first, second) => second.byteCount - first.byteCount);
    return { cases, totalBytes: cases.reduce((total, { byteCount }) => total + byteCount, 0) };
  }, [downloads, audioDownloads, fileStorage, summaries]);
}

export function useFormatSize(): (byteCount: number) => string {
  const { t } = useTranslation();
  return (byteCount) => {
    const { unit, value } = convertByteCount(byteCount);
    return t(`downloads.size.${unit}`, { value });
  };
}
