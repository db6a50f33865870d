// Read marks and notes. They show at once, survive a restart, and are sent in order, one at a time.
import { alertTitle } from '@tillsight/core/alertWording';
import { useShallow } from 'zustand/react/shallow';
import { editCached, queryClient, restaurantIdOf } from './cache';
import { call } from './client';
import { layOver } from './layOver';
import { persistedStore } from './persistedStore';
import { refresh } from './refresh';
import { useOwnerId, useSession } from './session';
import { cached, INBOX, restaurantPath } from './sources';

const TRIES_AGAINST_A_FAULT = 5;

/** `dropped` are changes that the server will never take, kept until the owner has seen them. */
const useQueue = persistedStore('changes', { waiting: [], dropped: [] });

const ownedBy = (ownerId) => (change) => change.ownerId === ownerId;
const waitingNow = () => useQueue.getState().waiting.filter(ownedBy(useSession.getState().ownerId));
const edit = (list, change) => useQueue.setState((queue) => ({ [list]: change(queue[list]) }));
const remove = (list, { id }) => edit(list, (changes) => changes.filter((change) => change.id !== id));

/** The signed-in owner's `waiting` or `dropped` changes. Another owner's wait for that owner. */
export function useChanges(list) {
  const ownerId = useOwnerId();
  return useQueue(useShallow((queue) => queue[list].filter(ownedBy(ownerId))));
}

/** Having opened an alert is queued too, but is nothing that the owner would miss. */
export const isOwnersWork = ({ patch }) => !patch?.opened;

export const dismissDropped = (change) => remove('dropped', change);

export function discardChangesOf(ownerId) {
  for (const list of ['waiting', 'dropped'])
    edit(list, (changes) => changes.filter((change) => change.ownerId !== ownerId));
}

// Replies under way may predate the change, so they are dropped before it stops being laid over them.
async function writeIntoCache(change) {
  const predicate = (query) =>
    query.state.data !== undefined && [undefined, change.restaurantId].includes(restaurantIdOf(query));
  await queryClient.cancelQueries({ predicate });
  editCached(predicate, (data) => layOver(data, [change]));
  refresh(change.restaurantId);
}

/** Gives whether the change is done with, one way or the other. */
async function send(change) {
  const { id, restaurantId, alertId, patch, upToSeq, faults = 0 } = change;
  try {
    if (alertId) await call(`PATCH ${restaurantPath(restaurantId, 'alerts', alertId)}`, patch);
    else await call(`POST ${restaurantPath(restaurantId, 'read-marks')}`, { upToSeq });
  } catch ({ status, message }) {
    if (!status || status === 401 || status === 429) return false;
    if (status >= 500 && faults < TRIES_AGAINST_A_FAULT) {
      edit('waiting', (changes) =>
        changes.map((other) => (other.id === id ? { ...other, faults: faults + 1 } : other)),
      );
      return false;
    }
    const reason = status === 404 ? 'The alert no longer exists.' : message;
    if (isOwnersWork(change)) edit('dropped', (changes) => [...changes, { ...change, reason }]);
    return true;
  }
  if (isOwnersWork(change)) await writeIntoCache(change);
  return true;
}

let isSending = false;

export async function sendWaitingChanges() {
  if (isSending) return;
  isSending = true;
  try {
    for (let change; (change = waitingNow()[0]) && (await send(change));) remove('waiting', change);
  } finally {
    isSending = false;
  }
}

const isNote = ({ patch }) => patch?.note !== undefined;

function enqueue(change, ownerId = useSession.getState().ownerId) {
  const id = `${Date.now()}-${Math.random()}`;
  // A note is saved as it is typed, and only its latest text matters.
  const isReplaced = (other) => other.alertId === change.alertId && isNote(other) && isNote(change);
  edit('waiting', (changes) => [
    ...changes.filter((other) => !isReplaced(other)),
    { ...change, id, ownerId },
  ]);
  sendWaitingChanges();
}

const about = (alert) => ({ restaurantId: alert.restaurantId, alertId: alert.id, title: alertTitle(alert) });

/** Takes the owner, since a note is also saved as its editor closes, which may be because the sign-in has ended. */
export const saveNote = (ownerId, alert, note) => enqueue({ ...about(alert), patch: { note } }, ownerId);

export const noteOpened = (alert) => enqueue({ ...about(alert), patch: { opened: true } });

export function markRead(alert, read = true) {
  const entry = layOver(cached(INBOX), waitingNow())?.restaurants.find(({ id }) => id === alert.restaurantId);
  const isCounted = entry && alert.seq <= entry.lastAlertSeq && layOver(alert, waitingNow()).read !== read;
  const count = isCounted && {
    unreadAfter: Math.max(0, entry.unreadAlerts + (read ? -1 : 1)),
    lastAlertSeq: entry.lastAlertSeq,
  };
  enqueue({ ...about(alert), ...count, patch: { read } });
}

export const markAllRead = (restaurantId, upToSeq) =>
  enqueue({ restaurantId, upToSeq, unreadAfter: 0, lastAlertSeq: upToSeq, title: 'Mark all read' });
