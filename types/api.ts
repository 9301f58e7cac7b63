import type { components } from '@/api/schema';

type Schemas = components['schemas'];

export type AudioTrack = Schemas['AudioTrack'];
export type Block = Schemas['Block'];
export type CaseAccess = Schemas['CaseAccess'];
export type CaseDetail = Schemas['CaseDetail'];
export type CaseFile = Schemas['CaseFile'];
export type CaseSummary = Schemas['CaseSummary'];
export type Chapter = Schemas['Chapter'];
export type ChapterAudio = Schemas['ChapterAudio'];
export type ChapterSummary = Schemas['ChapterSummary'];
export type ErrorCode = Schemas['ErrorCode'];
export type ErrorResponse = Schemas['ErrorResponse'];
export type Highlight = Schemas['Highlight'];
export type IdentityProvider = Schemas['IdentityProvider'];
export type Illustration = Schemas['Illustration'];
export type LineSpacing = Schemas['LineSpacing'];
export type PageTheme = Schemas['PageTheme'];
export type Place = Schemas['Place'];
export type PlatformSignInRequest = Schemas['PlatformSignInRequest'];
export type Profile = Schemas['Profile'];
export type ReadingProgress = Schemas['ReadingProgress'];
export type ReceiptResult = Schemas['ReceiptResult'];
export type DeviceRegistration = Schemas['DeviceRegistration'];
export type Schedule = Schemas['Schedule'];
export type ServerEvent = Schemas['ServerEvent'];
export type ShelfItem = Schemas['ShelfItem'];
export type SignInResult = Schemas['SignInResult'];
export type Store = Schemas['Store'];
export type StoreReceipt = Schemas['ReceiptRequest'];
export type StrokeData = Schemas['StrokeData'];
export type SubscribeMessage = Schemas['SubscribeMessage'];
export type SubscriptionDetails = Schemas['SubscriptionDetails'];
export type SubscriptionPlan = Schemas['SubscriptionPlan'];
export type Theory = Schemas['Theory'];
export type TimelineEvent = Schemas['TimelineEvent'];
export type VerdictOption = Schemas['VerdictOption'];
export type Vote = Schemas['Vote'];
export type VoteResults = Schemas['VoteResults'];
export type WeeklyUnlock = Schemas['WeeklyUnlock'];

export type Preferences = Pick<
  Profile,
  'language' | 'textSize' | 'lineSpacing' | 'pageTheme' | 'alertsOn'
>;
/** `offset` is a fraction, from 0 to 1, of the chapter's text. */
export type ReadingPosition = Pick<ReadingProgress, 'caseId' | 'chapterIndex' | 'offset'>;
export type HighlightChange = Omit<Highlight, 'updatedAt'>;
export type ShelfChange = Omit<ShelfItem, 'updatedAt'>;
export type VoteChoice = Pick<Vote, 'caseId' | 'optionId'>;
