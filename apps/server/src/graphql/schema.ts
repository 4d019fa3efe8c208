import { isObjectType, type GraphQLSchema } from 'graphql';
import '../accounts/resolvers';
import '../billing/resolvers';
import '../imports/resolvers';
import '../office/resolvers';
import '../people/resolvers';
import '../photos/resolvers';
import '../reports/resolvers';
import '../setup/resolvers';
import '../sync/resolvers';
import '../sync/subscription';
import '../tickets/mutations';
import '../tickets/resolvers';
import '../trucks/resolvers';
import { builder } from './builder';

/** Pothos gives each exposed field a resolver, but graphql-jit is faster on a field without one. */
function removeTrivialResolvers(schema: GraphQLSchema): void {
  for (const type of Object.values(schema.getTypeMap()).filter(isObjectType)) {
    for (const field of Object.values(type.getFields())) {
      if (field.extensions.pothosExposedField === field.name) field.resolve = undefined;
    }
  }
}

export const schema = builder.toSchema();
removeTrivialResolvers(schema);
