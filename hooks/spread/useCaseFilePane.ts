import { useState } from 'react';
import type { SpreadGeometry } from '@/lib/spread/geometry';

export type CaseFilePaneController = {
  isOpen: boolean;
  /** Undefined in a layout that has no trailing page. */
  open: (() => void) | undefined;
  close: () => void;
};

export function useCaseFilePane(geometry: SpreadGeometry | null): CaseFilePaneController {
  const [isRequested, setIsRequested] = useState(false);
  const isAvailable = geometry?.columnCount === 2;
  return {
    isOpen: isAvailable && isRequested,
    open: isAvailable ? () => setIsRequested(true) : undefined,
    close: () => setIsRequested(false),
  };
}
