import type { ErrorEvent, Exception } from '@sentry/react-native';

const TAGS = ['deviceId', 'projectId', 'area', 'code'];
const BUNDLE = /^app:\/\/\/(index\.android\.bundle|main\.jsbundle)$/;
const NAME_IN_CODE = /^[\w$.#]{1,80}$/;

/** The message may quote a ticket. Sentry can mistake its later lines for stack frames, too. */
function allowedException({ type = '', value = '', mechanism, stacktrace }: Exception): Exception {
  const frames = (stacktrace?.frames ?? [])
    .filter(({ filename = '', colno }) => BUNDLE.test(filename) && colno !== undefined)
    .map(({ filename, lineno, colno, in_app, function: name = '' }) => ({
      filename,
      lineno,
      colno,
      in_app,
      function: NAME_IN_CODE.test(name) && !value.includes(name) ? name : '?',
    }));
  return {
    type: NAME_IN_CODE.test(type) ? type : 'Error',
    value: 'Message withheld',
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
    stacktrace: { frames },
  };
}

/** Builds a new event from the fields known to be free of users' data. */
export function allowedEvent(event: ErrorEvent): ErrorEvent {
  const { type, event_id, timestamp, platform, level, release, dist, environment, sdk } = event;
  const { tags = {}, exception, contexts: { os, device } = {} } = event;
  return {
    ...{ type, event_id, timestamp, platform, level, release, dist, environment, sdk },
    tags: Object.fromEntries(TAGS.map((name) => [name, tags[name]])),
    contexts: {
      os: { name: os?.name, version: os?.version },
      device: { manufacturer: device?.manufacturer, model: device?.model },
    },
    ...(exception?.values
      ? { exception: { values: exception.values.map(allowedException) } }
      : { message: [tags.area, tags.code].join(': ') }),
  };
}
