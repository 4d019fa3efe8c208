import './overview-resolvers';
import './review-resolvers';
import './search-resolvers';
