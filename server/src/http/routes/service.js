import { choices } from '../../restaurants/choices.js';

export const serviceRoutes = [
  {
    route: 'GET /health',
    summary: '200 while the database answers, else 503',
    access: 'public',
    handle: ({ db }) => db.sequelize.authenticate().then(() => ({ status: 'ok' })),
  },
  {
    route: 'GET /server',
    summary: 'What this server can do',
    access: 'public',
    handle: ({ mailer, pushChannel }) => ({
      name: 'Tillsight',
      mail: Boolean(mailer),
      push: Boolean(pushChannel),
    }),
  },
  { route: 'GET /choices', summary: 'The currencies and time zones to choose from', handle: () => choices },
];
