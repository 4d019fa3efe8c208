import { schema } from '@debris/server/graphql/schema';
import { getNamedType, isObjectType, type GraphQLOutputType } from 'graphql';

/** `code` is 'OK', or the code of the first error. */
export interface Result {
  code: string;
  body: string;
}

interface Payload {
  body?: BodyInit;
  contentType?: string;
}

/** Selects every field of `type`, recursively. */
function buildSelection(type: GraphQLOutputType): string {
  const namedType = getNamedType(type);
  if (!isObjectType(namedType)) return '';
  const fields = Object.values(namedType.getFields());
  return `{ ${fields.map((field) => `${field.name} ${buildSelection(field.type)}`).join(' ')} }`;
}

/** Returns one document for each root field of the schema, keyed by field name. */
function buildDocuments(): Record<string, string> {
  const documents: Record<string, string> = {};
  const rootTypes = [schema.getQueryType(), schema.getMutationType(), schema.getSubscriptionType()];
  for (const rootType of rootTypes) {
    for (const field of Object.values(rootType!.getFields())) {
      const args = field.args.filter((arg) => arg.defaultValue === undefined);
      const variables = args.map((arg) => `$${arg.name}: ${arg.type}`);
      const bindings = args.map((arg) => `${arg.name}: $${arg.name}`);
      const operation = rootType!.name.toLowerCase();
      const selection = buildSelection(field.type);
      documents[field.name] =
        args.length === 0
          ? `${operation} { ${field.name} ${selection} }`
          : `${operation} (${variables}) { ${field.name}(${bindings}) ${selection} }`;
    }
  }
  return documents;
}

export const DOCUMENTS = buildDocuments();

/** Sends requests to `url` with `token`, or anonymously if `token` is undefined. */
export function createRequester({ url, token }: { url: string; token?: string }) {
  async function sendHttp(method: string, path: string, payload: Payload = {}): Promise<Result> {
    const headers = new Headers();
    if (token) headers.set('authorization', `Bearer ${token}`);
    if (payload.contentType) headers.set('content-type', payload.contentType);
    const response = await fetch(url + path, { method, headers, body: payload.body });
    const body = await response.text();
    const isJson = response.headers.get('content-type')?.includes('application/json');
    const errorCode = isJson && JSON.parse(body).errors?.[0]?.extensions?.code;
    return { code: errorCode || (response.ok ? 'OK' : `HTTP ${response.status}`), body };
  }

  function sendGraphql(fieldName: string, variables: object): Promise<Result> {
    const body = JSON.stringify({ query: DOCUMENTS[fieldName], variables });
    return sendHttp('POST', '/graphql', { contentType: 'application/json', body });
  }

  return { sendHttp, sendGraphql };
}
