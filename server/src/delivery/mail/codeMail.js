import { SIGN_IN_CODE_MINUTES } from '@tillsight/core/limits';
import { issueCode } from '../../accounts/signInCodes.js';
import { forEachDue } from './due.js';

export const sendDueCodes = (context) =>
  forEachDue(
    context,
    { table: 'sign_in_codes', key: 'owner_id', column: 'mail_due_at' },
    async ({ ownerId, expiresAt }) => {
      const owner = await context.db.Owner.findByPk(ownerId);
      if (!owner || expiresAt <= context.clock.now()) return null;
      await context.mailer.send(owner.email, {
        heading: 'Your Tillsight code',
        intro: `Enter this code in the app. It works once, within ${SIGN_IN_CODE_MINUTES} minutes.`,
        code: await issueCode(context, ownerId),
        footer: 'Give it to nobody. If you didn’t ask for it, you can ignore this mail.',
      });
      return null;
    },
  );
