// The kinds of value in an event, read as tills really write them.
import { decimal } from '@tillsight/core/money';
import { characterCount, cutText, searchKey, storableText } from '@tillsight/core/text';
import { z } from 'zod';
import { readTimestamp } from '../ledger/timestamp.js';

const MAX_ID_LENGTH = 128;
const MAX_TEXT_LENGTH = 500;

/** The message for a value of the wrong kind, or for none. */
export const expects = (help) => ({
  error: ({ input }) => (input == null ? 'This field is required.' : help),
});

/** A string or a number, given to `read`, which returns the value to keep or calls `refuse`. */
function scalar(help, read) {
  return z
    .union([z.string(), z.number()], expects(help))
    .describe(help)
    .transform((input, context) =>
      read(input, (message = help) => {
        context.issues.push({ code: 'custom', message, input });
        return z.NEVER;
      }),
    );
}

const ID_HELP = `Send an id as text of 1 to ${MAX_ID_LENGTH} characters.`;

function readId(input, refuse) {
  if (typeof input === 'number') {
    return Number.isSafeInteger(input)
      ? String(input)
      : refuse('Send this id as text: as a number it loses digits.');
  }
  const id = storableText(input);
  return id && characterCount(id.slice(0, MAX_ID_LENGTH * 2 + 1)) <= MAX_ID_LENGTH ? id : refuse();
}

export const id = scalar(ID_HELP, readId);

/** May be left out or `null`. Tills also write an empty text for nothing. */
export const optional = (schema) =>
  z.preprocess((input) => (input === '' ? null : input), schema.nullable()).optional();

export const optionalId = optional(id);

const TEXT_HELP = `Send text. It is cut after ${MAX_TEXT_LENGTH} characters.`;
const readText = (input) => cutText(storableText(String(input)).trim(), MAX_TEXT_LENGTH);

export const text = scalar(TEXT_HELP, readText);

export const optionalText = scalar(TEXT_HELP, (input) => readText(input) || null).nullish();

// Figures are grouped by name, so odd spaces or composed accents must not make two people of one.
const readName = (input) => readText(String(input).normalize()).replace(/\p{Zs}+/gu, ' ');

export const name = scalar(
  TEXT_HELP,
  (input, refuse) => readName(input) || refuse('Send the person’s name.'),
);

export const optionalName = scalar(TEXT_HELP, (input) => readName(input) || null).nullish();

const TIDY_DECIMAL = /^-?\d{1,12}(\.\d{1,6})?$/;
const ANY_DECIMAL = /^[+-]?(\d{1,99}(\.\d{0,99})?|\.\d{1,99})$/;

export const amount = scalar(
  'Write a number with a decimal point and no commas, spaces, symbols or exponent, such as "1234.50" or "12.50".',
  (input, refuse) => {
    const written = String(input).trim();
    if (TIDY_DECIMAL.test(written)) return written;
    if (typeof input === 'string' && !ANY_DECIMAL.test(written)) return refuse();
    const rounded = decimal(written.replace(/^\+/, '')).round(6);
    return rounded.abs().lt(1e12) ? rounded.toFixed() : refuse('The number must be below 10^12 in size.');
  },
);

export const optionalAmount = optional(amount);

// Some tills write what is taken away with a minus sign, and others would mean an undoing by it.
export const unsignedAmount = amount.refine(
  (value) => value >= 0,
  'Send this without a minus sign. It is taken off as it is.',
);

export const wholeNumber = (min, max) =>
  scalar(`Send a whole number from ${min} to ${max}.`, (input, refuse) => {
    const number = /^\s*-?\d{1,16}(\.0+)?\s*$/.test(input) ? Number(input) : NaN;
    return number >= min && number <= max ? number : refuse();
  });

const FLAG_HELP = 'Send true or false.';

export const flag = z
  .union([z.boolean(), z.literal([0, 1]).transform(Boolean), z.stringbool()], FLAG_HELP)
  .nullish();

/** One of `words`, in any case or punctuation ("Pay-out"). Any other word is `otherwise`, or is refused if there is none. */
export const word = (words, otherwise) =>
  scalar(`Send one of: ${words.join(', ')}.`, (input, refuse) => {
    if (words.includes(input)) return input;
    const given = searchKey(String(input).slice(0, MAX_TEXT_LENGTH))
      .match(/[\p{L}\d]+/gu)
      ?.join('_');
    return words.includes(given) ? given : (otherwise ?? refuse());
  });

export const timestamp = scalar(
  'Write a real date and time in ISO 8601, such as "2026-06-12T20:19:04+02:00".',
  (input, refuse) => {
    const written = String(input).trim();
    if (!readTimestamp(written)) return refuse();
    return written >= '1999-12-31' && written < '3' ? written : refuse('The year must be from 2000 to 2999.');
  },
);

export const date = scalar('Write a real date from 2000 on as YYYY-MM-DD.', (input, refuse) => {
  const written = String(input).trim();
  return /^2...-..-..$/.test(written) && readTimestamp(`${written}T00:00`) ? written : refuse();
});
