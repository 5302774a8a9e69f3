import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipRow } from '../../../components/buttons/ChipRow';
import { MonthCalendar } from '../../../components/forms/MonthCalendar';
import { PickerBox } from '../../../components/forms/PickerBox';
import { Sheet } from '../../../components/overlays/Sheet';
import { currentDay, dayBefore } from '../../../domain/days';
import { useDraftField } from './useDraftField';

export function DateField(): ReactElement {
  const { t } = useTranslation();
  const { ref, frame, value, onChangeText: choose } = useDraftField('date');
  const today = currentDay();
  const nearby = [
    { day: today, title: t('review.today') },
    { day: dayBefore(today), title: t('review.yesterday') },
  ];

  const renderCalendar = (close: () => void) => (
    <Sheet title={t('common.calendar.title')} onClose={close}>
      <MonthCalendar
        chosen={value}
        latest={today}
        onChoose={day => {
          choose(day);
          close();
        }}
      />
    </Sheet>
  );

  return (
    <>
      <PickerBox
        ref={ref}
        frame={frame}
        icon="calendar-outline"
        shown={value && dayjs(value).format('D MMM YYYY')}
        renderSheet={renderCalendar}
      />
      <ChipRow
        chips={nearby.map(({ day, title }) => ({
          title,
          chosen: day === value,
          onPress: () => choose(day),
        }))}
      />
    </>
  );
}
