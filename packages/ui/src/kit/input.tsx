import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { use, useEffect, useRef, useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { IconButton } from './button';
import { MaxFontScaleContext } from './font-scale';
import { Icon } from './icon';
import { Labelled, type Labels } from './labelled';
import { RevealContext, type ViewRef } from './reveal';
import { Text } from './text';
import { colors, control, size, space, type } from './theme';

interface BoxProps extends TextInputProps {
  invalid?: boolean;
  before?: ReactNode;
  unit?: string;
  button?: ReactNode;
}

/** A bare box to type in. It needs an `aria-label`. */
export function InputBox({ invalid, before, unit, button, style, ...input }: BoxProps) {
  const [focused, setFocused] = useState(false);
  const reveal = use(RevealContext);
  const maxFontScale = use(MaxFontScaleContext);
  const box = useRef<ViewRef>(null);

  // The keyboard and the docked action together can cover the field that was tapped.
  useEffect(() => {
    if (!focused) return;
    const shown = Keyboard.addListener('keyboardDidShow', () => box.current && reveal(box.current));
    return () => shown.remove();
  }, [focused, reveal]);

  return (
    <View ref={box} style={[styles.box, focused && styles.focused, invalid && styles.invalid]}>
      {before}
      <TextInput
        aria-invalid={invalid}
        maxFontSizeMultiplier={maxFontScale}
        placeholderTextColor={colors.softInk}
        autoCorrect={input.multiline ?? false}
        {...input}
        onFocus={() => setFocused(true)}
        onBlur={(event) => {
          setFocused(false);
          input.onBlur?.(event);
        }}
        style={[styles.input, input.multiline && styles.multiline, style]}
      />
      {unit ? (
        <Text color="softInk" style={styles.unit}>
          {unit}
        </Text>
      ) : null}
      {button ? <View style={styles.button}>{button}</View> : null}
    </View>
  );
}

export interface InputProps extends Labels, TextInputProps {
  unit?: string;
  /** An IconButton at the end of the box. */
  button?: ReactNode;
}

export function Input({ label, hint, error, secureTextEntry, ...input }: InputProps) {
  const [shown, setShown] = useState(false);
  return (
    <Labelled label={label} hint={hint} error={error}>
      <InputBox
        aria-label={label}
        invalid={Boolean(error)}
        secureTextEntry={secureTextEntry && !shown}
        autoCapitalize={secureTextEntry || input.inputMode === 'email' ? 'none' : undefined}
        button={
          secureTextEntry && (
            <IconButton
              label={shown ? 'Hide what is typed' : 'Show what is typed'}
              icon={shown ? EyeOff : Eye}
              onPress={() => setShown(!shown)}
            />
          )
        }
        {...input}
      />
    </Labelled>
  );
}

interface SearchProps {
  label: string;
  placeholder?: string;
  value: string;
  onChange(text: string): void;
  onSubmit?(): void;
}

export function SearchField({ label, placeholder, value, onChange, onSubmit }: SearchProps) {
  return (
    <InputBox
      role="searchbox"
      aria-label={label}
      placeholder={placeholder ?? label}
      autoCapitalize="none"
      enterKeyHint="search"
      value={value}
      onChangeText={onChange}
      onSubmitEditing={onSubmit}
      before={
        value === '' && (
          <View style={styles.lens}>
            <Icon of={Search} color="softInk" size={20} />
          </View>
        )
      }
      button={value ? <IconButton label="Clear" icon={X} onPress={() => onChange('')} /> : null}
    />
  );
}

const styles = StyleSheet.create({
  box: { ...control, flexDirection: 'row', alignItems: 'center' },
  focused: {
    borderColor: colors.blue,
    outlineColor: colors.blue,
    outlineStyle: 'solid',
    outlineWidth: size.edge,
  },
  invalid: { borderColor: colors.red, outlineColor: colors.red },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.target - 2 * size.edge,
    paddingHorizontal: space.m,
    fontSize: type.body.fontSize + 2,
    color: colors.ink,
    // The box around it shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 96, paddingVertical: space.m, textAlignVertical: 'top' },
  unit: { flexShrink: 0, marginLeft: -space.s, paddingRight: space.m },
  button: { margin: -size.edge },
  lens: { paddingLeft: space.m },
});
