import { counted } from './text.js';

/** Why a profit may be too high, or `null` when every sale has a known cost. */
export function missingCostsNote({ uncostedLines, billsWithoutLines }) {
  const gaps = [
    uncostedLines > 0 && counted(uncostedLines, 'sold line'),
    billsWithoutLines > 0 && counted(billsWithoutLines, 'bill'),
  ];
  return gaps.some(Boolean) ? `Costs missing for ${gaps.filter(Boolean).join(' and ')}` : null;
}

/** "Main register", "Bar register", "Register 2". */
export const registerName = (id) =>
  /^[a-z]{3,}$/i.test(id) ? `${id[0].toUpperCase()}${id.slice(1)} register` : `Register ${id}`;
