/** Answers requests to `endpoint` with the error `status`, or never when `status` is 'pending'. */
export async function interceptEndpoint(page, endpoint, status) {
  const pattern = new RegExp(`${endpoint.url.replace(/:\w+/g, '[^/]+')}(\\?|$)`);
  await page.route(pattern, async (route) => {
    if (route.request().method() !== endpoint.method) {
      await route.fallback();
    } else if (status !== 'pending') {
      await route.fulfill({ status, headers: { 'access-control-allow-origin': '*' } });
    }
  });
}
