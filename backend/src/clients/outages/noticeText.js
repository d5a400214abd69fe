const MAX_NOTICE_LENGTH = 1000;
const CLAUSE_BOUNDARY_PATTERN = /(?<=[,.;:!–—]) /;
const SCHEDULE_WORD_PATTERN = /графік|погодинн|ГПВ/i;

export const EMERGENCY_WORD_PATTERN = /аварійн|екстрен/i;

/** Bounds the operator's `text` for storage; PostgreSQL refuses a NUL character. */
export function toNotice(text) {
  return text.normalize().replaceAll('\0', '').trim().slice(0, MAX_NOTICE_LENGTH);
}

/**
 * Removes the clauses of `text` that concern only the hourly schedule. The notice of an emergency
 * often adds that the schedule "does not apply", which must not read as the emergency's end.
 */
export function omitScheduleClauses(text) {
  return text
    .split(CLAUSE_BOUNDARY_PATTERN)
    .filter(clause => EMERGENCY_WORD_PATTERN.test(clause) || !SCHEDULE_WORD_PATTERN.test(clause))
    .join(' ');
}
