import type { ReactNode, Ref } from "react";
import { StyleSheet, TextInput, View, type TextInputProps } from "react-native";

import { themed, usePalette } from "@/design/theming";
import { space, TOUCH } from "@/design/tokens";

import { FieldError } from "./FieldError";

interface TextFieldProps extends TextInputProps {
  label: string;
  error?: string;
  ref?: Ref<TextInput>;
}

/** Has no frame of its own: put it in a card. */
export function TextField({ label, error, style, ...rest }: TextFieldProps): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <View style={[styles.field, Boolean(error) && styles.withError]}>
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        placeholder={label}
        placeholderTextColor={palette.softInk}
        cursorColor={palette.brand}
        keyboardAppearance={palette.scheme}
        {...rest}
        style={[styles.input, style]}
      />
      <FieldError message={error} />
    </View>
  );
}

const useStyles = themed((palette) =>
  StyleSheet.create({
    field: { paddingHorizontal: 14, paddingVertical: space.hair },
    withError: { gap: space.snug, paddingBottom: space.cozy },
    input: {
      minHeight: TOUCH,
      paddingHorizontal: 0,
      paddingVertical: space.cozy,
      fontSize: 16,
      color: palette.ink,
    },
  }),
);
