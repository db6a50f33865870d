// The rules for what an owner types, shared by the app's forms and the server's routes.
import { z } from 'zod';
import { MAX_DAY_START_HOUR, MAX_NOTE_LENGTH, PASSWORD_LENGTH, RESTAURANT_NAME_LENGTH } from './limits.js';
import { characterCount, storableText } from './text.js';

const hasLength =
  ({ min = 0, max }) =>
  (text) =>
    characterCount(text) >= min && characterCount(text) <= max;

const EMAIL_HELP = 'Enter an e-mail address, such as name@example.com.';

export const emailField = z
  .string(EMAIL_HELP)
  .trim()
  .toLowerCase()
  .max(254, { error: EMAIL_HELP, abort: true })
  .regex(z.regexes.html5Email, EMAIL_HELP);

export const newPasswordField = z
  .string('Enter a password.')
  .refine(hasLength(PASSWORD_LENGTH), `Use ${PASSWORD_LENGTH.min} to ${PASSWORD_LENGTH.max} characters.`);

export const restaurantNameField = z
  .string('Enter the restaurant’s name.')
  .overwrite((name) => storableText(name).replace(/\s+/g, ' ').trim())
  .refine(
    hasLength(RESTAURANT_NAME_LENGTH),
    `Use ${RESTAURANT_NAME_LENGTH.min} to ${RESTAURANT_NAME_LENGTH.max} characters for the name.`,
  );

const DAY_START_HELP = `Choose a whole hour from 0 to ${MAX_DAY_START_HOUR}.`;

export const dayStartHourField = z.int(DAY_START_HELP).min(0).max(MAX_DAY_START_HOUR);

export const noteField = z
  .string('Write the note as text.')
  .overwrite(storableText)
  .refine(hasLength({ max: MAX_NOTE_LENGTH }), `Keep the note to ${MAX_NOTE_LENGTH} characters.`);

// "1,250" and "1.250" mean different amounts in different countries, so neither is guessed at.
const AMBIGUOUS_NUMBER = /^[1-9]\d{0,2}[.,]\d{3}$/;
const NUMBER_SPELLINGS = [
  /^(\d*)(?:[.,](\d*))?$/,
  /^(\d{1,3}(?:,\d{3})+)(?:\.(\d*))?$/,
  /^(\d{1,3}(?:\.\d{3})+)(?:,(\d*))?$/,
];

/** A number as people type it ("12,50", "1 250.00", "€12.50", "20 %"), as plain decimal text. */
const typedNumber = (help) =>
  z.union([z.string().max(40, help), z.number()], help).transform((input, context) => {
    const text = String(input).replace(/[\s'’%$£€¥]/g, '');
    const [, whole, fraction] = NUMBER_SPELLINGS.map((spelling) => spelling.exec(text)).find(Boolean) ?? [];
    if (typeof input === 'string' && AMBIGUOUS_NUMBER.test(text)) {
      context.addIssue(
        `“${text}” can be read two ways. Write ${whole}${fraction}, or use at most 2 decimals.`,
      );
    } else if (!whole && !fraction) context.addIssue(help);
    return `${whole?.replace(/\D/g, '') || 0}.${fraction || 0}`;
  });

const AMOUNT_HELP = 'Enter an amount of 0 or more, such as 12.50.';

export const writeOffThresholdField = typedNumber(AMOUNT_HELP).pipe(
  z.string().regex(/^\d{1,12}\.\d{1,6}$/, AMOUNT_HELP),
);

const PERCENT_HELP = 'Enter a whole percentage from 0 to 100.';

export const discountThresholdField = typedNumber(PERCENT_HELP)
  .transform(Number)
  .pipe(z.int(PERCENT_HELP).max(100));

const TIME_HELP = 'Write the time as HH:MM, such as 23:00.';

export const clockTimeField = z
  .string(TIME_HELP)
  .overwrite((time) => time.trim().replace(/^\d:/, '0$&'))
  .regex(/^([01]\d|2[0-3]):[0-5]\d$/, TIME_HELP);

export const passwordField = z.string('Enter your password.').min(1).max(1000);

export const SIGN_IN_CODE_LENGTH = 6;

export const signInCodeField = z
  .string(`Enter the ${SIGN_IN_CODE_LENGTH}-digit code from the e-mail.`)
  .overwrite((code) => code.replace(/[\s-]/g, ''))
  .min(1)
  .max(40);
