import jStat from 'jstat';

export const STAFF_MEASURES = ['deletions', 'removedDishes', 'discounts', 'refunds'];

/** The most often that a team with nothing amiss may have anyone marked. */
const FALSE_ALARM_RATE = 0.02;
const MIN_BILLS = 30;
const MIN_CASES = 5;
// Over many bills, a harmless difference such as working the bar would pass the test of chance alone.
const MIN_TIMES_TEAM_RATE = 2;

// If all were alike, each case would fall on this person with the chance of their share of the bills.
// This is the binomial tail: how likely they would then get this many of the cases, or more.
const chanceOf = ({ count, bills, restCount, restBills }) =>
  jStat.ibeta(bills / (bills + restBills), count, restCount + 1);

function standsOut(rate, comparisons) {
  const { count, bills, restCount, restBills } = rate;
  if (bills < MIN_BILLS || restBills < MIN_BILLS || count < MIN_CASES) return false;
  return (
    count / bills >= (MIN_TIMES_TEAM_RATE * restCount) / restBills &&
    chanceOf(rate) <= FALSE_ALARM_RATE / comparisons
  );
}

/**
 * Sets each person's counts beside the rest of the team's, and marks those that chance is unlikely to explain.
 * `people` are `{ bills, counts: { [measure]: bills affected } }`.
 */
export function compareWithTeam(people) {
  const total = (valueOf) => people.reduce((sum, person) => sum + valueOf(person), 0);
  const teamBills = total(({ bills }) => bills);
  const teamCounts = Object.fromEntries(
    STAFF_MEASURES.map((measure) => [measure, total(({ counts }) => counts[measure] ?? 0)]),
  );
  const comparisons = people.filter(({ bills }) => bills >= MIN_BILLS).length * STAFF_MEASURES.length;

  return people.map(({ counts, ...person }) => {
    const rates = STAFF_MEASURES.map((measure) => {
      const count = counts[measure] ?? 0;
      const rate = {
        measure,
        count,
        bills: person.bills,
        restCount: teamCounts[measure] - count,
        restBills: teamBills - person.bills,
      };
      return { ...rate, worthALook: standsOut(rate, comparisons) };
    });
    return { ...person, rates, worthALook: rates.some(({ worthALook }) => worthALook) };
  });
}
