import type { Page, Route } from '@playwright/test';

import type { ActionName } from '../../../domain/contract';
import { getCallableName } from '../../../domain/contract/endpoint';

/** Lets the next call of `action` reach the server, and drops its reply. */
export async function loseNextReply(page: Page, action: ActionName) {
  let isReplyLost = false;
  await page.route(`**/${getCallableName(action)}`, async (route: Route) => {
    if (isReplyLost || route.request().postDataJSON()?.data.action !== action) {
      return route.fallback();
    }
    isReplyLost = true;
    await route.fetch();
    await route.abort('connectionreset');
  });
}
