import { clsx } from 'clsx';
import { type ReactElement, type ReactNode, type Ref, useRef, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';
import { TYPOGRAPHY } from '../constants/tokens';
import { useColors, useScheme } from '../context/ThemeContext';
import { Field, type FieldProps, getInputBoxClass } from './Field';
import { Icon, type IconName } from './Icon';
import { getMaxFontScale, Text } from './Text';
import { useScrollToView } from './useScrollToView';

interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style' | 'className'> {
  ref?: Ref<TextInput>;
  icon?: IconName;
  /** Fixed text before the value, such as a currency code. */
  prefix?: string;
  /** An IconButton after the value. */
  trailing?: ReactNode;
  textVariant?: 'body' | 'row' | 'title';
}

export function TextField({
  label,
  labelAccessory,
  error,
  scrollRequestId,
  icon,
  prefix,
  trailing,
  textVariant = 'row',
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const colors = useColors();
  const scheme = useScheme();
  const scrollToView = useScrollToView();
  const boxRef = useRef<View>(null);
  const [isFocused, setIsFocused] = useState(false);
  // lineHeight is omitted because it shifts the text of a single-line input on iOS.
  const { fontFamily, fontSize } = TYPOGRAPHY[textVariant];

  return (
    <Field label={label} labelAccessory={labelAccessory} error={error} scrollRequestId={scrollRequestId}>
      <View ref={boxRef} className={getInputBoxClass({ hasError: Boolean(error), isFocused })}>
        {icon && <Icon name={icon} />}
        {prefix ? (
          <Text variant="row" color="muted">
            {prefix}
          </Text>
        ) : null}
        <TextInput
          aria-label={label}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={getMaxFontScale(textVariant)}
          placeholderTextColor={colors.muted}
          cursorColor={colors.accent}
          onFocus={(event) => {
            setIsFocused(true);
            scrollToView(boxRef);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          className={clsx('min-w-0 flex-1 self-stretch py-3.5', inputProps.multiline && 'min-h-[88px]')}
          style={{ fontFamily, fontSize, color: colors.text, outlineStyle: 'solid', outlineWidth: 0 }}
          {...inputProps}
        />
        {trailing && <View className="-mr-3">{trailing}</View>}
      </View>
    </Field>
  );
}
