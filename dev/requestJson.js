/** Sends a GET request, or a POST request if `body` is given, and returns the parsed response. */
export async function requestJson(url, body) {
  const options = body && {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(body),
  };
  const response = await fetch(url, options);
  if (!response.ok) {
    throw new Error(`${url} responded with status ${response.status}: ${await response.text()}`);
  }
  return response.json();
}
