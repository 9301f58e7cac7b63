import { useCallback } from 'react';
import { useDataLayer } from '@/providers/data';
import { useAppSelector } from '@/store/hooks';
import { updatePreferences } from '@/store/preferences';
import type { Preferences } from '@/types/api';

export function usePreferences(): Preferences {
  return useAppSelector((state) => state.preferences);
}

export function useUpdatePreferences(): (changes: Partial<Preferences>) => void {
  const dataLayer = useDataLayer();
  return useCallback((changes) => updatePreferences(dataLayer, changes), [dataLayer]);
}
