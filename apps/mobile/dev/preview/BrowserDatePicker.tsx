import type { ReactNode } from 'react';

import type { DatePickerProps } from '@/services/types';

function showModal(dialog: HTMLDialogElement | null): void {
  dialog?.showModal();
}

export function BrowserDatePicker({
  isVisible,
  mode,
  value,
  isDark,
  onConfirm,
  onCancel,
}: DatePickerProps): ReactNode {
  if (!isVisible) return null;

  return (
    <dialog onCancel={onCancel} ref={showModal} style={{ colorScheme: isDark ? 'dark' : 'light' }}>
      <form
        action={(form) => onConfirm(String(form.get('value')))}
        style={{ display: 'flex', gap: 8 }}
      >
        <input
          aria-label={`${mode} picker`}
          defaultValue={value}
          name="value"
          required
          type={mode}
        />
        <button onClick={onCancel} type="button">
          Cancel
        </button>
        <button>OK</button>
      </form>
    </dialog>
  );
}
