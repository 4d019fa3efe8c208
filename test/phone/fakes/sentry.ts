/** Sentry's native module, which is the SDK's transport and its offline buffer. */
export function createFakeNativeSentry() {
  const sentry = {
    /** Every call that reached native code, as text. */
    received: [],
    events: [],
  };
  const answers = {
    initNativeSdk: () => true,
    fetchNativeRelease: () => ({ id: 'field', version: '1.0.0', build: '1' }),
    captureEnvelope(encoded) {
      const envelope = Buffer.from(encoded, 'base64').toString();
      const [, header, item] = envelope.split('\n');
      sentry.received.push(envelope);
      if (JSON.parse(header).type === 'event') sentry.events.push(JSON.parse(item));
      return true;
    },
  };
  const method =
    (_, name) =>
    async (...given) => {
      sentry.received.push(JSON.stringify(given));
      return answers[name]?.(...given) ?? null;
    };
  return Object.assign(sentry, { nativeModule: new Proxy({}, { get: method }) });
}
