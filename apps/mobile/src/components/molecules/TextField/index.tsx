import type { ReactNode, Ref } from 'react';
import { type TextInput as NativeTextInput, StyleSheet, View } from 'react-native';
import { TextInput, type TextInputProps } from 'react-native-paper';

import { radius, size, space } from '@/assets/theme';
import { AppText, Column, FieldError } from '@/components/atoms';
import { useColors, useThemeName } from '@/context/ThemeContext';

export type TextFieldProps = Omit<TextInputProps, 'error' | 'label' | 'ref'> & {
  label: string;
  error?: string;
  /** Quiet text under the field, such as a count of characters. */
  hint?: string;
  /** An icon button inside the field's far end. */
  accessory?: ReactNode;
  ref?: Ref<NativeTextInput>;
};

export function TextField({ label, error, hint, accessory, ...input }: TextFieldProps): ReactNode {
  const colors = useColors();
  const themeName = useThemeName();

  return (
    <Column gap="xs">
      <AppText variant="label">{label}</AppText>
      <View style={styles.field}>
        <TextInput
          aria-label={label}
          contentStyle={[
            input.multiline && styles.multiline,
            accessory !== undefined && styles.besideAccessory,
          ]}
          error={error !== undefined}
          keyboardAppearance={themeName}
          mode="outlined"
          outlineStyle={styles.outline}
          style={{ backgroundColor: colors.card }}
          {...input}
        />
        <View style={styles.accessory}>{accessory}</View>
      </View>
      <FieldError message={error} />
      {hint !== undefined && (
        <AppText tone="quiet" variant="caption">
          {hint}
        </AppText>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  field: { justifyContent: 'center' },
  outline: { borderRadius: radius.field },
  multiline: { minHeight: 88, maxHeight: 176, paddingTop: space.md, paddingBottom: space.md },
  besideAccessory: { paddingRight: size.target + space.sm },
  accessory: { position: 'absolute', right: space.xs },
});
