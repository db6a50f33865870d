/**
 * Gives a function that links a restaurant and sends it `[time, type, data]` steps.
 * "12:00" is on 12 June 2026, and "06-05 12:00" on another day.
 */
export const stepsSender = (owner) => async (steps) => {
  const restaurant = await owner.link();
  await restaurant.till.sendAll(
    steps.map(([time, type, data]) => restaurant.event(type, data, `2026-${time.padStart(11, '06-12 ')}`)),
  );
  return restaurant;
};
