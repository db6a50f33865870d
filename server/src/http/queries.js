// Query fields that several routes share.
import { FIRST_DATE } from '@tillsight/core/periods';
import { searchKey, storableText } from '@tillsight/core/text';
import { z } from 'zod';

const DATE_HELP = 'Write a real date from 2000 on as YYYY-MM-DD.';

export const dateQuery = z
  .string(DATE_HELP)
  .trim()
  .pipe(z.iso.date(DATE_HELP).refine((date) => date >= FIRST_DATE && date < '3', DATE_HELP));

export const textQuery = z
  .string('Give this once, as text of up to 500 characters.')
  .max(1000)
  .overwrite(storableText);

export const searchQuery = textQuery.transform((text) => searchKey(text).trim()).optional();

export function choiceQuery(words) {
  const help = `Choose one of: ${words.join(', ')}.`;
  const spelt = (text) => words.find((word) => word.toLowerCase() === text?.trim?.().toLowerCase());
  return z.preprocess(spelt, z.enum(words, help));
}

export const rangeQuery = (shape) =>
  z
    .object({ from: dateQuery, to: dateQuery, ...shape })
    .refine(({ from, to }) => from <= to, { path: ['to'], error: 'The last date is before the first.' });
