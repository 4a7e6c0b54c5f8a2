/** Why the server rejected a listing. `message` is the server's own. */
export interface ListingError {
  code: string;
  message: string;
  field: string | null;
}

/** The server's latest response to this device about one group. An unlisted group has none. */
export interface Acknowledgement {
  /** Of the listing that the server answered. Null while a request's outcome is unknown. */
  fingerprint: string | null;
  error: ListingError | null;
  /** With an `error`, it identifies an outdated listing that is still to be removed. */
  remoteListingId: string | null;
  lastSyncedAt: string | null;
}

export interface Upload {
  /** Null until an upload is confirmed. The server may hold the photo even then. */
  remoteKey: string | null;
  /** A transient failure is retried automatically; any other waits for the keeper. */
  failure: { code: string; isTransient: boolean } | null;
}

export type Uploads = Readonly<Record<string, Upload>>;

/** What this device has sent to one account, by group id and by photo id. */
export interface AccountState {
  acknowledgements: Readonly<Record<string, Acknowledgement>>;
  uploads: Uploads;
  /** Consecutive failed attempts. */
  attemptCount: number;
  nextRetryAt: string | null;
}

export const EMPTY_ACCOUNT_STATE: AccountState = {
  acknowledgements: {},
  uploads: {},
  attemptCount: 0,
  nextRetryAt: null,
};

export const NOT_UPLOADED: Upload = { remoteKey: null, failure: null };

/** Makes the group pending, whatever its desired listing is or becomes. */
export function invalidateAcknowledgement(previous: Acknowledgement | undefined): Acknowledgement {
  return { remoteListingId: null, lastSyncedAt: null, ...previous, fingerprint: null, error: null };
}

/** Copies `entries` with `changes` applied. A null value removes its key. */
export function mergeEntries<Value>(
  entries: Readonly<Record<string, Value>>,
  changes: Iterable<readonly [string, Value | null]>
): Record<string, Value> {
  const result = { ...entries };
  for (const [key, value] of changes) {
    if (value === null) delete result[key];
    else result[key] = value;
  }
  return result;
}
