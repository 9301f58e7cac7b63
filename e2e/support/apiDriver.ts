import type { APIRequestContext } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import type { CaseDetail, CaseSummary, Chapter, ReadingProgress, VoteResults } from '@/types/api';

export function createEmailAddress(): string {
  return `reader-${randomUUID().slice(0, 8)}@example.com`;
}

export function createAuthHeaders(token: string): Record<string, string> {
  return { Authorization: `Bearer ${token}` };
}

/** Arranges and inspects the server's state, through the API and the dev server's test controls. */
export class ApiDriver {
  constructor(
    readonly url: string,
    readonly request: APIRequestContext
  ) {}

  /** Without `token`, the request is a guest's. */
  async getJson<Body>(url: string, token?: string): Promise<Body> {
    const response = await this.request.get(url, {
      headers: token ? createAuthHeaders(token) : {},
    });
    return response.json();
  }

  async getCases(): Promise<CaseSummary[]> {
    return (await this.getJson<{ items: CaseSummary[] }>('/cases')).items;
  }

  async getCase(slug: string): Promise<CaseSummary> {
    const caseSummary = (await this.getCases()).find((item) => item.slug === slug);
    if (!caseSummary) throw new Error(`No released case has the slug ${slug}.`);
    return caseSummary;
  }

  async getCaseDetail(slug: string, language = 'en'): Promise<CaseDetail> {
    const { id } = await this.getCase(slug);
    return this.getJson(`/cases/${id}?lang=${language}`);
  }

  /** `chapterIndex` must be that of a free chapter. */
  async getChapter(slug: string, chapterIndex: number, language?: string): Promise<Chapter> {
    const { chapters } = await this.getCaseDetail(slug, language);
    return this.getJson(`/chapters/${chapters[chapterIndex]?.id}`);
  }

  async getProgress(token: string): Promise<ReadingProgress[]> {
    return (await this.getJson<{ items: ReadingProgress[] }>('/progress', token)).items;
  }

  getResults(caseId: string, token: string): Promise<VoteResults> {
    return this.getJson(`/votes/${caseId}/results`, token);
  }

  async putVote(
    { id, verdictOptions }: CaseDetail,
    optionIndex: number,
    token: string
  ): Promise<void> {
    await this.request.put(`/votes/${id}`, {
      headers: createAuthHeaders(token),
      data: { optionId: verdictOptions[optionIndex]?.id, updatedAt: new Date() },
    });
  }

  async getLastCode(email: string): Promise<string> {
    return (await this.getJson<{ code: string }>(`/dev/codes/${email}`)).code;
  }

  /** Shifts the server's clock to `now`; null restores the real time. */
  async setClock(now: Date | null): Promise<void> {
    await this.request.put('/dev/clock', { data: { now } });
  }
}
