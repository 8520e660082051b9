import { request, type ClientRequest, type IncomingHttpHeaders } from 'node:http';

const READY_STATES = { unsent: 0, opened: 1, loading: 3, done: 4 };

/** The part of XMLHttpRequest that the phone build of Firestore uses: text, read as it arrives. */
export class NodeXMLHttpRequest {
  readyState = READY_STATES.unsent;
  status = 0;
  responseText = '';
  onreadystatechange: (() => void) | null = null;

  private request?: ClientRequest;
  private responseHeaders: IncomingHttpHeaders = {};

  open(method: string, url: string): void {
    // The emulator closes a reused connection that mixes WebChannel and REST requests.
    this.request = request(url, { method, agent: false }, (response) => {
      this.status = response.statusCode ?? 0;
      this.responseHeaders = response.headers;
      response.setEncoding('utf8');
      response.on('data', (text: string) => {
        this.responseText += text;
        this.setReadyState(READY_STATES.loading);
      });
      response.on('end', () => this.setReadyState(READY_STATES.done));
      response.on('error', () => this.reportNetworkError());
    });
    this.request.on('error', () => this.reportNetworkError());
    this.readyState = READY_STATES.opened;
  }

  setRequestHeader(name: string, value: string): void {
    this.request?.setHeader(name, value);
  }

  getResponseHeader(name: string): string | null {
    return this.responseHeaders[name.toLowerCase()]?.toString() ?? null;
  }

  getAllResponseHeaders(): string {
    return Object.entries(this.responseHeaders)
      .map(([name, value]) => `${name}: ${value}\r\n`)
      .join('');
  }

  send(body?: string): void {
    this.request?.end(body);
  }

  abort(): void {
    this.onreadystatechange = null;
    this.request?.destroy();
  }

  private reportNetworkError(): void {
    this.status = 0;
    this.setReadyState(READY_STATES.done);
  }

  private setReadyState(readyState: number): void {
    this.readyState = readyState;
    this.onreadystatechange?.();
  }
}
