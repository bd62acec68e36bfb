import { ERROR_MESSAGES } from '../constants/errorMessages';

const FALLBACK_MESSAGE = 'Something went wrong. Please try again.';
const FALLBACK_FIELD_MESSAGE = 'Check this value';

/** `status` is null, and `code` is "network" or "timeout", when no response arrived. */
export class ApiError extends Error {
  constructor({ status = null, code, message = code, fields, details }) {
    super(message);
    this.name = 'ApiError';
    this.status = status;
    this.code = code;
    this.fields = fields ?? {};
    this.details = details ?? {};
  }
}

export function isConnectionError(error) {
  return error?.code === 'network' || error?.code === 'timeout';
}

/** The server's message is for logs. Users read the text that belongs to its code. */
export function getErrorMessage(error) {
  return ERROR_MESSAGES[error?.code] ?? FALLBACK_MESSAGE;
}

export function getFieldErrorMessage(fieldErrorCode) {
  return ERROR_MESSAGES[fieldErrorCode] ?? FALLBACK_FIELD_MESSAGE;
}
