import { ApiError } from '@/api/errors';
import { PROFILE, SIGN_IN_RESULT } from '@/dev/standIns/api/accountData';
import { createChapterAudio } from '@/dev/standIns/api/audioData';
import {
  ACCOUNT_CASES,
  CHAPTERS,
  GUEST_CASES,
  GUEST_CHAPTERS,
  SCHEDULE,
} from '@/dev/standIns/api/caseData';
import { createHighlightRecord } from '@/dev/standIns/api/highlightData';
import { LOCKED_CASE_FILE, UNLOCK_RESULT, WEEKLY_CASE_FILE } from '@/dev/standIns/api/caseFileData';
import type { RouteHandlers } from '@/dev/standIns/api/routeTypes';
import type { ErrorCode } from '@/types/api';

export function throwApiError(status: number, code: ErrorCode): never {
  throw new ApiError(status, { code, detail: 'Sent by the API stand-in.' });
}

/** Fixed data in a guest's and an account's variant. A write is echoed and not stored. */
export const DEFAULT_HANDLERS: RouteHandlers = {
  'GET /schedule': () => SCHEDULE,
  'GET /cases': ({ token }) => ({ items: token ? ACCOUNT_CASES : GUEST_CASES }),
  'GET /cases/{case_id}': ({ token, path }) =>
    (token ? ACCOUNT_CASES : GUEST_CASES).find(({ id }) => id === path.case_id) ??
    throwApiError(404, 'case_not_found'),
  'GET /chapters/{chapter_id}': ({ token, path }) =>
    (token ? CHAPTERS : GUEST_CHAPTERS).find(({ id }) => id === path.chapter_id) ??
    throwApiError(403, 'account_required'),
  'GET /chapters/{chapter_id}/audio': ({ path }) => createChapterAudio(String(path.chapter_id)),
  'GET /casefiles/{case_id}': ({ path }) =>
    [WEEKLY_CASE_FILE, LOCKED_CASE_FILE].find(({ caseId }) => caseId === path.case_id) ??
    throwApiError(404, 'case_not_found'),
  'POST /unlocks': () => UNLOCK_RESULT,

  'POST /auth/email/request': () => undefined,
  'POST /auth/email/verify': () => SIGN_IN_RESULT,
  'POST /auth/nonce': () => ({ nonce: 'nonce-1', nonceHash: 'nonce-hash-1' }),
  'POST /auth/platform': () => SIGN_IN_RESULT,
  'POST /auth/sign-out': () => undefined,
  'GET /me': ({ token }) => (token ? PROFILE : throwApiError(403, 'account_required')),
  'DELETE /me': () => undefined,
  'PATCH /me': ({ body }) => Object.assign({ ...PROFILE }, body),

  'PUT /devices': () => undefined,
  'DELETE /devices/{token}': () => undefined,

  'GET /votes': () => ({ items: [] }),
  'PUT /votes/{case_id}': ({ path, body }) => ({ ...body, caseId: String(path.case_id) }),

  'GET /shelf': () => ({ items: [] }),
  'PUT /shelf/{case_id}': ({ path, body }) => ({
    ...body,
    caseId: String(path.case_id),
    isDeleted: false,
  }),
  'DELETE /shelf/{case_id}': ({ path, query }) => ({
    caseId: String(path.case_id),
    isDeleted: true,
    updatedAt: String(query.updatedAt),
  }),

  'GET /highlights': () => ({ items: [] }),
  'PUT /highlights': ({ body }) => createHighlightRecord(body),

  'GET /progress': () => ({ items: [] }),
  'PUT /progress': ({ body }) => ({
    ...body,
    furthestChapterIndex: body.chapterIndex,
    furthestOffset: body.offset,
  }),
};
