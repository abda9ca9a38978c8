import type { TextFieldProps } from '@/components/molecules';

export const emailInput: TextFieldProps = {
  label: 'E-mail',
  placeholder: 'you@department.org',
  keyboardType: 'email-address',
  autoCapitalize: 'none',
  autoComplete: 'username',
  autoCorrect: false,
};
