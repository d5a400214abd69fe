import { Gauge, Histogram, Registry } from 'prom-client';

export function createMetrics(pool) {
  const registry = new Registry();
  const registers = [registry];
  return {
    registry,
    requestDuration: new Histogram({
      name: 'komora_http_request_duration_seconds',
      help: 'Duration of answered requests; a long poll includes its wait.',
      labelNames: ['operation', 'status'],
      buckets: [0.005, 0.025, 0.1, 0.5, 2.5, 10, 30],
      registers,
    }),
    jobDuration: new Histogram({
      name: 'komora_job_duration_seconds',
      help: 'Duration of job runs.',
      labelNames: ['name', 'outcome'],
      buckets: [0.05, 0.5, 5, 60],
      registers,
    }),
    commandDuration: new Histogram({
      name: 'komora_command_duration_seconds',
      help: 'Time from the creation of a command to the result from its gateway.',
      labelNames: ['status'],
      buckets: [0.25, 0.5, 1, 2.5, 5, 10, 20],
      registers,
    }),
    poolClients: new Gauge({
      name: 'komora_database_pool_clients',
      help: 'Busy and idle pool connections, and queries waiting for one.',
      labelNames: ['state'],
      registers,
      collect() {
        this.set({ state: 'busy' }, pool.totalCount - pool.idleCount);
        this.set({ state: 'idle' }, pool.idleCount);
        this.set({ state: 'waiting' }, pool.waitingCount);
      },
    }),
  };
}
