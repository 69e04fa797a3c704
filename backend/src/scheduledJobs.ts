import { schedule } from 'node-cron';
import type { Dependencies } from './dependencies';
import { removeExpiredData } from './services/cleanup';
import { expireFaceChecks } from './services/faceChecks';

// Both jobs are idempotent, so every server process may run them.
const JOBS = [
  { name: 'expire_face_checks', cronExpression: '* * * * *', runJob: expireFaceChecks },
  { name: 'remove_expired_data', cronExpression: '30 4 * * *', runJob: removeExpiredData },
];

/** Returns a function that stops the jobs. */
export function startScheduledJobs(dependencies: Dependencies): () => Promise<void> {
  const { config, logger } = dependencies;
  const tasks = JOBS.map(({ name, cronExpression, runJob }) =>
    schedule(
      cronExpression,
      () => runJob(dependencies).catch((error: unknown) => logger.error({ error, job: name }, 'Job failed')),
      { name, timezone: config.salon.timeZone, noOverlap: true },
    ),
  );
  return async () => {
    await Promise.all(tasks.map((task) => task.destroy()));
  };
}
