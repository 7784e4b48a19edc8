/** A refusal as both sides see it: thrown by the backend, sent as `{code}`, rethrown in the app. */
export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
  ) {
    super(`${status} ${code}`);
  }
}
