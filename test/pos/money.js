// The till counts in whole cents, with none of the server's code, so that its books are an independent check.

export const centsText = (cents) => (cents / 100).toFixed(2);

export const totalCents = (lines) => lines.reduce((total, { dish, qty }) => total + dish.price * qty, 0);

export const linesAsSent = (lines, discountPct) =>
  lines.map(({ dish, qty, removed }, index) => ({
    id: String(index + 1),
    dishName: dish.name,
    qty,
    price: centsText(dish.price),
    discountPct: removed ? undefined : discountPct,
    removed,
    ...(dish.productId ? { productId: dish.productId } : { costPrice: centsText(dish.cost) }),
  }));
