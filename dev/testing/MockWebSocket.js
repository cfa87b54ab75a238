/** Replaces the global WebSocket. Tests play the server through `MockWebSocket.instances`. */
export class MockWebSocket {
  static instances = [];

  constructor(url) {
    this.url = url;
    this.send = jest.fn();
    this.close = jest.fn();
    MockWebSocket.instances.push(this);
  }

  receiveMessage(message) {
    this.onmessage({ data: JSON.stringify(message) });
  }
}

beforeEach(() => {
  MockWebSocket.instances = [];
  global.WebSocket = MockWebSocket;
});
