import { isLanguage, type Language } from '@/lib/languages';
import { selectIsOffline } from '@/store/connectivitySlice';
import { selectIsSignedIn } from '@/store/sessionSlice';
import type { RootState } from '@/store/store';
import type { CaseSummary } from '@/types/api';

/** Changes whenever the reader would be sent other content for the case. */
export function getContentVersion(state: RootState, { revision, access }: CaseSummary): string {
  return [
    revision,
    state.preferences.language,
    selectIsSignedIn(state),
    access.hasFullAccess,
  ].join();
}

function getVersionLanguage(version: string | null): Language | undefined {
  return version?.split(',').find(isLanguage);
}

/** The preferred language, except offline while the device has downloads only in another one. */
export function selectContentLanguage(state: RootState): Language {
  const { language } = state.preferences;
  if (!selectIsOffline(state)) return language;
  const downloadLanguages = Object.values(state.downloads).flatMap(
    ({ version }) => getVersionLanguage(version) ?? []
  );
  return downloadLanguages.includes(language) ? language : (downloadLanguages[0] ?? language);
}
