import { Logger, parseCronItems, run } from 'graphile-worker';
import { jobs } from './jobs/jobs.js';

const JOB_CONCURRENCY = 4;

async function runJob(context, job, payload) {
  const stopTimer = context.metrics.jobDuration.startTimer({ name: job.name });
  try {
    await job.run(context, payload);
    stopTimer({ outcome: 'success' });
  } catch (error) {
    stopTimer({ outcome: 'failure' });
    throw error;
  }
}

function createJobLogger(logger) {
  const levels = { error: 'error', warning: 'warn', info: 'debug', debug: 'debug' };
  return new Logger(() => (level, message) => logger[levels[level]](message));
}

/** Builds the graphile-worker options that run every job with `context`. */
export function createRunnerOptions(context) {
  return {
    connectionString: context.config.databaseUrl,
    logger: createJobLogger(context.logger),
    noHandleSignals: true,
    taskList: Object.fromEntries(
      jobs.map(job => [job.name, payload => runJob(context, job, payload)]),
    ),
  };
}

/** Runs queued and periodic jobs, each once across all workers, and returns `{stop}`. */
export async function startWorker(context) {
  // The next period is the retry of a periodic job.
  const cronItems = jobs
    .filter(job => job.cron)
    .map(job => ({
      task: job.name,
      match: job.cron,
      options: { maxAttempts: 1, jobKey: job.name },
    }));
  const runner = await run({
    ...createRunnerOptions(context),
    concurrency: JOB_CONCURRENCY,
    parsedCronItems: parseCronItems(cronItems),
  });
  return { stop: () => runner.stop() };
}
