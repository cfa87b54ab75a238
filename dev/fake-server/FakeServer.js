const { once } = require('node:events');
const { setTimeout: waitForDelay } = require('node:timers/promises');

const express = require('express');

const { getHandler, Refusal } = require('./handlers');
const { listOperations, shapeValue } = require('./openapi');
const { RecordStore } = require('./RecordStore');
const { seedRecords } = require('./seedRecords');

const MODES = ['normal', 'slow', 'unreachable', 'refusing'];
const REFUSAL = {
  code: 'refused',
  message: 'The fake server is refusing changes.',
};

/** An in-memory stand-in for the API. It stores and returns records, and applies no business rule. */
class FakeServer {
  /** One of `MODES`. */
  mode = 'normal';
  slowDelayMs = 5000;
  records = new RecordStore();
  requests = [];
  #faults = [];
  #httpServer = null;

  constructor() {
    seedRecords(this.records);
  }

  /**
   * Makes the next request whose "METHOD /path" matches `pattern` fail.
   *
   * @param {'dropRequest' | 'loseResponse' | 'loginPage' | 'emptyResponse' | number} fault
   *   A number is a status.
   */
  injectFault(pattern, fault) {
    this.#faults.push({ pattern, fault });
  }

  clearFaults() {
    this.#faults = [];
  }

  getRequests(route) {
    return this.requests.filter(request => request.route === route);
  }

  /** Resolves to the server's URL. */
  async start({ host = '127.0.0.1', port = 0 } = {}) {
    const app = express()
      .disable('etag')
      .use(express.json({ limit: '5mb' }));
    for (const operation of listOperations()) {
      app[operation.method](
        operation.path.replace(/\{(\w+)\}/g, ':$1'),
        (request, response) =>
          this.#handleRequest(operation, request, response),
      );
    }
    // There is no event stream. A body in this refusal would break the preview's WebSocket proxy.
    app.get('/events', (request, response) => response.status(404).end());
    this.#httpServer = app.listen(port, host);
    await once(this.#httpServer, 'listening');
    return `http://127.0.0.1:${this.#httpServer.address().port}`;
  }

  stop() {
    this.#httpServer.close();
    this.#httpServer.closeAllConnections();
  }

  async #handleRequest(operation, request, response) {
    const route = `${request.method} ${request.path}`;
    this.requests.push({ route, headers: request.headers, body: request.body });
    const fault = this.#takeFault(route);

    if (this.mode === 'unreachable' || fault === 'dropRequest') {
      return request.socket.destroy();
    }
    if (fault === 'loginPage') {
      return response.type('html').send('<h1>Sign in to the Wi-Fi</h1>');
    }
    if (fault === 'emptyResponse') {
      return response.end();
    }
    if (this.mode === 'slow') {
      await waitForDelay(this.slowDelayMs, undefined, { ref: false });
    }
    const { status, body } =
      typeof fault === 'number'
        ? { status: fault, body: REFUSAL }
        : this.#buildReply(operation, request);
    return fault === 'loseResponse'
      ? request.socket.destroy()
      : response.status(status).json(body);
  }

  #takeFault(route) {
    const index = this.#faults.findIndex(({ pattern }) => pattern.test(route));
    return index === -1 ? null : this.#faults.splice(index, 1)[0].fault;
  }

  #buildReply(operation, { headers, body, params, query }) {
    const member = this.records.findRecord(
      '/members',
      headers.authorization?.split('.').pop(),
    );
    if (!operation.isPublic && !member) {
      return {
        status: 401,
        body: { code: 'not_authenticated', message: 'Sign in to continue.' },
      };
    }
    const isRefused =
      this.mode === 'refusing' &&
      !operation.isPublic &&
      operation.method !== 'get';
    // `/sync` refuses its entries one by one.
    if (isRefused && operation.path !== '/sync') {
      return { status: 422, body: REFUSAL };
    }

    try {
      const values = getHandler(operation)({
        records: this.records,
        member,
        body,
        params,
        query,
        refusal: isRefused && REFUSAL,
      });
      return {
        status: operation.status,
        body:
          operation.schema &&
          shapeValue(operation.schema, values, member?.role),
      };
    } catch (error) {
      if (!(error instanceof Refusal)) {
        throw error;
      }
      return {
        status: error.status,
        body: { code: error.code, message: error.message },
      };
    }
  }
}

module.exports = { FakeServer, MODES };
