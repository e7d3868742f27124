import { Modal } from 'react-native';

import type { DatePickerProps } from '../../mobile/src/services/types';

/** Stands in for the phone's date picker with the browser's own date input. */
export function BrowserDatePicker(props: DatePickerProps) {
  return (
    <Modal transparent visible={props.isVisible} onRequestClose={props.onCancel} aria-label="Date">
      <form
        action={(formData) => props.onConfirm(String(formData.get('date')))}
        style={{
          margin: 'auto',
          padding: 24,
          display: 'grid',
          gap: 12,
          borderRadius: 16,
          background: 'Canvas',
          boxShadow: '0 0 0 100vmax #0008',
        }}
      >
        <input
          type="date"
          name="date"
          aria-label="Date"
          required
          defaultValue={props.date}
          min={props.minimumDate}
          max={props.maximumDate}
        />
        <button type="submit">{props.confirmLabel}</button>
        <button type="button" onClick={props.onCancel}>
          {props.cancelLabel}
        </button>
      </form>
    </Modal>
  );
}
