import { createValidationError } from '../errors.js';

const MAX_DEPTH = 8;

function isStorableText(text) {
  return text.isWellFormed() && !text.includes('\0');
}

function assertStorableFields(container, parentPath = []) {
  for (const [key, value] of Object.entries(container)) {
    const path = [...parentPath, key];
    if (!isStorableText(key) || (typeof value === 'string' && !isStorableText(value))) {
      throw createValidationError(path.join('.'), 'must not contain NUL or a lone surrogate');
    }
    // The validator coerces "Infinity" in a query to a number and then skips its range.
    if (typeof value === 'number' && !Number.isFinite(value)) {
      throw createValidationError(path.join('.'), 'must be finite');
    }
    if (path.length > MAX_DEPTH) {
      throw createValidationError(path.join('.'), `must be at most ${MAX_DEPTH} levels deep`);
    }
    if (value !== null && typeof value === 'object') {
      assertStorableFields(value, path);
    }
  }
}

/**
 * Refuses values that pass the OpenAPI validator but not PostgreSQL. An operation with
 * `x-sanitized` replaces invalid values by itself.
 */
export function rejectUnstorableValues(req, _res, next) {
  if (!req.openapi.schema['x-sanitized']) {
    assertStorableFields(req.query);
    assertStorableFields(req.body ?? {});
  }
  next();
}
