import axios from 'axios';

import { READ_RETRY_COUNT, REQUEST_TIMEOUT_MS } from '../../constants/limits';
import { waitForDelay } from '../../utils/timers';
import { ApiError } from './ApiError';

const RETRY_DELAY_MS = 250;

/**
 * Creates the app's one axios instance. Every failure rejects with an `ApiError`.
 * A request with `isPublic: true` carries no token. A POST with `isReadOnly: true` is no write.
 *
 * @param {object} options
 * @param {() => string} options.getBaseUrl
 * @param {() => string} options.getLanguage
 * @param {() => Promise<string>} options.getAccessToken Refreshes the token when there is none.
 * @param {(token: string) => void} options.onTokenRejected
 * @param {() => void} options.onUnauthorized Called when a fresh token is rejected too.
 * @param {(isReachable: boolean) => void} options.onReachabilityChange
 * @param {AbortSignal} options.stopSignal Ends the retries of reads. Sent requests still finish.
 * @param {() => void} options.onWrite Called after the server answered a request that writes.
 */
export function createHttpClient(options) {
  const http = axios.create({ timeout: REQUEST_TIMEOUT_MS });

  async function prepareRequest(config) {
    config.baseURL ??= options.getBaseUrl();
    config.headers['Accept-Language'] = options.getLanguage();
    if (!config.isPublic) {
      config.accessToken = await options.getAccessToken();
      config.headers.Authorization = `Bearer ${config.accessToken}`;
    }
    return config;
  }

  function reportAnswer(config) {
    options.onReachabilityChange(true);
    if (config.method !== 'get' && !config.isPublic && !config.isReadOnly) {
      options.onWrite();
    }
  }

  function handleResponse(response) {
    const { config, headers } = response;
    // A Wi-Fi login page answers 200 to anything. Taking it for the API would lose the request.
    if (headers['content-type']?.includes('text/html')) {
      options.onReachabilityChange(false);
      throw new ApiError({
        config,
        message: 'unexpected content type text/html',
      });
    }
    reportAnswer(config);
    return response;
  }

  async function handleFailure(failure) {
    if (!axios.isAxiosError(failure)) {
      throw failure;
    }
    const { config } = failure;
    const error = new ApiError(failure);
    if (error.isUnreachable) {
      options.onReachabilityChange(false);
    } else {
      reportAnswer(config);
    }

    if (error.status === 401 && !config.isPublic) {
      if (!config.hasRefreshedToken) {
        options.onTokenRejected(config.accessToken);
        return http.request({ ...config, hasRefreshedToken: true });
      }
      options.onUnauthorized();
    }

    const { retryCount = 0 } = config;
    if (
      config.method === 'get' &&
      error.isTransient &&
      retryCount < READ_RETRY_COUNT
    ) {
      await waitForDelay(RETRY_DELAY_MS * 2 ** retryCount, options.stopSignal);
      if (!options.stopSignal.aborted) {
        return http.request({ ...config, retryCount: retryCount + 1 });
      }
    }
    throw error;
  }

  http.interceptors.request.use(prepareRequest);
  http.interceptors.response.use(handleResponse, handleFailure);
  return http;
}

/** Unwraps an axios response: `http.get(path).then(getBody)`. */
export function getBody(response) {
  return response.data;
}
