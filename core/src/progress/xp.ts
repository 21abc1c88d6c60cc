const XP_RATES = {
  review: { each: 1, dailyCap: 100 },
  tutor: { each: 2, dailyCap: 40 },
  listening: { each: 10, dailyCap: Infinity },
  story: { each: 15, dailyCap: Infinity },
  pronunciation: { each: 5, dailyCap: Infinity },
};

export type XpSource = keyof typeof XP_RATES;

/** What one day's activities of a source pay in all. A review's activities are distinct cards. */
export function xpForDay(source: XpSource, activities: number): number {
  const { each, dailyCap } = XP_RATES[source];
  return Math.min(activities * each, dailyCap);
}
