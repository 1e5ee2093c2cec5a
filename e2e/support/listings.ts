export const ROGUE_SEARCH_PATH = '/listings?year=2017&make=Nissan&model=Rogue';

/** The cards that are mounted, in the order of the page. */
export function getCards(page) {
  return page.getByRole('button', { name: /Updated (today|yesterday|\d+ days ago)/ });
}

/** Answers the browser's location prompt with "Block". */
export async function denyLocation(page, baseURL) {
  const session = await page.context().newCDPSession(page);
  const { targetInfo } = await session.send('Target.getTargetInfo');
  await session.send('Browser.setPermission', {
    permission: { name: 'geolocation' },
    setting: 'denied',
    origin: baseURL,
    browserContextId: targetInfo.browserContextId,
  });
}
