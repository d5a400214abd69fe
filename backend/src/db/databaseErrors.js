const SOCKET_ERROR_CODES = [
  'ECONNREFUSED',
  'ECONNRESET',
  'EPIPE',
  'ETIMEDOUT',
  'EHOSTUNREACH',
  'ENOTFOUND',
  'EAI_AGAIN',
];
// SQLSTATE classes: connection exception, insufficient resources, operator intervention.
const UNAVAILABLE_SQLSTATE_PATTERN = /^(08|53|57)/;
// pg gives its own connection errors no code.
const CONNECTION_MESSAGE_PATTERN =
  /^(Connection terminated|timeout exceeded when trying to connect|Query read timeout|Client has encountered a connection error)/;
// JSON admits NUL characters, lone surrogates, and numbers and instants beyond SQL's ranges.
const UNSTORABLE_VALUE_SQLSTATES = ['22021', '22P02', '22P05', '22003', '22007', '22008', '22009'];

export function isDatabaseUnavailable({ code, message, severity }) {
  return (
    // The server refused or ended the session.
    severity === 'FATAL' ||
    SOCKET_ERROR_CODES.includes(code) ||
    UNAVAILABLE_SQLSTATE_PATTERN.test(code) ||
    CONNECTION_MESSAGE_PATTERN.test(message)
  );
}

export function isUnstorableValue({ code }) {
  return UNSTORABLE_VALUE_SQLSTATES.includes(code);
}
