import { leagueWeekAt, type LocalDate, type User } from '@wordwren/core';
import { max } from 'date-fns/max';

import { localDateIn } from '../clock';

/** Where each date begins first. A traveller's device may be ahead of their account's zone. */
const EARLIEST_ZONE = 'Pacific/Kiritimati';

/** The Monday that names the league week. */
export function weekStartAt(moment: Date): LocalDate {
  return localDateIn('UTC', leagueWeekAt(moment).startsAt);
}

/** The dates on which the user can really have reviewed so far this week, whatever a device says. */
export function plausibleReviewDates(user: User, now: Date): { from: LocalDate; to: LocalDate } {
  return {
    from: localDateIn(user.timezone, max([leagueWeekAt(now).startsAt, user.createdAt])),
    to: localDateIn(EARLIEST_ZONE, now),
  };
}
