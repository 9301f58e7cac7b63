import type { CaseSummary } from '@/types/api';

/** Ten years of weekly releases. */
export const LARGE_CASE_COUNT = 520;

/** Repeats `templates` up to `LARGE_CASE_COUNT`, newest first, with each number in its title. */
export function createLargeCaseList(templates: CaseSummary[]): CaseSummary[] {
  return Array.from({ length: LARGE_CASE_COUNT }, (_, index) => {
    const template = templates[index % templates.length]!;
    const number = LARGE_CASE_COUNT - index;
    const id = index < templates.length ? template.id : `case-${number}`;
    return { ...template, id, number, title: `${template.title} ${number}` };
  });
}
