const http = require('node:http');

const [OPENED, HEADERS_RECEIVED, LOADING, DONE] = [1, 2, 3, 4];

/** The part of XMLHttpRequest that Firestore's WebChannel transport uses, with a streamed responseText. */
module.exports = class NodeXMLHttpRequest {
  readyState = 0;
  status = 0;
  responseText = '';
  #request;
  #responseHeaders = {};
  #isAborted = false;

  open(method, url) {
    // agent: false turns keep-alive off: the Firestore emulator closes sockets that Node would reuse.
    this.#request = http.request(url, { method, agent: false });
    this.#request.on('response', (response) => this.#readResponse(response));
    this.#request.on('error', () => this.#handleError());
    this.#setReadyState(OPENED);
  }

  setRequestHeader(name, value) {
    this.#request.setHeader(name, value);
  }

  send(body) {
    this.#request.end(body || undefined);
  }

  abort() {
    this.#isAborted = true;
    this.#request?.destroy();
  }

  getResponseHeader(name) {
    return this.#responseHeaders[name.toLowerCase()] ?? null;
  }

  getAllResponseHeaders() {
    return Object.entries(this.#responseHeaders)
      .map(([name, value]) => `${name}: ${value}`)
      .join('\r\n');
  }

  #readResponse(response) {
    this.status = response.statusCode;
    this.#responseHeaders = response.headers;
    this.#setReadyState(HEADERS_RECEIVED);
    response.setEncoding('utf8');
    response.on('data', (text) => {
      this.responseText += text;
      this.#setReadyState(LOADING);
    });
    response.on('end', () => this.#setReadyState(DONE));
    response.on('error', () => this.#handleError());
  }

  #handleError() {
    this.status = 0;
    this.#setReadyState(DONE);
  }

  #setReadyState(readyState) {
    if (this.#isAborted || this.readyState === DONE) return;
    this.readyState = readyState;
    this.onreadystatechange?.();
  }
};
