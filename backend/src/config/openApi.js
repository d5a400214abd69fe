import { fileURLToPath } from 'node:url';

/** Options of express-openapi-validator that load the contract. */
export const OPENAPI_VALIDATOR_OPTIONS = {
  apiSpec: fileURLToPath(new URL('../../openapi.yaml', import.meta.url)),
  $refParser: { mode: 'dereference' },
  fileUploader: false,
  // The authentication and authorization middlewares enforce `x-access` instead.
  validateSecurity: false,
};
