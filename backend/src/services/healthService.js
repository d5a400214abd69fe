import { pingDatabase } from '../repositories/healthRepository.js';

export async function assertReady({ pool }) {
  await pingDatabase(pool);
}
