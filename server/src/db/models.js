// Constraints, defaults and indexes are in the migrations.
import { DataTypes } from 'sequelize';

const { ARRAY, BOOLEAN, DATE, DATEONLY, DECIMAL, DOUBLE, INTEGER, JSONB, TEXT, UUID, UUIDV4 } = DataTypes;

const key = (type) => ({ type, primaryKey: true });
const randomKey = () => ({ ...key(UUID), defaultValue: UUIDV4 });
const all = (type, names) => Object.fromEntries(names.split(' ').map((name) => [name, type]));

function defineAccountModels(sequelize) {
  sequelize.define('Owner', {
    id: randomKey(),
    ...all(TEXT, 'email passwordHash'),
    ...all(DATE, 'alertMailAfter createdAt'),
    emailConfirmed: BOOLEAN,
  });
  sequelize.define('Session', {
    id: randomKey(),
    ownerId: UUID,
    tokenHash: TEXT,
    ...all(DATE, 'mayResetUntil lastUsedAt'),
  });
  sequelize.define('SignInCode', {
    ownerId: key(UUID),
    codeHash: TEXT,
    tries: INTEGER,
    ...all(DATE, 'expiresAt mailDueAt'),
  });
  sequelize.define('Device', {
    id: randomKey(),
    ...all(UUID, 'ownerId sessionId'),
    ...all(TEXT, 'pushToken platform'),
    updatedAt: DATE,
  });
  sequelize.define('Restaurant', {
    id: randomKey(),
    ownerId: UUID,
    ...all(TEXT, 'name currency timeZone linkCodeHash lastAddress'),
    ...all(INTEGER, 'dayStartHour unreadAlerts lastAlertSeq'),
    ...all(DATE, 'lastEventAt silenceDueAt createdAt'),
    ...all(JSONB, 'sentTypes tillClock'),
  });
}

function defineRestaurantModels(sequelize) {
  const define = (name, attributes) => sequelize.define(name, { restaurantId: key(UUID), ...attributes });

  define('AlertSettings', {
    enabled: JSONB,
    ...all(INTEGER, 'discountThresholdPct summaryHour'),
    writeOffThreshold: DECIMAL,
    ...all(TEXT, 'quietStart quietEnd'),
    ...all(BOOLEAN, 'mailUnreadAlerts mailSilence'),
    summaryDueAt: DATE,
    summarySentFor: DATEONLY,
  });
  define('Event', {
    id: key(TEXT),
    ...all(TEXT, 'type kind recordId occurredAt'),
    at: DATE,
    sequence: DOUBLE,
    data: JSONB,
  });
  define('Bill', {
    id: key(TEXT),
    ...all(TEXT, 'number tableId waiterName status paymentMethod mergedIntoId searchKey'),
    ...all(DECIMAL, 'total discountTotal tax tip cashTaken costOfGoods'),
    ...all(INTEGER, 'guests lineCount uncostedLines'),
    ...all(DATE, 'openedAt closedAt lastEventAt listedAt'),
    payments: JSONB,
    date: DATEONLY,
  });
  define('BillLine', {
    billId: key(TEXT),
    position: key(INTEGER),
    ...all(TEXT, 'lineId dishName productId'),
    ...all(DECIMAL, 'qty price discountPct amount'),
    removed: BOOLEAN,
    costedAt: DATE,
  });
  define('Refund', {
    id: key(TEXT),
    ...all(TEXT, 'billId staffName reason'),
    ...all(DECIMAL, 'amount tax cost'),
    voided: BOOLEAN,
    at: DATE,
    date: DATEONLY,
  });
  define('Expense', {
    id: key(TEXT),
    amount: DECIMAL,
    ...all(TEXT, 'category note'),
    at: DATE,
    date: DATEONLY,
  });
  define('DailySummary', {
    date: key(DATEONLY),
    ...all(DECIMAL, 'revenue costOfGoods expenses profit tax refunds tips'),
    ...all(INTEGER, 'paidBills uncostedLines billsWithoutLines'),
    guests: DOUBLE,
    hourly: ARRAY(DECIMAL),
  });
  define('DailyTally', {
    dimension: key(TEXT),
    date: key(DATEONLY),
    key: key(TEXT),
    ...all(DECIMAL, 'amount count'),
  });
  define('DayClosing', { date: key(DATEONLY), revenue: DECIMAL });
  define('CashState', { registerId: key(TEXT), amount: DECIMAL, reportId: TEXT, updatedAt: DATE });
  define('CashReport', {
    id: key(TEXT),
    ...all(TEXT, 'registerId staffName'),
    ...all(DECIMAL, 'amount expected movedAfter'),
    counted: BOOLEAN,
    at: DATE,
    sequence: DOUBLE,
    date: DATEONLY,
  });
  define('Product', {
    id: key(TEXT),
    ...all(TEXT, 'name writeOffName unit searchKey'),
    ...all(DECIMAL, 'quantity minLevel costPrice'),
    ...all(BOOLEAN, 'removed stocked'),
    stamps: JSONB,
  });
  define('DiningTable', {
    id: key(TEXT),
    ...all(TEXT, 'label area state'),
    seats: INTEGER,
    removed: BOOLEAN,
    stamps: JSONB,
  });
  define('TableDeparture', { tableId: key(TEXT), at: key(DATE), billId: key(TEXT) });
  define('Shift', { id: key(TEXT), ...all(TEXT, 'staffName role'), ...all(DATE, 'startAt endAt') });
  define('Alert', {
    eventId: key(TEXT),
    id: UUID,
    ...all(INTEGER, 'seq pushTries'),
    ...all(TEXT, 'type staffName refId mutedBy note decision'),
    ...all(DATE, 'occurredAt receivedAt noteSavedAt answerBy decidedAt pushDueAt mailDueAt'),
    amount: DECIMAL,
    details: JSONB,
    date: DATEONLY,
    read: BOOLEAN,
  });
  define('WriteOffTotal', {
    productId: key(TEXT),
    ...all(INTEGER, 'count unpriced'),
    ...all(DECIMAL, 'qty amount'),
  });
  define('IntakeProblem', {
    kind: key(TEXT),
    eventId: key(TEXT),
    ...all(TEXT, 'eventType field message'),
    times: INTEGER,
    at: DATE,
  });
}

export function defineModels(sequelize) {
  defineAccountModels(sequelize);
  defineRestaurantModels(sequelize);
  return { ...sequelize.models };
}
