import { GraphQLError, Kind, type SelectionSetNode, type ValidationRule } from 'graphql';

export const QUERY_LIMITS = {
  tokens: 1000,
  /** Introspection tools nest a little deeper than 10. */
  depth: 15,
  aliases: 5,
  /** With fragments written out, so that nesting them cannot multiply the work. */
  fields: 500,
  subscriptionsPerSocket: 10,
};

export const withinLimits: ValidationRule = (context) => ({
  OperationDefinition({ selectionSet }) {
    const seen = { depth: 0, aliases: 0, fields: 0 };
    const exceeded = () =>
      (['depth', 'aliases', 'fields'] as const).find((name) => seen[name] > QUERY_LIMITS[name]);

    function count(set: SelectionSetNode | undefined, depth: number): void {
      for (const selection of set?.selections ?? []) {
        if (exceeded()) return;
        seen.fields++;
        if (selection.kind === Kind.FIELD) {
          seen.depth = Math.max(seen.depth, depth + 1);
          if (selection.alias) seen.aliases++;
          count(selection.selectionSet, depth + 1);
        } else if (selection.kind === Kind.FRAGMENT_SPREAD) {
          count(context.getFragment(selection.name.value)?.selectionSet, depth);
        } else {
          count(selection.selectionSet, depth);
        }
      }
    }

    count(selectionSet, 0);
    const limit = exceeded();
    if (limit) {
      const message = `The query is over the limit on ${limit}, which is ${QUERY_LIMITS[limit]}.`;
      context.reportError(new GraphQLError(message));
    }
  },
});
