/** A failed request. `userMessage` and `fields` are the server's text in the app's language. */
export class ApiError extends Error {
  constructor({ config, response, message }) {
    super(
      `Request failed: method=${config?.method} url=${config?.url} reason=${message}`,
    );
    this.name = 'ApiError';
    this.status = response?.status ?? null;
    this.code = response?.data?.code ?? null;
    this.userMessage = this.code ? response.data.message : null;
    this.fields = response?.data?.fields ?? {};
  }

  /** No answer came from the API: a network error, a timeout or a gateway's error page. */
  get isUnreachable() {
    return this.status === null || (this.status >= 502 && this.code === null);
  }

  /** The same request may succeed later. */
  get isTransient() {
    return this.status === null || this.status === 429 || this.status >= 500;
  }
}
