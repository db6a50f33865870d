import { firstIssue, invalid } from '../errors.js';
import { eventSchemas } from './eventSchemas.js';
import { id } from './values.js';

const MAX_DEPTH = 16;

function isDeeperThan(value, levels) {
  if (value === null || typeof value !== 'object') return false;
  return levels === 0 || Object.values(value).some((inner) => isDeeperThan(inner, levels - 1));
}

const idOf = (sent) => id.safeParse(sent?.id).data ?? null;

/** Checks one event as sent. Gives `{ id, type, event }`, or `{ id, type, error }` for an invalid one. */
export function readEvent(sent) {
  const named = typeof sent?.type === 'string' ? sent.type.trim().toLowerCase() : null;
  const type = eventSchemas.has(named) ? named : null;
  const refuse = (error) => ({ id: idOf(sent), type, error });

  if (sent === null || typeof sent !== 'object' || Array.isArray(sent)) {
    return refuse(invalid(null, 'Send an event as a JSON object.'));
  }
  if (!type)
    return refuse(invalid('type', `Send one of these types: ${[...eventSchemas.keys()].join(', ')}.`));
  if (isDeeperThan(sent, MAX_DEPTH))
    return refuse(invalid(null, `Nest an event at most ${MAX_DEPTH} levels deep.`));

  const { data: event, error } = eventSchemas
    .get(type)
    .safeParse(sent.type === type ? sent : { ...sent, type });
  return error ? refuse(firstIssue(error)) : { id: event.id ?? idOf(sent), type, event };
}
