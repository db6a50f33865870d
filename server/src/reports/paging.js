import { MAX_PAGE_SIZE } from '@tillsight/core/limits';
import { z } from 'zod';

const CURSOR_HELP = 'Send back a nextCursor from this list, unchanged.';

const writeCursor = (position) => Buffer.from(JSON.stringify(position)).toString('base64url');

/** The query fields of a list whose cursor holds these values. */
export function pageQuery(...values) {
  const position = z.tuple(values);
  const readCursor = (cursor, context) => {
    try {
      return position.parse(JSON.parse(Buffer.from(cursor, 'base64url')));
    } catch {
      return context.addIssue(CURSOR_HELP);
    }
  };
  return {
    limit: z.coerce
      .number(`Give a limit from 1 to ${MAX_PAGE_SIZE}.`)
      .int()
      .min(1)
      .max(MAX_PAGE_SIZE)
      .default(100),
    cursor: z.string(CURSOR_HELP).transform(readCursor).optional(),
  };
}

export const cursorValue = {
  date: z.iso.date().regex(/^[1-3]/),
  instant: z
    .int()
    .min(0)
    .max(1e14)
    .transform((ms) => new Date(ms)),
  count: z.int32().min(0),
  text: z.string(),
  flag: z.boolean(),
};

/** A keyset page, from rows read with a limit one higher than asked for. */
export function keysetPage(rows, limit, positionOf, present) {
  const kept = rows.slice(0, limit);
  return {
    items: kept.map(present),
    nextCursor: rows.length > limit ? writeCursor(positionOf(kept.at(-1))) : null,
  };
}

/** A page of a list that is short enough to be read whole. */
export function slicePage(all, { limit, cursor: [start] = [0] }) {
  const end = start + limit;
  return { items: all.slice(start, end), nextCursor: end < all.length ? writeCursor([end]) : null };
}

/** Joins the SQL conditions that apply. */
export const allOf = (...conditions) => conditions.filter(Boolean).join(' AND ');
