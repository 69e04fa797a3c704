import { SERVER_TIME_HEADER } from '@amberlane/contracts';
import type { RequestHandler } from 'express';
import onHeaders from 'on-headers';

export const setApiHeaders: RequestHandler = (_request, response, next) => {
  response.setHeader('Cache-Control', 'no-store');
  // Read when the response is sent: the time of arrival would be stale after a slow upload.
  onHeaders(response, () => response.setHeader(SERVER_TIME_HEADER, Date.now()));
  next();
};
