import type { Page } from '@amberlane/contracts';

/** An HTTP client that resolves for every status. `body` is parsed JSON; `content` is the raw bytes. */
export function createApiClient(baseUrl: string, token?: string) {
  async function sendRequest(
    method: string,
    path: string,
    body?: string | FormData,
    headers?: Record<string, string>,
  ) {
    const response = await fetch(baseUrl + path, {
      method,
      body,
      headers: { ...(token && { authorization: `Bearer ${token}` }), ...headers },
    });
    const content = Buffer.from(await response.arrayBuffer());
    const isJson = response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: isJson ? JSON.parse(content.toString()) : undefined,
      content,
    };
  }

  function sendJson(method: string, path: string, body: unknown) {
    return sendRequest(method, path, JSON.stringify(body), { 'content-type': 'application/json' });
  }

  return {
    sendRequest,
    get: (path: string, headers?: Record<string, string>) => sendRequest('GET', path, undefined, headers),
    post: (path: string, body: unknown = {}) => sendJson('POST', path, body),
    patch: (path: string, body: unknown) => sendJson('PATCH', path, body),
    delete: (path: string) => sendRequest('DELETE', path),
    uploadFile(path: string, content: Buffer, fields: Record<string, string> = {}) {
      const form = new FormData();
      for (const [name, value] of Object.entries(fields)) form.append(name, value);
      form.append('file', new Blob([new Uint8Array(content)]));
      return sendRequest('POST', path, form);
    },
  };
}

export type ApiClient = ReturnType<typeof createApiClient>;

/** Follows `nextCursor` from `path`, which must have a query string, and returns the ids on each page. */
export async function listPageIds(client: ApiClient, path: string, cursor = ''): Promise<string[][]> {
  const page: Page<{ id: string }> = (await client.get(`${path}&cursor=${cursor}`)).body;
  const ids = page.items.map(({ id }) => id);
  return page.nextCursor ? [ids, ...(await listPageIds(client, path, page.nextCursor))] : [ids];
}
