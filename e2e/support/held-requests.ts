const SERVER_ERROR = { status: 500, json: { code: 'internal_error', message: '' } };

/** Leaves the API requests whose path matches `pathPattern` unanswered, until told otherwise. */
export async function holdRequests({ page }, pathPattern) {
  const heldRoutes = [];
  let isFailing = false;
  const matchesUrl = (url) =>
    url.origin === process.env.TEST_API_URL && pathPattern.test(url.pathname);
  await page.route(matchesUrl, (route) =>
    isFailing ? route.fulfill(SERVER_ERROR) : heldRoutes.push(route),
  );
  return {
    /** Answers the held requests, and later ones, with a server error. */
    async failRequests() {
      isFailing = true;
      for (const route of heldRoutes) await route.fulfill(SERVER_ERROR);
    },
    /** Lets later requests reach the server. */
    stopHolding: () => page.unroute(matchesUrl),
  };
}
