import type { APIRequestContext } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import type { CaseSummary } from '@/types/api';

export function createEmailAddress(): string {
  return `reader-${randomUUID().slice(0, 8)}@example.com`;
}

/** Arranges and inspects the server's state, through the API and the dev server's test controls. */
export class ApiDriver {
  constructor(
    readonly url: string,
    readonly request: APIRequestContext
  ) {}

  async getCases(): Promise<CaseSummary[]> {
    const response = await this.request.get('/cases');
    return (await response.json()).items;
  }

  async getCase(slug: string): Promise<CaseSummary> {
    const caseSummary = (await this.getCases()).find((item) => item.slug === slug);
    if (!caseSummary) throw new Error(`No released case has the slug ${slug}.`);
    return caseSummary;
  }

  async getLastCode(email: string): Promise<string> {
    const response = await this.request.get(`/dev/codes/${email}`);
    return (await response.json()).code;
  }

  /** Shifts the server's clock to `now`; null restores the real time. */
  async setClock(now: Date | null): Promise<void> {
    await this.request.put('/dev/clock', { data: { now } });
  }
}
