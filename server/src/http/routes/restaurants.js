import { dayStartHourField, restaurantNameField } from '@tillsight/core/fields';
import { z } from 'zod';
import { cursorValue, pageQuery } from '../../reports/paging.js';
import { currencyField, timeZoneField } from '../../restaurants/choices.js';
import { listRestaurants, readInbox, readRestaurant } from '../../restaurants/list.js';
import {
  changeRestaurant,
  createRestaurant,
  deleteRestaurant,
  regenerateLinkCode,
} from '../../restaurants/manage.js';

const details = z.object({
  name: restaurantNameField,
  currency: currencyField,
  timeZone: timeZoneField,
  dayStartHour: dayStartHourField.optional(),
});

export const restaurantRoutes = [
  {
    route: 'GET /inbox',
    summary: 'Each restaurant’s name, unread count and latest alert number',
    handle: (context, { session }) => readInbox(context, session.ownerId),
  },
  {
    route: 'GET /restaurants',
    summary: 'The owner’s restaurants, with today’s revenue',
    query: z.object(pageQuery(cursorValue.count)),
    handle: (context, { session, query }) => listRestaurants(context, session.ownerId, query),
  },
  {
    route: 'POST /restaurants',
    summary: 'Link a restaurant. The reply has its link code, this once',
    status: 201,
    body: details,
    handle: (context, { session, body }) => createRestaurant(context, session.ownerId, body),
  },
  {
    route: 'GET /restaurants/:restaurantId',
    summary: 'One restaurant',
    handle: (context, { restaurant }) => readRestaurant(context, restaurant),
  },
  {
    route: 'PATCH /restaurants/:restaurantId',
    summary: 'Correct a restaurant’s details. A new zone or start hour refiles its history',
    body: details.partial(),
    handle: (context, { restaurant, body }) => changeRestaurant(context, restaurant, body),
  },
  {
    route: 'DELETE /restaurants/:restaurantId',
    summary: 'Delete a restaurant link and all its data',
    status: 204,
    handle: (context, { restaurant }) => deleteRestaurant(context, restaurant),
  },
  {
    route: 'POST /restaurants/:restaurantId/link-code',
    summary: 'Replace the link code. The old one stops working at once',
    status: 201,
    handle: (context, { restaurant }) => regenerateLinkCode(context, restaurant),
  },
];
