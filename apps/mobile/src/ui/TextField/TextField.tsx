import { useId, useState, type ReactElement, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { useTranslation } from '@/copy';
import { usePalette } from '@/theme';

import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { useStyles } from './TextField.styles';

/** Give it `defaultValue`: setting `value` or `maxLength` breaks Japanese composition on iOS. */
interface ITextFieldProps extends Omit<TextInputProps, 'value' | 'maxLength' | 'style'> {
  label: string;
  /** Shown under the field, until there is an error. */
  hint?: string;
  error?: string;
  /** Hides the text, with a button to reveal it. */
  password?: boolean;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hint,
  error,
  password = false,
  ...input
}: ITextFieldProps): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const { t } = useTranslation();
  const noteId = useId();
  const [isRevealed, setIsRevealed] = useState(false);
  const hasError = Boolean(error);
  const note = error || hint;

  return (
    <View style={styles.field}>
      <AppText variant="noteStrong" tone="soft" aria-hidden>
        {label}
      </AppText>
      <View>
        <TextInput
          aria-label={label}
          aria-invalid={hasError}
          aria-describedby={note ? noteId : undefined}
          accessibilityHint={note}
          secureTextEntry={password && !isRevealed}
          autoCapitalize="none"
          autoCorrect={false}
          placeholderTextColor={palette.softInk}
          cursorColor={palette.accent}
          style={[styles.input, hasError && styles.invalid, password && styles.besideReveal]}
          {...input}
        />
        {password && (
          <IconButton
            icon={isRevealed ? 'eye-off' : 'eye'}
            label={t(isRevealed ? 'common.hidePassword' : 'common.showPassword')}
            tone="soft"
            onPress={() => setIsRevealed(!isRevealed)}
            style={styles.reveal}
          />
        )}
      </View>
      {note ? (
        <AppText
          id={noteId}
          role={hasError ? 'alert' : undefined}
          aria-live="polite"
          variant="note"
          tone={hasError ? 'problem' : 'soft'}
        >
          {note}
        </AppText>
      ) : null}
    </View>
  );
}
