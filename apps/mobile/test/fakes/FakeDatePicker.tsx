import { TextInput } from 'react-native';

/** A field labelled "date picker" or "time picker". Typing a value confirms it. */
export function FakeDatePicker({ isVisible, mode, value, onConfirm }) {
  return (
    isVisible && <TextInput aria-label={`${mode} picker`} onChangeText={onConfirm} value={value} />
  );
}
