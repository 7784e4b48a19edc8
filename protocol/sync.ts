import type { Records } from "./records";

export const SYNC_KEY_PATTERN = /^[0-9a-f]{32}$/;

export const RECORDS_PER_PUSH = 200;
export const RECORDS_PER_PAGE = 1000;

export interface PullReply extends Records {
  /** When the server stored the last record of this page: the next call's `since`. */
  cursor: string;
  more: boolean;
}

export interface PushReply {
  /** Ids of the records that were invalid. The others were merged. */
  rejected: string[];
}

/** The server's copy of one sync key's records. Refusals are thrown as `HttpError`. */
export interface Cloud {
  pull(since: string | null): Promise<PullReply>;
  push(records: Records): Promise<PushReply>;
}

/** The code of the 403 that an erased key gets for good. */
export const ERASED = "erased";
