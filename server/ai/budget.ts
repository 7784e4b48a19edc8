import { HttpError } from "@/protocol/http-error";

const DAY_MS = 86_400_000;

/** Caps what all clients together can spend. It lives in RAM, so each process has its own. */
export class Budget {
  private running = 0;
  private day = 0;
  private callsToday = 0;

  constructor(
    private readonly maxConcurrent: number,
    private readonly callsPerDay: number,
  ) {}

  async spendOn<T>(call: () => Promise<T>): Promise<T> {
    const today = Math.floor(Date.now() / DAY_MS);
    if (today !== this.day) [this.day, this.callsToday] = [today, 0];
    if (this.callsToday >= this.callsPerDay) throw new HttpError(503, "daily_limit");
    if (this.running >= this.maxConcurrent) throw new HttpError(503, "busy");

    this.callsToday++;
    this.running++;
    try {
      return await call();
    } finally {
      this.running--;
    }
  }
}
