import { act, fireEvent, screen } from '@testing-library/react-native';
import { ApiStandIn } from '@/dev/standIns/api/apiStandIn';
import { SERVER_TIME } from '@/dev/standIns/api/caseData';
import { advanceTime } from '@/tests/support/device';
import { pressButton } from '@/tests/support/interactions';
import { renderApp } from '@/tests/support/renderApp';
import type { ServerEvent, VoteResults } from '@/types/api';

export const VERDICT_URL = '/case/weekly-case/verdict';
export const ACCIDENT_ID = 'weekly-case-option-1';
export const QUARREL_ID = 'weekly-case-option-2';

export function createResults(accidentCount: number, quarrelCount: number): VoteResults {
  return {
    caseId: 'weekly-case',
    totalCount: accidentCount + quarrelCount,
    options: [
      { optionId: ACCIDENT_ID, voteCount: accidentCount },
      { optionId: QUARREL_ID, voteCount: quarrelCount },
    ],
  };
}

export function setStoredVote(api: ApiStandIn, optionId: string): void {
  const vote = { caseId: 'weekly-case', optionId, updatedAt: SERVER_TIME };
  api.setHandler('GET /votes', () => ({ items: [vote] }));
}

/** Opens the weekly case's verdict. Its results are 2 votes for an accident and 1 for a quarrel. */
export async function renderVerdict({
  hasVoted = false,
  isSignedIn = true,
  url = VERDICT_URL,
} = {}) {
  const api = new ApiStandIn();
  api.setHandler('GET /votes/{case_id}/results', () => createResults(2, 1));
  if (hasVoted) setStoredVote(api, ACCIDENT_ID);
  const app = await renderApp({ url, isSignedIn, api });
  await advanceTime(50);
  return app;
}

export async function submitOption(name: string): Promise<void> {
  fireEvent.press(screen.getByRole('radio', { name }));
  await pressButton('Submit');
}

export async function sendServerEvent(api: ApiStandIn, event: ServerEvent): Promise<void> {
  await act(async () => api.events.sendEvent(event));
  await advanceTime(50);
}
