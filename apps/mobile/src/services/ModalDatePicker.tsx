import { DateTime } from 'luxon';
import type { ReactElement } from 'react';
import DateTimePickerModal from 'react-native-modal-datetime-picker';

import type { DatePickerProps } from './types';

export function ModalDatePicker({
  isVisible,
  mode,
  value,
  isDark,
  onConfirm,
  onCancel,
}: DatePickerProps): ReactElement {
  const isDate = mode === 'date';
  // The picker works in the phone's zone. No clock change falls at noon, or on this day in January.
  const shown = DateTime.fromISO(isDate ? `${value}T12:00` : `2025-01-15T${value}`);
  const format = isDate ? 'yyyy-MM-dd' : 'HH:mm';

  return (
    <DateTimePickerModal
      date={shown.toJSDate()}
      is24Hour
      isDarkModeEnabled={isDark}
      isVisible={isVisible}
      // iOS ignores is24Hour and goes by the locale.
      locale={isDate ? undefined : 'en_GB'}
      mode={mode}
      onCancel={onCancel}
      onConfirm={(date) =>
        onConfirm(DateTime.fromJSDate(date).toFormat(format, { locale: 'en-US' }))
      }
      themeVariant={isDark ? 'dark' : 'light'}
    />
  );
}
