import { expect } from '../support/fixtures';

/** Leaves requests matching `urlPattern` unanswered. */
export function stallRequests(phone, urlPattern) {
  return phone.page.route(urlPattern, () => {});
}

/** Answers requests matching `urlPattern` with status 500, once `trigger` has resolved. */
export function failRequests(phone, urlPattern, trigger) {
  return phone.page.route(urlPattern, async route => {
    await trigger;
    await route.fulfill({ status: 500 });
  });
}

/**
 * Captures `<name>-loading`, `<name>-error` and `<name>-offline`: what `openScreen` shows while
 * requests matching `urlPattern` are pending, then failing, then unreachable. Ends online, with
 * the screen loaded. `hasOfflineState: false` omits the last capture.
 */
export async function captureLoadStates(
  { phone, t, capture },
  { name, urlPattern, openScreen, hasOfflineState = true },
) {
  let triggerFailure;
  const failure = new Promise(resolve => {
    triggerFailure = resolve;
  });
  await failRequests(phone, urlPattern, failure);
  await openScreen();
  await capture(`${name}-loading`, { isLoading: true });

  triggerFailure();
  await expect(phone.getButton(t('common.retry'))).toBeVisible();
  await capture(`${name}-error`);

  await phone.setOffline(hasOfflineState);
  await phone.page.unroute(urlPattern);
  await phone.tapButton(t('common.retry'));
  if (hasOfflineState) {
    await expect(phone.getText(t('common.noConnection'))).toBeVisible();
    await capture(`${name}-offline`);
    await phone.setOffline(false);
    await expect(phone.getText(t('common.noConnection'))).toBeHidden();
  }
}
