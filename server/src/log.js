import { pino } from 'pino';

// Database errors carry their statement's parameters, so only these fields of an error are logged.
const error = ({ name, message, code, stack }) => ({ name, message, code, stack });

export const createLog = ({ logLevel }, destination) =>
  pino({ level: logLevel, serializers: { error } }, destination);
