import { array, object, string } from 'yup';
import { createSecureRecord } from '../utils/createSecureRecord';

const sessionSchema = object({
  userId: string().required(),
  accessToken: string().required(),
  refreshToken: string().required(),
}).required();

const revocationsSchema = array(string().required()).required();

/**
 * The only holder of tokens: in secure storage, with a copy in memory. It also keeps the refresh
 * tokens of ended sessions until the server has revoked them; those are never used for a request.
 */
export function createTokenStore({ secureStorage }) {
  const sessionRecord = createSecureRecord(secureStorage, 'session', sessionSchema);
  const revocationsRecord = createSecureRecord(secureStorage, 'revocations', revocationsSchema);
  let session = null;
  let generation = 0;
  let lastOperation = Promise.resolve();

  // Keeps a slow write of rotated tokens from completing after the removal at sign-out.
  function enqueueOperation(operation) {
    lastOperation = lastOperation.then(operation, operation);
    return lastOperation;
  }

  async function readRevocations() {
    return (await revocationsRecord.read()) ?? [];
  }

  return {
    getSession: () => session,

    /** Changes whenever a session begins or ends. */
    getGeneration: () => generation,

    async loadSession() {
      session = await enqueueOperation(sessionRecord.read);
      return session;
    },

    /** Holds the tokens in memory only; `updateSession({ userId })` completes and stores them. */
    beginSession({ accessToken, refreshToken }) {
      generation += 1;
      session = { userId: null, accessToken, refreshToken };
    },

    /**
     * Writes before it changes the copy in memory: the first use of a new access token retires
     * the previous refresh token. When the write fails, the changes still apply in memory.
     */
    async updateSession(changes) {
      const previousSession = session;
      if (!previousSession) {
        return;
      }
      const updatedSession = { ...previousSession, ...changes };
      try {
        await enqueueOperation(() => sessionRecord.write(updatedSession));
      } finally {
        if (session === previousSession) {
          session = updatedSession;
        }
      }
    },

    /** Takes effect synchronously; the promise settles once secure storage has been updated. */
    endSession() {
      const refreshToken = session?.refreshToken;
      generation += 1;
      session = null;
      return enqueueOperation(async () => {
        await sessionRecord.remove();
        if (refreshToken) {
          await revocationsRecord.write([...(await readRevocations()), refreshToken]);
        }
      });
    },

    listPendingRevocations: () => enqueueOperation(readRevocations),

    removePendingRevocation(refreshToken) {
      return enqueueOperation(async () => {
        const remaining = (await readRevocations()).filter(token => token !== refreshToken);
        await (remaining.length ? revocationsRecord.write(remaining) : revocationsRecord.remove());
      });
    },
  };
}
