import { string, ValidationError } from 'yup';
import { SourceError } from './SourceError.js';

// Markers of Imperva's and Cloudflare's bot protection pages.
const CHALLENGE_PATTERN = /_Incapsula_Resource|Incapsula incident ID|<title>Just a moment/i;
const MAX_CHALLENGE_LENGTH = 20_000;
const MAX_REASON_LENGTH = 200;

// Validation and text extraction are recursive, so a deeper payload would overflow the stack.
export const MAX_NESTING_DEPTH = 256;

export const instantSchema = string()
  .datetime({ allowOffset: true })
  .required()
  .test('instant', '${path} must be a valid instant', value => Date.parse(value) > 0);

export function createFormatError(reason) {
  return new SourceError(
    'UNKNOWN_FORMAT',
    reason.replace(/[\s\p{Cc}]+/gu, ' ').slice(0, MAX_REASON_LENGTH),
  );
}

/**
 * Creates the error for a reply that holds no data. Valid pages load the protection's script too,
 * so this is called only after the data was not found.
 */
export function createMissingDataError(text, reason) {
  return text.length < MAX_CHALLENGE_LENGTH && CHALLENGE_PATTERN.test(text)
    ? new SourceError('BLOCKED', 'the reply is a bot challenge or refusal page')
    : createFormatError(reason);
}

function exceedsDepth(value, maxDepth) {
  if (typeof value !== 'object' || value === null) {
    return false;
  }
  return maxDepth === 0 || Object.values(value).some(child => exceedsDepth(child, maxDepth - 1));
}

export function parseJson(text) {
  let payload;
  try {
    payload = JSON.parse(text);
  } catch (error) {
    throw createMissingDataError(text, `the payload is not valid JSON: ${error.message}`);
  }
  if (exceedsDepth(payload, MAX_NESTING_DEPTH)) {
    throw createFormatError(`the JSON is nested more than ${MAX_NESTING_DEPTH} levels deep`);
  }
  return payload;
}

/** Returns `payload` if it matches the yup `schema` without conversion. */
export function validatePayload(schema, payload) {
  try {
    return schema.validateSync(payload, { strict: true });
  } catch (error) {
    throw error instanceof ValidationError ? createFormatError(error.message) : error;
  }
}
