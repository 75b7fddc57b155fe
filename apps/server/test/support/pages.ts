/** Submits `fields` as a browser submits a form. */
export function postForm(server, url, fields) {
  return server.app.inject({
    method: 'POST',
    url,
    headers: { 'content-type': 'application/x-www-form-urlencoded' },
    payload: new URLSearchParams(fields).toString(),
  });
}

/** Returns the target of each link in the main content of a page. */
export function listLinkUrls({ body }) {
  const [mainHtml] = /<main>.*<\/main>/s.exec(body);
  return [...mainHtml.matchAll(/href="([^"]*)"/g)].map(([, url]) => url);
}
