import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import {
  createContext,
  use,
  useEffect,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { View } from 'react-native';
import { useIsScreenReaderOn } from '@/hooks/useIsScreenReaderOn';

const SetOpenCountContext = createContext<Dispatch<SetStateAction<number>> | null>(null);

/**
 * Renders the open sheets above `children`, and hides `children` from screen readers meanwhile:
 * `aria-modal` has no effect on a native `View`.
 */
export default function SheetHost({ children }: { children: ReactNode }) {
  const isScreenReaderOn = useIsScreenReaderOn();
  const [openCount, setOpenCount] = useState(0);

  return (
    <SetOpenCountContext value={setOpenCount}>
      <BottomSheetModalProvider>
        {/* A collapsable view would move the navigator to a new native parent at each change. */}
        <View
          aria-hidden={isScreenReaderOn && openCount > 0}
          collapsable={false}
          style={{ flex: 1 }}>
          {children}
        </View>
      </BottomSheetModalProvider>
    </SetOpenCountContext>
  );
}

/** Counts the caller as an open sheet while `isOpen` is true. */
export function useRegisterSheet(isOpen: boolean): void {
  const setOpenCount = use(SetOpenCountContext);
  if (!setOpenCount) throw new Error('useRegisterSheet must be called inside a SheetHost.');

  useEffect(() => {
    if (!isOpen) return;
    setOpenCount((count) => count + 1);
    return () => setOpenCount((count) => count - 1);
  }, [isOpen, setOpenCount]);
}
