import dayjs from 'dayjs';
import { chunk } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { dayOf } from '../../domain/days';
import { useFormStyles } from '../../styles/formStyles';
import { layout } from '../../styles/layoutStyles';
import type { Day } from '../../types/records';
import { GlyphButton } from '../buttons/GlyphButton';
import { Touchable } from '../buttons/Touchable';
import { Words } from '../Words';

// Always six weeks, so that the arrows stay under the thumb between months.
const CELLS = range(6 * 7);

interface Props {
  chosen: Day;
  /** The last day that can be chosen. */
  latest: Day;
  onChoose(day: Day): void;
}

export function MonthCalendar({
  chosen,
  latest,
  onChoose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useFormStyles();
  const [month, setMonth] = useState(dayjs(chosen || latest).startOf('month'));
  const weeks = chunk(
    CELLS.map(cell => month.startOf('week').add(cell, 'day')),
    7,
  );

  function renderDay(date: dayjs.Dayjs) {
    const day = dayOf(date);
    if (!date.isSame(month, 'month')) {
      return <View key={day} style={styles.day} />;
    }
    return (
      <Touchable
        key={day}
        aria-label={date.format('D MMMM YYYY')}
        disabled={day > latest}
        style={[styles.day, day === chosen && styles.dayChosen]}
        onPress={() => onChoose(day)}
      >
        <Words colour={day === chosen ? 'onPrimary' : 'text'}>
          {date.date()}
        </Words>
      </Touchable>
    );
  }

  return (
    <View>
      <View style={layout.row}>
        <GlyphButton
          icon="chevron-left"
          label={t('common.calendar.previous')}
          onPress={() => setMonth(month.subtract(1, 'month'))}
        />
        <Words
          kind="strong"
          aria-live="polite"
          style={[layout.fill, layout.centredText]}
        >
          {month.format('MMMM YYYY')}
        </Words>
        <GlyphButton
          icon="chevron-right"
          label={t('common.calendar.next')}
          disabled={!month.isBefore(latest, 'month')}
          onPress={() => setMonth(month.add(1, 'month'))}
        />
      </View>
      <View aria-hidden style={styles.sideBySide}>
        {weeks[0].map(date => (
          <Words
            key={date.day()}
            kind="tag"
            colour="quiet"
            style={styles.weekday}
          >
            {date.format('dd')}
          </Words>
        ))}
      </View>
      {weeks.map((week, row) => (
        <View key={row} style={styles.sideBySide}>
          {week.map(renderDay)}
        </View>
      ))}
    </View>
  );
}
