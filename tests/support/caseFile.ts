import { fireEvent } from '@testing-library/react-native';
import { advanceTime } from '@/tests/support/device';
import { getTab } from '@/tests/support/queries';
import { renderApp, type RenderAppOptions } from '@/tests/support/renderApp';

export async function openTab(name: string): Promise<void> {
  fireEvent.press(getTab(name));
  await advanceTime();
}

/** Renders a case file for an account, on the tab with the label `tabName`. */
export async function renderCaseFile(caseId: string, tabName: string, options?: RenderAppOptions) {
  const app = await renderApp({ url: `/case/${caseId}/file`, isSignedIn: true, ...options });
  await openTab(tabName);
  return app;
}
