import * as Sentry from '@sentry/react-native';

import { ApiError } from '../utils/errors';

const HTTP_CATEGORIES = ['xhr', 'fetch', 'http'];

/**
 * Keeps only HTTP breadcrumbs, without query strings: searches, console output and the labels of
 * touched controls can contain clients' names and phones.
 */
export function sanitizeBreadcrumb(breadcrumb) {
  if (!HTTP_CATEGORIES.includes(breadcrumb.category)) return null;

  const { method, url, status_code } = breadcrumb.data ?? {};
  return { ...breadcrumb, data: { method, url: url?.split('?')[0], status_code } };
}

/** Native breadcrumbs are merged into an event without passing through `beforeBreadcrumb`. */
function sanitizeEvent(event) {
  const breadcrumbs = event.breadcrumbs?.map(sanitizeBreadcrumb).filter(Boolean);
  return { ...event, breadcrumbs, request: undefined };
}

export function startCrashReports(dsn) {
  if (!dsn) return;

  Sentry.init({
    dsn,
    sendDefaultPii: false,
    // Passed through to the iOS SDK, whose own breadcrumbs include query strings.
    enableNetworkBreadcrumbs: false,
    beforeBreadcrumb: sanitizeBreadcrumb,
    beforeSend: sanitizeEvent,
  });
}

export function setCrashReportUser(user) {
  Sentry.setUser(user ? { id: user.id, role: user.role } : null);
}

export function reportError(error) {
  Sentry.captureException(error);
}

/** An ApiError is an expected failure, such as a rejected request; any other error is a defect. */
export function reportUnlessApiError(error) {
  if (!(error instanceof ApiError)) reportError(error);
}
