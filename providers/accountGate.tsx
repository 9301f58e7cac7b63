import { createContext, use, useMemo, useRef, useState, type ReactNode } from 'react';
import { useAppStore } from '@/store/hooks';
import { selectIsSignedIn } from '@/store/sessionSlice';

type AccountGateActions = {
  requireAccount: (action: () => void) => void;
  /** Closes the sheet and keeps the pending action. */
  closeSheet: () => void;
  /** Runs the pending action if the reader is signed in now, and discards it otherwise. */
  settlePendingAction: () => void;
};

const ActionsContext = createContext<AccountGateActions | null>(null);
const IsSheetOpenContext = createContext(false);

/** Holds the action that a guest attempted while they pass through the gate and the sign-in. */
export function AccountGateProvider({ children }: { children: ReactNode }) {
  const store = useAppStore();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const pendingActionRef = useRef<(() => void) | null>(null);

  const actions = useMemo<AccountGateActions>(
    () => ({
      requireAccount: (action) => {
        if (selectIsSignedIn(store.getState())) {
          action();
        } else {
          pendingActionRef.current = action;
          setIsSheetOpen(true);
        }
      },
      closeSheet: () => setIsSheetOpen(false),
      settlePendingAction: () => {
        const action = pendingActionRef.current;
        pendingActionRef.current = null;
        if (selectIsSignedIn(store.getState())) action?.();
      },
    }),
    [store]
  );

  return (
    <ActionsContext value={actions}>
      <IsSheetOpenContext value={isSheetOpen}>{children}</IsSheetOpenContext>
    </ActionsContext>
  );
}

export function useAccountGateActions(): AccountGateActions {
  const actions = use(ActionsContext);
  if (!actions) {
    throw new Error('useAccountGateActions must be called inside an AccountGateProvider.');
  }
  return actions;
}

export function useIsAccountGateOpen(): boolean {
  return use(IsSheetOpenContext);
}
