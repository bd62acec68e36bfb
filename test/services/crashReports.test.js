import * as Sentry from '@sentry/react-native';

import {
  sanitizeBreadcrumb,
  setCrashReportUser,
  startCrashReports,
} from '../../src/services/crashReports';

test('Sentry does not start without a DSN', () => {
  startCrashReports(undefined);

  expect(Sentry.init).not.toHaveBeenCalled();
});

test('a report identifies the user by id and role only', () => {
  setCrashReportUser({ id: 'user-1', role: 'manager', name: 'Anna Novak' });

  expect(Sentry.setUser).toHaveBeenCalledWith({ id: 'user-1', role: 'manager' });
});

test('an HTTP breadcrumb loses its query string', () => {
  const breadcrumb = sanitizeBreadcrumb({ category: 'xhr', data: { url: '/clients?search=kim' } });

  expect(breadcrumb.data).toEqual({ url: '/clients' });
});

test('a console breadcrumb is dropped', () => {
  expect(sanitizeBreadcrumb({ category: 'console', message: 'Daniel Kim' })).toBeNull();
});
