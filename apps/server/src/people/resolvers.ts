import './change-log/resolvers';
import './code-resolvers';
import './device-resolvers';
