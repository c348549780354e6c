import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import {
  TextInput as NativeTextInput,
  StyleSheet,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';
import { useTheme } from './theme';
import { typography, type TextVariant } from './tokens';

export interface TextInputProps extends NativeTextInputProps {
  variant?: TextVariant;
  ref?: Ref<NativeTextInput | null>;
}

/** A themed input without a frame. It sets no line height, which misaligns text on iOS. */
export function TextInput({ variant = 'bodyMedium', style, ...props }: TextInputProps): ReactNode {
  const { t } = useTranslation();
  const { colors, scheme } = useTheme();
  const { fontFamily, fontSize } = typography[variant];
  return (
    <NativeTextInput
      autoComplete="off"
      autoCorrect={false}
      returnKeyType="done"
      // The button above an iOS number pad otherwise has an English label.
      inputAccessoryViewButtonLabel={t('common.done')}
      submitBehavior="blurAndSubmit"
      keyboardAppearance={scheme}
      maxFontSizeMultiplier={2}
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.accent}
      style={[styles.input, { fontFamily, fontSize, color: colors.text }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  // The enclosing field shows the focus, so the input draws no outline of its own.
  input: { flex: 1, minWidth: 0, padding: 0, outlineStyle: 'solid', outlineWidth: 0 },
});
