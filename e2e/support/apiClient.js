/** Returns a JSON client for the API under test. A status other than 2xx throws. */
function createApiClient(token) {
  async function sendRequest(method, path, body) {
    const response = await fetch(`${process.env.E2E_API_URL}${path}`, {
      method,
      headers: {
        'Content-Type': 'application/json',
        ...(token && { Authorization: `Bearer ${token}` }),
      },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
    return text ? JSON.parse(text) : null;
  }

  return {
    get: (path) => sendRequest('GET', path),
    post: (path, body) => sendRequest('POST', path, body),
    patch: (path, body) => sendRequest('PATCH', path, body),
  };
}

module.exports = { createApiClient };
