// Every screen and state of the app, for the screenshots and for the accessibility test.
import { prepareSamples } from '../../dev/samples.js';
import { NAMED_EVENTS } from '../pos/namedEvents.js';
import { signUp } from '../support/api.js';
import { openDevice } from '../support/browser.js';

const MAIN_PATHS =
  'dashboard bills tables staff stock alerts settings revenue profit cash loss-watch connection'.split(' ');

/** A long name, billions of rupiah, a loss, and names in other scripts. */
async function awkwardRestaurant(owner) {
  const restaurant = await owner.link({
    name: 'Rumah Makan Padang Sederhana Bintang Lima Cabang Jakarta Sel',
    currency: 'IDR',
    timeZone: 'Asia/Jakarta',
  });
  const lines = [
    { dishName: 'كبسة لحم بالمكسرات والزبيب', qty: 120, price: '18500000', costPrice: '16000000' },
    {
      dishName: '北京烤鸭配薄饼和甜面酱',
      qty: 64,
      price: '24750000',
      costPrice: '21000000',
      discountPct: 12.5,
    },
  ];
  const staffName = 'عبد الرحمن بن محمد الهاشمي';
  const events = [
    [
      'bill_paid',
      {
        id: 'a',
        number: 'INV-2026-000123456',
        tableId: '牡丹厅',
        waiterName: '王小明',
        total: '3606000000',
        lines,
      },
    ],
    [
      'bill_opened',
      {
        id: 'b',
        number: '2',
        tableId: 'Ruang keluarga lantai dua',
        waiterName: staffName,
        total: '1250000000',
      },
    ],
    ['bill_deleted', { id: 'c', number: '3', total: '2480000000', staffName, reason: '客人已经离开', lines }],
    ['expense_recorded', { id: 'x', amount: '5100000000', category: 'إيجار' }],
    ['cash_reported', { amount: '12480500000', counted: true, staffName }],
    ['shift_started', { id: 's', staffName, role: '服务员' }],
    [
      'stock_updated',
      {
        id: 'p',
        name: '特级茉莉花茶 (premium jasmine tea, loose leaf)',
        unit: 'kg',
        quantity: '-1250.125',
        minLevel: 5,
      },
    ],
  ];
  await restaurant.post([
    ...events.map((event) => restaurant.event(...event)),
    restaurant.event('bill_paid', { id: 'd', total: '12,50' }),
  ]);
  return restaurant;
}

/** Fills a server, and gives the stops: `{ name, path, owner?, before?, act? }`. */
export async function planTour(server, historyDays) {
  const [{ restaurant: grill }] = await prepareSamples(server, {}, historyDays);
  const other = await signUp(server);
  const [waiting, awkward, simple] = [
    await other.link({ name: 'Osteria Nove' }),
    await awkwardRestaurant(other),
    await other.link({ name: 'Corner Bistro' }),
  ];
  server.clock.advanceMinutes(-18);
  for (const type of ['discount_requested', 'dish_removed', 'write_off', 'bill_deleted'])
    await simple.send(type, NAMED_EVENTS.get(type));
  await simple.send('bill_paid', { id: 'b', total: '42.00' });
  server.clock.advanceMinutes(18);

  const at = (restaurant, path, name = path, more) => ({
    name,
    path: `restaurants/${restaurant.id}/${path}`,
    owner: restaurant.owner,
    ...more,
  });
  const firstAlert = async (type) => (await grill.read(`alerts?type=${type}`)).items[0];
  const press = (name) => (page) => page.getByRole('button', { name }).click();
  const reply = (answer) => (page) => page.route(`${server.url}${grill.path}/dashboard`, answer);
  const request = awkward.event('discount_requested', {
    billId: 'b',
    percent: 25,
    staffName: 'Ines',
    reason: 'Long wait',
    answerWithinSeconds: 120,
  });
  const { owner } = grill;
  return [
    { name: 'sign-in', path: 'sign-in', act: press(/^Sign in$/) },
    { name: 'create-account', path: 'create-account' },
    { name: 'sign-in-code', path: 'sign-in-code' },
    ...['restaurants', 'link', 'account'].map((path) => ({ name: path, path, owner })),
    { name: 'link-currency', path: 'link', owner, act: press('Currency') },
    {
      name: 'link-code',
      path: `link?restaurantId=${waiting.id}`,
      owner: other,
      async act(page) {
        await press('Regenerate code')(page);
        await press(/^Regenerate$/)(page);
        await page.getByTestId('link-code').waitFor();
      },
    },
    ...MAIN_PATHS.map((path) => at(grill, path)),
    at(grill, `bills?billId=${encodeURIComponent((await firstAlert('dish_removed')).refId)}`, 'bill-detail'),
    at(grill, `alerts?alertId=${(await firstAlert('bill_deleted')).id}`, 'alert-detail'),
    at(grill, `stock?productId=${(await firstAlert('write_off')).refId}`, 'product-detail'),
    at(grill, 'revenue?period=month', 'revenue-month'),
    at(grill, 'profit?period=week', 'profit-week'),
    at(grill, 'cash?date=2026-06-11', 'cash-past-day'),
    at(grill, 'loss-watch', 'loss-entries', { act: press('Write-offs') }),
    at(grill, 'settings', 'restaurant-details', { act: press('Restaurant details') }),
    { name: 'empty-restaurants', path: 'restaurants', owner: await signUp(server) },
    ...MAIN_PATHS.filter((path) => path !== 'settings').map((path) => at(waiting, path, `empty-${path}`)),
    { name: 'awkward-restaurants', path: 'restaurants', owner: other },
    ...MAIN_PATHS.filter((path) => path !== 'settings').map((path) => at(awkward, path, `awkward-${path}`)),
    at(simple, 'dashboard', 'state-delayed'),
    at(grill, 'dashboard', 'state-loading', { before: reply(() => {}), isLoading: true }),
    at(grill, 'dashboard', 'state-error', {
      before: reply((route) =>
        route.fulfill({
          status: 500,
          json: { error: { code: 'unexpected', message: 'Something went wrong on the server.' } },
        }),
      ),
    }),
    at(grill, 'tables', 'state-offline', {
      async act(page) {
        await page.context().setOffline(true);
        await page.getByText('Offline — showing').waitFor();
      },
    }),
    at(awkward, 'tables', 'state-banner', {
      async act(page) {
        await awkward.post(request);
        await page.getByText('stands at').waitFor();
        await page.getByRole('button', { name: 'Approve', disabled: false }).waitFor();
      },
    }),
  ];
}

/** Opens a stop on a fresh device, and hands `look` the settled page and what the console has complained of. */
export async function visit(browser, server, stop, deviceOptions, look) {
  const page = await openDevice(browser, server, {
    owner: stop.owner,
    serviceWorkers: 'block',
    reducedMotion: 'reduce',
    ...deviceOptions,
  });
  const complaints = [];
  page.on('pageerror', (error) => complaints.push(error.message));
  page.on(
    'console',
    (message) =>
      /error|warning/.test(message.type()) &&
      !/blocked by Playwright/.test(message.text()) &&
      complaints.push(message.text()),
  );
  const settle = async () => {
    await page.getByRole('heading', { level: 1, includeHidden: true }).last().waitFor();
    if (!stop.isLoading)
      await page.waitForFunction(
        () => ![...document.querySelectorAll('[role=progressbar]')].some((bar) => bar.checkVisibility()),
      );
    // Lists and charts measure themselves over a few frames.
    await page.waitForTimeout(250);
  };
  try {
    await stop.before?.(page);
    await page.goto(stop.path);
    await settle();
    if (stop.act) await stop.act(page).then(settle);
    return await look(page, complaints);
  } catch (error) {
    throw new Error(`${stop.name}: ${error.message}\n${complaints.join('\n')}`, { cause: error });
  } finally {
    await page.context().close();
  }
}
