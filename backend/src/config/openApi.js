import { fileURLToPath } from 'node:url';

/** Options of express-openapi-validator that load the contract. */
export const OPENAPI_VALIDATOR_OPTIONS = {
  apiSpec: fileURLToPath(new URL('../../openapi.yaml', import.meta.url)),
  $refParser: { mode: 'dereference' },
  // The default mode admits dates such as 30 February.
  ajvFormats: { mode: 'full' },
  fileUploader: false,
  // The authentication and authorization middlewares enforce `x-access` instead.
  validateSecurity: false,
};
