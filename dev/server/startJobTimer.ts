import { MINUTE_MS, getMalaysiaDate, getMalaysiaTimeMs } from '@petik/domain';
import { runJob } from './client';

const CONFIRMATION_TIME = '06:00';

/** Takes the place of Cloud Scheduler: unpaid orders expire within a minute, and scheduled ones confirm from 06:00. */
export function startJobTimer(): void {
  async function runDueJobs() {
    const nowMs = Date.now();
    await runJob('expireUnpaidOrders');
    if (nowMs >= getMalaysiaTimeMs(getMalaysiaDate(nowMs), CONFIRMATION_TIME))
      await runJob('confirmScheduledOrders');
  }

  setInterval(
    () => runDueJobs().catch((error) => console.error(`A scheduled job failed: ${error}`)),
    MINUTE_MS,
  );
}
