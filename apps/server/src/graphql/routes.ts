import type { GraphQLError } from 'graphql';
import mercurius from 'mercurius';
import { requireCaller } from '../accounts/access';
import { HTTP_STATUS, Refusal } from '../errors';
import { explainError } from '../explain-error';
import type { Routes } from '../services';
import type { Context } from './builder';
import { schema } from './schema';

/** These say something about the whole request, so they set its HTTP status. */
const WHOLE_REQUEST: Refusal['code'][] = ['UNAUTHENTICATED', 'UNAVAILABLE', 'INTERNAL'];

export const graphqlRoutes: Routes = async (app, services) => {
  function explain(error: GraphQLError): Refusal[] {
    const cause: (Error & { errors?: unknown; statusCode?: number }) | undefined =
      error.originalError;
    // Errors in the query itself have no cause, or come bundled in one.
    if (!cause) return [new Refusal('BAD_INPUT', error.message.slice(0, 500))];
    if (cause.statusCode && Array.isArray(cause.errors)) return cause.errors.flatMap(explain);
    return [explainError(cause, services.reportError)];
  }

  const contextFor = async (authorization: unknown): Promise<Omit<Context, 'address'>> => ({
    services,
    caller: await services.authenticate(authorization),
  });

  await app.register(mercurius, {
    schema,
    jit: 1,
    context: async ({ headers, ip }): Promise<Context> => ({
      ...(await contextFor(headers.authorization)),
      address: ip,
    }),
    errorFormatter({ data, errors }) {
      const refusals = errors.flatMap(explain);
      const whole = refusals.find(({ code }) => data === undefined || WHOLE_REQUEST.includes(code));
      return {
        statusCode: whole ? HTTP_STATUS[whole.code] : 200,
        response: { data, errors: refusals.map((refusal) => refusal.toJSON()) },
      };
    },
    subscription: {
      context: (_socket, { ip }) => ({ address: ip }),
      async onConnect({ payload }: { payload?: { authorization?: unknown } }) {
        const context = await contextFor(payload?.authorization);
        requireCaller(context.caller);
        return context;
      },
    },
  });
};
