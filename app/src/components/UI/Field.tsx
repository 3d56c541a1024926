import {
  useLayoutEffect,
  useReducer,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { usePalette } from '../../hooks/usePalette';
import { useText } from '../../hooks/useText';
import type { Bound } from '../../types/forms';
import { IconButton } from './Button';
import { FieldFrame, useFieldStyles, type FrameProps } from './FieldFrame';
import { View } from './Primitives';

interface Props extends FrameProps, Bound<string>, Omit<TextInputProps, 'onChange' | 'value'> {
  trail?: ReactNode;
  ref?: Ref<TextInput>;
}

export function Field({
  label,
  unlabelled,
  icon,
  hint,
  error,
  value,
  onChange,
  describe,
  trail,
  low,
  ...input
}: Props): ReactElement {
  describe?.(label, String);
  const styles = useFieldStyles();
  const [focused, setFocused] = useState(false);
  // In a dialog, `value` follows a keystroke one render late. A phone's input would be set back to
  // the old text for that render, and lose its caret.
  const justTyped = useRef<string>(undefined);
  const [, redraw] = useReducer((count: number) => count + 1, 0);
  useLayoutEffect(() => {
    const isAhead = (justTyped.current ?? value) !== value;
    justTyped.current = undefined;
    if (isAhead) redraw();
  });

  function type(text: string): void {
    justTyped.current = text;
    redraw();
    onChange(text);
  }

  return (
    <FieldFrame {...{ label, unlabelled, icon, hint, error, focused, low }}>
      <TextInput
        {...input}
        aria-label={label}
        aria-invalid={!!error}
        value={justTyped.current ?? value}
        onChangeText={type}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        placeholderTextColor={usePalette().quiet}
        style={[styles.input, low && styles.lowInput, input.multiline && styles.tall]}
      />
      {trail && <View style={low && { marginVertical: -1 }}>{trail}</View>}
    </FieldFrame>
  );
}

export function SearchField(props: Props): ReactElement {
  const t = useText();
  return (
    <Field
      unlabelled
      icon="search"
      placeholder={props.label}
      autoCorrect={false}
      autoCapitalize="none"
      autoComplete="off"
      maxLength={80}
      enterKeyHint="search"
      trail={
        props.value !== '' && (
          <IconButton
            icon="close-circle"
            tone="quiet"
            label={t('common.clearSearch')}
            onPress={() => props.onChange('')}
          />
        )
      }
      {...props}
    />
  );
}

/** Its form must have no `draft`, which would store what is typed. */
export function PasswordField({ isNew, ...props }: Props & { isNew?: boolean }): ReactElement {
  const t = useText();
  const [isShown, setShown] = useState(false);
  return (
    <Field
      icon="lock-closed-outline"
      secureTextEntry={!isShown}
      autoCorrect={false}
      spellCheck={false}
      autoCapitalize="none"
      autoComplete={isNew ? 'new-password' : 'current-password'}
      hint={isNew ? t('profile.passwordHint') : undefined}
      trail={
        <IconButton
          icon={isShown ? 'eye-off-outline' : 'eye-outline'}
          tone="quiet"
          label={t(isShown ? 'profile.hidePassword' : 'profile.showPassword')}
          onPress={() => setShown(!isShown)}
        />
      }
      {...props}
    />
  );
}
