// A labelled text field. A password can be shown, and long text is counted.

import type { LucideIcon } from 'lucide-react-native';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type Ref } from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type TextInputProps } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { faultText } from '../helpers/text';
import { useIsShortScreen } from '../hooks/useLayout';
import { createStyles } from '../theme/createStyles';
import { fonts, space } from '../theme/theme';
import { FieldFrame, useFieldStyles, type FieldFrameProps } from './FieldFrame';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { useTextScale } from './Text';

const LINE_HEIGHT = 20;

interface FieldProps extends FieldFrameProps, TextInputProps {
  icon?: LucideIcon;
  ref?: Ref<TextInput>;
}

export function Field({ label, error, hint, icon, ...input }: FieldProps) {
  const { t } = useTranslation();
  const { scheme, colours } = useTheme();
  const frame = useFieldStyles();
  const styles = useStyles();
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  // Only a minimum: a native multiline field grows with its text.
  const lines = useIsShortScreen() ? 2 : 3;
  const minHeight = lines * LINE_HEIGHT * useTextScale();
  const { multiline, maxLength, value = '' } = input;
  const count =
    multiline && maxLength ? `${value.length}/${maxLength}` : undefined;

  return (
    <FieldFrame label={label} error={error} hint={hint} counter={count}>
      <View
        style={[frame.box, error ? frame.invalid : focused && frame.focused]}
      >
        {icon && <Icon icon={icon} size={18} colour="muted" />}
        <TextInput
          aria-label={label}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={2}
          placeholderTextColor={colours.muted}
          {...input}
          secureTextEntry={input.secureTextEntry && !revealed}
          onFocus={event => {
            setFocused(true);
            input.onFocus?.(event);
          }}
          onBlur={event => {
            setFocused(false);
            input.onBlur?.(event);
          }}
          style={[
            styles.input,
            multiline && [styles.tall, { minHeight }],
            input.style,
          ]}
        />
        {input.secureTextEntry && (
          <View style={styles.reveal}>
            <IconButton
              icon={revealed ? EyeOff : Eye}
              label={t(revealed ? 'common.hideTyped' : 'common.showTyped')}
              variant="plain"
              onPress={() => setRevealed(!revealed)}
            />
          </View>
        )}
      </View>
    </FieldFrame>
  );
}

interface FormFieldProps<
  Values extends FieldValues,
  Output,
> extends FieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** A Field bound to one value of a react-hook-form form. */
export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  ...rest
}: FormFieldProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field
      {...rest}
      ref={field.ref}
      value={field.value ?? ''}
      error={faultText(fieldState.error)}
      onBlur={field.onBlur}
      onChangeText={text => {
        field.onChange(text);
        rest.onChangeText?.(text);
      }}
    />
  );
}

const useStyles = createStyles(colours => ({
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: space.md,
    fontFamily: fonts.regular,
    fontSize: 16,
    color: colours.text,
    // The box around it shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  tall: { marginVertical: 10, paddingVertical: 0, textAlignVertical: 'top' },
  reveal: { marginRight: -space.md },
}));
