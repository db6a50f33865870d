// Two made-up restaurants. Money is in cents.

const dish = ([name, price, cost, productId]) => ({ name, price, cost, productId });
const product = ([id, name, unit, minLevel, cost]) => ({ id, name, unit, minLevel, cost });
const tablesIn = (area, label, count) =>
  Array.from({ length: count }, (_, index) => ({
    id: `${label}-${index + 1}`.toLowerCase(),
    label: `${label} ${index + 1}`,
    area,
    seats: [4, 2, 4, 6][index % 4],
  }));

/** A crew is `[from hour, to hour, waiters, { other: role }]`. Together they cover the whole day. */
const crew = ([from, to, waiters, others]) => ({ from, to, waiters, others });

export const VENUES = {
  grill: {
    name: 'Harbour Grill',
    billsByHour: [4, 3, 3, 3, 3, 3, 3, 4, 4, 4, 4, 7, 12, 11, 5, 4, 4, 7, 12, 14, 12, 8, 5, 4],
    dishes: [
      ['Grilled octopus', 1950, 720],
      ['Seafood risotto', 2200, 690],
      ['Sea bass', 2400, 880],
      ['Moules frites', 1850, 560],
      ['Ribeye steak', 2900, 1180],
      ['Fish soup', 950, 260],
      ['Burrata salad', 1250, 410],
      ['Crème brûlée', 750, 160],
      ['Albariño, bottle', 2800, 940, 'albarino'],
    ].map(dish),
    drinks: [
      ['Sparkling water', 300, 55, 'water'],
      ['Pale ale', 480, 135, 'ale'],
      ['Espresso', 280, 35],
    ].map(dish),
    products: [
      ['mussels', 'Mussels', 'kg', 8, 850],
      ['lemons', 'Lemons', 'kg', 3, 240],
      ['bass', 'Sea bass', 'kg', 6, 1890],
      ['octopus', 'Octopus', 'kg', 4, 1650],
      ['ribeye', 'Ribeye', 'kg', 5, 3400],
      ['rice', 'Carnaroli rice', 'kg', 5, 420],
      ['cream', 'Crème fraîche', 'L', 4, 410],
      ['oil', 'Olive oil', 'L', 10, 890],
      ['potatoes', 'Potatoes', 'kg', 25, 110],
      ['burrata', 'Burrata', 'pcs', 12, 260],
      ['coffee', 'Coffee beans', 'kg', 3, 2100],
      ['albarino', 'Albariño', 'bottles', 18, 940],
      ['ale', 'Pale ale', 'bottles', 48, 135],
      ['water', 'Sparkling water', 'bottles', 60, 55],
    ].map(product),
    tables: [...tablesIn('Dining room', 'Table', 12), ...tablesIn('Terrace', 'Terrace', 6)],
    crews: [
      [0, 8, ['Noor', 'Pavel'], { Luis: 'Cook' }],
      [8, 16, ['Aiko', 'Ines', 'Jonas'], { Tomas: 'Cook', Mei: 'Cook', Greta: 'Manager' }],
      [16, 24, ['Marco', 'Zoë', 'Samir'], { Bruno: 'Cook', Ada: 'Cook', Lena: 'Host' }],
    ].map(crew),
    manager: 'Greta',
    // Deletes far more bills than the others, so that Loss watch has something to find.
    looseWaiter: 'Marco',
  },
  cafe: {
    name: 'Café Lumen',
    billsByHour: [3, 3, 3, 3, 3, 4, 7, 12, 14, 11, 9, 9, 12, 10, 7, 8, 8, 6, 4, 4, 3, 3, 3, 3],
    dishes: [
      ['Avocado toast', 950, 290],
      ['Shakshuka', 1100, 310],
      ['Croque monsieur', 850, 240],
      ['Pastel de nata', 240, 60, 'nata'],
      ['Carrot cake', 480, 110],
    ].map(dish),
    drinks: [
      ['Flat white', 380, 62],
      ['Espresso', 250, 35],
      ['Orange juice', 450, 120],
    ].map(dish),
    products: [
      ['coffee', 'Coffee beans', 'kg', 6, 2300],
      ['milk', 'Whole milk', 'L', 20, 115],
      ['oat', 'Oat drink', 'L', 12, 170],
      ['avocados', 'Avocados', 'pcs', 20, 130],
      ['eggs', 'Eggs', 'pcs', 90, 30],
      ['oranges', 'Oranges', 'kg', 15, 190],
      ['nata', 'Pastéis de nata', 'pcs', 30, 60],
    ].map(product),
    tables: [...tablesIn('Inside', 'Table', 8), ...tablesIn('Garden', 'Garden', 4)],
    crews: [
      [0, 7, ['Emil'], { Rosa: 'Baker' }],
      [7, 15, ['Clara', 'Yusuf', 'Nina'], { Théo: 'Barista' }],
      [15, 24, ['Oskar', 'Priya'], { Maja: 'Manager' }],
    ].map(crew),
    manager: 'Maja',
  },
};
