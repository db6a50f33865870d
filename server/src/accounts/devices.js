import { idleCutOff } from './sessions.js';

const DEVICES_PER_SESSION = 10;

/** A token belongs to the sign-in that last registered it. For another sign-in it becomes a new device. */
export async function registerDevice({ clock, db }, session, { pushToken, platform }) {
  const [device] = await db.select(
    `INSERT INTO devices AS d (id, owner_id, session_id, push_token, platform, updated_at)
     SELECT gen_random_uuid(), owner_id, id, $pushToken, $platform, $now FROM sessions WHERE id = $sessionId
     ON CONFLICT (push_token) DO UPDATE SET owner_id = excluded.owner_id, session_id = excluded.session_id,
       platform = excluded.platform, updated_at = excluded.updated_at,
       id = CASE WHEN d.session_id = excluded.session_id THEN d.id ELSE excluded.id END
     RETURNING id, owner_id, push_token, platform, updated_at`,
    { sessionId: session.id, pushToken, platform, now: new Date(clock.now()) },
  );
  await db.select(
    `DELETE FROM devices WHERE id IN (
       SELECT id FROM devices WHERE session_id = $sessionId ORDER BY updated_at DESC OFFSET ${DEVICES_PER_SESSION})`,
    { sessionId: session.id },
  );
  return device;
}

export const signedInDevices = ({ clock, db }, ownerId) =>
  db.select(
    `SELECT d.id, push_token, platform FROM devices d JOIN sessions s ON s.id = session_id
     WHERE d.owner_id = $ownerId AND last_used_at >= $cutOff`,
    { ownerId, cutOff: idleCutOff(clock) },
  );
