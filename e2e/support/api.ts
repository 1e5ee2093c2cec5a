const CORS_HEADERS = { 'access-control-allow-origin': '*' };

/** Intercepts this page's API requests to `path`, so that parallel tests are unaffected. */
function routeApi(page, path, handleRoute) {
  return page.route(
    (url) => url.pathname.startsWith(path),
    (route) => (route.request().resourceType() === 'xhr' ? handleRoute(route) : route.fallback()),
  );
}

export function failRequests(page, path, status = 504) {
  const json = { section: path.slice(1), error: 'upstream_failed' };
  return routeApi(page, path, (route) => route.fulfill({ status, json, headers: CORS_HEADERS }));
}

export function hangRequests(page, path) {
  return routeApi(page, path, () => {});
}

/** Answers with the server's real body, with `fields` replaced. */
export function overrideResponse(page, path, fields) {
  return routeApi(page, path, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), ...fields } });
  });
}
