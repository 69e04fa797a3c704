import { once } from 'node:events';
import { type ClientRequest, request as createHttpRequest } from 'node:http';
import { createJpeg } from './mediaSamples';

/** Sends a multipart body up to the end of its photo, without the closing boundary, and leaves it open. */
export async function startPartialUpload(url: string, token: string): Promise<ClientRequest> {
  const request = createHttpRequest(url, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${token}`,
      'content-type': 'multipart/form-data; boundary=b',
      expect: '100-continue',
    },
  });
  // The request can only end with a closed connection.
  request.on('error', () => undefined);
  await once(request, 'continue');
  request.write('--b\r\nContent-Disposition: form-data; name="file"; filename="photo"\r\n\r\n');
  const photo = await createJpeg();
  await new Promise((resolve) => request.write(photo, resolve));
  return request;
}
