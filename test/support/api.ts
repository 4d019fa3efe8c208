/** Speaks GraphQL over HTTP, as a program that follows the docs would. */
export function apiAt(url: string, token?: string) {
  const headers: Record<string, string> = token ? { authorization: `Bearer ${token}` } : {};

  /** The whole answer: `status`, `data`, `errors`, and the first error's `code`. */
  async function attempt(query: string, variables: object = {}) {
    const response = await fetch(`${url}/graphql`, {
      method: 'POST',
      headers: { 'content-type': 'application/json', ...headers },
      body: JSON.stringify({ query, variables }),
    });
    const { data, errors } = JSON.parse(await response.text());
    return { status: response.status, data, errors, code: errors?.[0].extensions?.code };
  }

  /** The answer's data. Any error is thrown. */
  async function ask(query: string, variables: object = {}) {
    const { data, errors, code } = await attempt(query, variables);
    if (errors) throw new Error(`${code}: ${errors[0].message}`);
    return data;
  }

  return { headers, attempt, ask };
}

export const SIGN_IN = `mutation ($email: String!, $password: String!, $device: DeviceInput!) {
  signIn(email: $email, password: $password, device: $device) {
    token deviceId deviceSecret me { userId }
  }
}`;

export const PUSH = `mutation ($projectId: UUID!, $items: [JSON!]!) {
  push(projectId: $projectId, items: $items) { results { outcome message } epoch deviceIsCloned }
}`;

export const PULL = `query ($projectId: UUID!, $updatedAfter: String) {
  pull(projectId: $projectId, updatedAfter: $updatedAfter) { changes cursor hasMore reset epoch token }
}`;
