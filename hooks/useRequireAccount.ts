import { useAccountGateActions } from '@/providers/accountGate';

/**
 * Returns a stable function that runs `action` now for a signed-in reader. A guest gets the gate
 * sheet, and `action` runs after the sign-in screen closes with an account.
 */
export function useRequireAccount(): (action: () => void) => void {
  return useAccountGateActions().requireAccount;
}
