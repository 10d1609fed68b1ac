/**
 * Resolves once the whole body has arrived, so that the API client's timeout and retries also cover the download.
 * Expo's `fetch` resolves on the headers, and on Android its `text()` never settles if the connection then drops.
 */
export async function fetchWholeResponse(input: RequestInfo | URL, init?: RequestInit): Promise<Response> {
  const response = await fetch(input, init);
  const text = await new Promise<string>((resolve, reject) => {
    init?.signal?.addEventListener('abort', () => reject(new Error('The download of the response body was aborted')));
    response.text().then(resolve, reject);
  });
  // A response with status 204 must have a null body.
  return new Response(text || null, { status: response.status, headers: response.headers });
}
