import { parseISO } from 'date-fns/parseISO';
import { StyleSheet } from 'react-native';

import { AppText, Column, Eyebrow, Panel, Row } from '@/components/ui';
import { BORDER } from '@/constants/tokens';
import type { ForecastDay } from '@/db/review-queue';
import { useText } from '@/hooks/use-text';

const TALLEST_BAR = 50;

type Props = { days: ForecastDay[] };

export function ForecastChart({ days }: Props) {
  const { common, decks, review } = useText();
  const weekdays = new Intl.DateTimeFormat(common.locale, { weekday: 'short' });
  const busiest = Math.max(1, ...days.map(({ dueCount }) => dueCount));

  return (
    <Column gap="sm">
      <Eyebrow>{review.summary.comingUp}</Eyebrow>
      <Row gap="sm" style={styles.chart}>
        {days.map(({ date, dueCount }) => {
          const weekday = weekdays.format(parseISO(date));
          const height = 2 * BORDER.outline + (TALLEST_BAR * dueCount) / busiest;
          return (
            <Column
              key={date}
              grow
              gap="none"
              accessible
              role="img"
              aria-label={`${weekday}: ${decks.cardCount(dueCount)}`}
            >
              <AppText variant="small" colour="muted" centred>
                {dueCount}
              </AppText>
              <Panel fill="primary" style={[styles.bar, { height }]} />
              <AppText variant="small" colour="muted" centred numberOfLines={1}>
                {weekday}
              </AppText>
            </Column>
          );
        })}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  chart: { alignItems: 'flex-end' },
  bar: { padding: 0, borderRadius: 4, marginVertical: 2 },
});
