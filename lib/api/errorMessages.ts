import { ApiError, type ApiErrorCode } from '@/lib/api/ApiError';

const ERROR_MESSAGES: Record<ApiErrorCode, string> = {
  unreachable: 'Can’t reach Dogear. Check your connection and try again.',
  unavailable: 'Dogear is busy right now. Try again in a moment.',
  internal: 'Something went wrong. Try again.',
  malformed_request: 'That didn’t go through. Check what you entered and try again.',
  validation_failed: 'Check what you entered and try again.',
  payload_too_large: 'That’s too large to send.',
  unauthorized: 'Your session has ended. Sign in again.',
  forbidden: 'You can’t do that from this account.',
  not_found: 'This is no longer available.',
  rate: 'Too many tries. Wait a moment and try again.',
  invalid_credentials: 'Wrong e-mail or password.',
  account_not_activated: 'Activate your account first, with the link in your inbox.',
  account_suspended: 'Your account was suspended by a moderator.',
  token_invalid: 'This link doesn’t work. Ask for a new one.',
  token_expired: 'This link has expired. Ask for a new one.',
  token_used: 'This link was already used.',
  photo_invalid: 'That photo can’t be read. Choose another one.',
  photo_too_large: 'That photo is too large. Choose another one.',
  photo_unavailable: 'A photo didn’t finish uploading. Try again.',
  listing_limit: 'You can have 30 books listed at once. Mark one sold or delete one first.',
  listing_closed: 'This book is no longer for sale.',
  invalid_transition: 'This listing has changed since you opened it.',
  own_listing: 'This is your own listing.',
  conversation_closed: 'This conversation closed 7 days after the listing ended.',
  user_deleted: 'This person deleted their account.',
  user_unavailable: 'You can’t message this person.',
  own_meetup: 'Only the other person can answer your suggestion.',
  meetup_not_open: 'This suggestion was already answered or replaced.',
  meetup_past: 'That time has passed. Suggest a new one.',
};

/** A newer server may send a code that this build does not know. */
export function getCodeMessage(code: ApiErrorCode): string {
  return ERROR_MESSAGES[code] ?? ERROR_MESSAGES.internal;
}

export function getErrorMessage(error: unknown): string {
  if (!(error instanceof ApiError)) {
    return ERROR_MESSAGES.internal;
  }
  if (error.code === 'validation_failed') {
    return Object.values(error.fields)[0] ?? ERROR_MESSAGES.validation_failed;
  }
  if (error.code === 'rate' && (error.retryAfterSeconds ?? 0) > 60) {
    const minuteCount = Math.ceil((error.retryAfterSeconds ?? 0) / 60);
    return `Too many tries. Try again in ${minuteCount} minutes.`;
  }
  return getCodeMessage(error.code);
}
