import './invoice-resolvers';
import './rate-resolvers';
