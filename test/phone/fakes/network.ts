import { request } from 'node:http';
import { buffer } from 'node:stream/consumers';

export const SERVER_URL = 'https://debris.example.org';

/**
 * The native half of Expo's `fetch`. It carries requests for `SERVER_URL` to `loopbackUrl`, and
 * refuses every other address. While `failure` is set, each request fails with that text; while
 * `serverFault` is, each is answered with that error.
 */
export function createFakeNetwork({ SharedObject }) {
  const network = { loopbackUrl: '', failure: null, serverFault: null, answered: [] };
  const answers = new WeakMap();

  class NativeResponse extends SharedObject {
    startStreaming = async () => new Uint8Array(answers.get(this).bytes);
    cancelStreaming() {}
    async arrayBuffer() {
      return new Uint8Array(answers.get(this).bytes).buffer;
    }
    async text() {
      return answers.get(this).bytes.toString();
    }
  }
  for (const name of ['_rawHeaders', 'status', 'statusText', 'url']) {
    Object.defineProperty(NativeResponse.prototype, name, {
      get() {
        return answers.get(this)[name];
      },
    });
  }

  class NativeRequest {
    constructor(response) {
      this.response = response;
    }
    cancel() {}
    async start(url, { method, headers }, body) {
      if (!url.startsWith(`${SERVER_URL}/`)) throw new Error('No such host');
      if (network.failure) throw new Error(network.failure);
      if (network.serverFault) {
        const errors = [{ message: network.serverFault, extensions: { code: 'INTERNAL' } }];
        const bytes = Buffer.from(JSON.stringify({ errors }));
        const _rawHeaders = [['content-type', 'application/json']];
        return void answers.set(this.response, { url, status: 500, _rawHeaders, bytes });
      }
      const path = url.slice(SERVER_URL.length);
      const options = { method, headers: Object.fromEntries(headers), agent: false };
      const answer = await new Promise((resolve, reject) =>
        request(network.loopbackUrl + path, options, resolve)
          .on('error', reject)
          .end(body),
      );
      answers.set(this.response, {
        url,
        status: answer.statusCode,
        statusText: answer.statusMessage,
        _rawHeaders: Object.entries(answer.headers),
        bytes: await buffer(answer),
      });
      network.answered.push(`${method} ${path} ${answer.statusCode}`);
    }
  }

  return Object.assign(network, { nativeModule: { NativeRequest, NativeResponse } });
}
