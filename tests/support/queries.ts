import { screen } from '@testing-library/react-native';
import { TAB_ROLE } from '@/lib/tabRoles';

export function getButton(name: string | RegExp) {
  return screen.getByRole('button', { name });
}

export function getTab(name: string) {
  return screen.getByRole(TAB_ROLE, { name });
}
