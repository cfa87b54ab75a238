import { expect } from '@playwright/test';

import { API_URL } from './addresses';
import { createApi } from './api';

/** Sends `body`, a `FormData` or a JSON value, with any `method`. Resolves to the response body. */
export async function fetchAsOwner({ login }, method, path, body) {
  const { accessToken } = await createApi().post('/auth/login', login);
  const response = await fetch(API_URL + path, {
    method,
    headers: { Authorization: `Bearer ${accessToken}` },
    body:
      body instanceof FormData
        ? body
        : new Blob([JSON.stringify(body)], { type: 'application/json' }),
  });
  expect(response.ok).toBe(true);
  return response.json();
}
