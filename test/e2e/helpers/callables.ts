import { API_FUNCTION_NAME } from '@garaa/domain/common/callable';
import type { ErrorCode } from '@garaa/domain/common/errors';
import type { Page, Route } from '@playwright/test';
import { FUNCTIONS_URL } from '../../../dev/emulators/addresses';

export const API_URL = `${FUNCTIONS_URL}/${API_FUNCTION_NAME}`;

function routeCallable(page: Page, name: string, handleRoute: (route: Route) => unknown) {
  return page.route(API_URL, (route) =>
    route.request().postDataJSON()?.data.name === name ? handleRoute(route) : route.fallback(),
  );
}

/** Leaves every later call of the callable unanswered. */
export function holdCallable(page: Page, name: string) {
  return routeCallable(page, name, () => {});
}

/** Refuses every later call of the callable with `code`; it never reaches the server. */
export function failCallable(page: Page, name: string, code: ErrorCode = 'unavailable') {
  const error = { status: 'FAILED_PRECONDITION', message: code, details: { code } };
  return routeCallable(page, name, (route) => route.fulfill({ status: 400, json: { error } }));
}
