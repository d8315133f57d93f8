import { useNavigation } from '@react-navigation/native';
import { useContext, useState, type ReactNode } from 'react';

import { getBookedDays, getNextDayMark } from '../../../../domain/availability';
import { isWalkerOnly, type Caregiver } from '../../../../domain/caregiver';
import { AppError } from '../../../../domain/errors';
import { toDay, type Day } from '../../../../domain/time';
import { OwnCaregiverLoader } from '../../../components/caregiver/OwnCaregiverLoader';
import { RunningOutNotice } from '../../../components/caregiver/RunningOutNotice';
import { Button } from '../../../components/ui/Button';
import { Notice } from '../../../components/ui/Notice';
import { Page } from '../../../components/ui/Page';
import { IsTabScreenContext } from '../../../components/ui/pageContext';
import { useServerTime } from '../../../hooks/useServerTime';
import { useToast } from '../../../hooks/useToast';
import { availabilityText as text } from '../../../i18n/availability';
import { commonText } from '../../../i18n/common';
import { AvailabilityCalendar } from '../components/AvailabilityCalendar';
import { SelectionButtons } from '../components/SelectionButtons';
import { SelectionControls } from '../components/SelectionControls';
import { addRangeEndpoint, INITIAL_SELECTIONS, listSelectedDays } from '../daySelection';
import { BookedDaySheet } from './BookedDaySheet';
import { useDayMarks } from './useDayMarks';

const title = commonText.tabs.Calendar;

interface AvailabilityEditorProps {
  caregiver: Caregiver;
  dataAgeLabel: ReactNode;
}

function AvailabilityEditor({ caregiver, dataAgeLabel }: AvailabilityEditorProps) {
  const { profile, availability } = caregiver;
  const navigation = useNavigation();
  const isSetupStep = !useContext(IsTabScreenContext);
  const { showToast, showError } = useToast();
  const today = toDay(useServerTime());
  const { getDayMark, saveDayMarks } = useDayMarks(availability.days);
  const [selection, setSelection] = useState(INITIAL_SELECTIONS.day);
  const [sheetDay, setSheetDay] = useState<Day | null>(null);

  const selectedDays = listSelectedDays(selection, today);
  const bookedDays = getBookedDays(Object.values(availability.holds));

  function handleDayPress(day: Day) {
    if (selection.mode === 'range') setSelection(addRangeEndpoint(selection, day));
    else if (bookedDays.has(day)) setSheetDay(day);
    else saveDayMarks([day], getNextDayMark(profile, getDayMark(day)));
  }

  function markSelectedDays(available: boolean) {
    const days = selectedDays.filter((day) => available || !bookedDays.has(day));
    if (days.length === 0) return showError(new AppError('dayBooked'));

    const confirmation = available
      ? text.opened(days.length)
      : text.closed(days.length, selectedDays.length - days.length);
    saveDayMarks(days, available, () => showToast({ text: confirmation }));
    setSelection(INITIAL_SELECTIONS.day);
  }

  return (
    <Page
      title={title}
      footer={
        selectedDays.length > 0 ? (
          <SelectionButtons dayCount={selectedDays.length} onMark={markSelectedDays} />
        ) : (
          isSetupStep && <Button label={text.done} onPress={navigation.goBack} />
        )
      }
    >
      {dataAgeLabel}
      <SelectionControls selection={selection} onChange={setSelection} />
      <AvailabilityCalendar
        caregiver={caregiver}
        today={today}
        selectedDays={selectedDays}
        bookedDays={bookedDays}
        getDayMark={getDayMark}
        onDayPress={selection.mode === 'weekdays' ? undefined : handleDayPress}
      />
      {/* Below the calendar, so that its appearance does not move the days between two taps. */}
      {selection.mode !== 'weekdays' && (
        <RunningOutNotice
          caregiver={caregiver}
          today={today}
          onOpenDates={() => setSelection(INITIAL_SELECTIONS.weekdays)}
        />
      )}
      <Notice tone="neutral" text={isWalkerOnly(profile) ? text.walksNote : text.staysNote} />
      {sheetDay !== null && (
        <BookedDaySheet
          caregiver={caregiver}
          day={sheetDay}
          isMarkedAvailable={getDayMark(sheetDay) === true}
          onMarkAvailable={() => {
            saveDayMarks([sheetDay], true, () => showToast({ text: text.opened(1) }));
            setSheetDay(null);
          }}
          onClose={() => setSheetDay(null)}
        />
      )}
    </Page>
  );
}

export function AvailabilityScreen() {
  return (
    <OwnCaregiverLoader title={title}>
      {(documents, dataAgeLabel) => (
        <AvailabilityEditor caregiver={documents} dataAgeLabel={dataAgeLabel} />
      )}
    </OwnCaregiverLoader>
  );
}
