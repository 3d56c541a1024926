/**
 * Lets the next such request reach the server, and keeps its answer from the app until `release`.
 * `answered` resolves once the server has answered.
 */
export async function holdAnswer(page, pattern, method = 'GET') {
  let hold;
  const answered = new Promise((resolve) => (hold = resolve));
  let isTaken = false;
  await page.route(pattern, async (route) => {
    if (isTaken || route.request().method() !== method) return route.fallback();
    isTaken = true;
    hold({ route, response: await route.fetch() });
  });
  return {
    answered,
    release: () => answered.then(({ route, response }) => route.fulfill({ response })),
  };
}
