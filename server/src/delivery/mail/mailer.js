import { readFileSync } from 'node:fs';
import Handlebars from 'handlebars';
import { createTransport } from 'nodemailer';

const TIMEOUTS = { connectionTimeout: 10_000, greetingTimeout: 10_000, socketTimeout: 20_000 };

const template = (name, options) =>
  Handlebars.compile(readFileSync(new URL(name, import.meta.url), 'utf8'), options);
const asHtml = template('letter.html.hbs');
const asText = template('letter.txt.hbs', { noEscape: true });

/** Gives `null` when no SMTP server is set. */
export function createMailer({ config, log }) {
  if (!config.smtpUrl) return null;
  const transport = createTransport({ url: config.smtpUrl, ...TIMEOUTS });
  return {
    /** A letter is `{ heading, intro, code?, sections?: [{ title, rows }], action?, footer }`. */
    async send(address, letter) {
      const message = {
        from: config.mailFrom,
        to: { address },
        subject: letter.heading,
        text: asText(letter),
        html: asHtml(letter),
      };
      await transport
        .sendMail({ ...message, headers: { 'Auto-Submitted': 'auto-generated' } })
        .catch((error) => {
          const isAddressRefused = error.command === 'RCPT TO' && error.responseCode >= 500;
          if (!isAddressRefused) throw error;
          log.warn({ responseCode: error.responseCode }, 'The mail server refused a recipient for good');
        });
    },
  };
}
