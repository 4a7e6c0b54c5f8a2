import { describeError } from '@/hooks/errorMessages';
import { describeFishCount } from '@/hooks/stock/wording';
import { ApiError } from '@/lib/api/apiError';
import type { ListingInput } from '@/lib/api/types';
import type { ListingError } from '@/lib/domain/listings/accountState';
import type { ListingStatus } from '@/lib/domain/listings/status';
import { sumCounts } from '@/lib/domain/stock/counts';
import { showToast } from '@/lib/store/feedback';
import type { Formatter } from '@/lib/utils/formatter';
import { joinDetails } from '@/lib/utils/text';

const REQUEST_MESSAGES: Record<string, string> = {
  unreachable: 'Can’t reach the server. Check your connection and try again.',
  invalid_token: 'Your sign-in has expired. Reconnect, then try again.',
  code_incorrect: 'That code isn’t right. Use the one in the latest email.',
  code_expired: 'That code has expired. Send a new one.',
  code_attempts_exceeded: 'Too many wrong tries. Send a new code.',
  email_rejected: 'That address doesn’t accept email. Check it for typos.',
  mail_unavailable: 'Emails can’t be sent right now. Try again in a few minutes.',
  rate_limited: 'Too many tries. Wait a while, then try again.',
  shop_name_required: 'Give your page a name first.',
  validation_failed: 'The server didn’t accept this. Check it for typos.',
};

const LISTING_MESSAGES: Record<string, string> = {
  listing_quota_exceeded: 'Your account is full. Unlist another group, then sync.',
  photo_key_unknown: 'A photo is missing online. Sync to send it again.',
  askingPrice: 'The price is too high to list.',
  commonName: 'The species name can’t be listed. Edit it.',
  scientificName: 'The scientific name can’t be listed. Edit it.',
  variant: 'The variant can’t be listed. Edit it.',
  currency: 'Prices can’t be listed in this currency.',
};

const PHOTO_MESSAGES: Record<string, string> = {
  photo_quota_exceeded: 'Your account has no room for more photos.',
  image_too_large: 'The picture is too large.',
  payload_too_large: 'The picture is too large.',
  image_corrupt: 'The picture is damaged.',
  image_unsupported: 'The picture is damaged.',
  processing_failed: 'The server couldn’t read the picture.',
};

export function describeRequestError(error: unknown): string {
  if (!(error instanceof ApiError)) return describeError(error);
  return REQUEST_MESSAGES[error.code] ?? 'The server has a problem. Try again in a few minutes.';
}

export function showRequestError(error: unknown): void {
  showToast({ message: describeRequestError(error), tone: 'error' });
}

function describeListingError({ code, field, message }: ListingError): string {
  return LISTING_MESSAGES[field ?? code] ?? `The server refused this listing: ${message}`;
}

export function describePhotoFailureCause(code: string): string {
  return PHOTO_MESSAGES[code] ?? 'The upload was interrupted.';
}

export function describeFailedPhotos(status: ListingStatus, format: Formatter): string {
  return `${format.formatCount(status.photoFailureCodes.length, 'photo')} didn’t upload`;
}

type Offer = Pick<ListingInput, 'male' | 'female' | 'unsexed' | 'saleQuantity' | 'askingPrice'>;

/** "22 fish", or "10 of 22 fish" while `saleQuantity` caps the listing. */
export function describeOfferedCount(offer: Offer, format: Formatter): string {
  const total = sumCounts(offer);
  const shownCount = offer.saleQuantity ?? total;
  const totalText = describeFishCount(total, format);
  return shownCount < total ? `${format.formatNumber(shownCount)} of ${totalText}` : totalText;
}

/** "22 fish · $6 each". */
export function describeOffer(offer: Offer, format: Formatter, currency?: string): string {
  const { askingPrice } = offer;
  return joinDetails(
    describeOfferedCount(offer, format),
    askingPrice !== null && `${format.formatShortMoney(askingPrice, currency)} each`
  );
}

/** What the keeper should know beyond the sync state, if anything. */
export function describeListingNotice(status: ListingStatus): string | undefined {
  if (status.error) return describeListingError(status.error);
  if (status.differsFromServer) {
    return status.isForSale ? 'Changed from another device' : 'Still listed online';
  }
  return status.syncState === 'pending' && !status.isForSale ? 'Waiting to be unlisted' : undefined;
}

export function describeRetry(nextRetryAt: string | null, now: Date, format: Formatter): string {
  if (nextRetryAt === null) return 'Nothing is lost. Tap Sync now to try again.';

  const minuteCount = Math.max(1, Math.round((Date.parse(nextRetryAt) - now.getTime()) / 60_000));
  return `Trying again in ${format.formatCount(minuteCount, 'minute')}. Nothing is lost.`;
}
