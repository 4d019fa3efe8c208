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

export const schema = builder.toSchema();
