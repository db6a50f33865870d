import { useState } from 'react';
import { TextInput } from 'react-native';
import { scaledText } from '../../../utils/textScale';
import { useTheme } from '../../../utils/theme';
import { AppText, Column, Icon, IconButton, Row } from '../../atoms';
import { useFieldStyles } from './styles';

/** A control with its label and `counter` above, and its error, or else its hint, below. */
export const Labelled = ({ label, counter, error, hint, children }) => (
  <Column gap={6}>
    {Boolean(label) && (
      <Row gap="sm">
        <AppText fill variant="label">
          {label}
        </AppText>
        {counter && (
          <AppText numeric variant="caption">
            {counter}
          </AppText>
        )}
      </Row>
    )}
    {children}
    {Boolean(error || hint) && (
      <AppText variant="caption" {...(error && { tone: 'danger', role: 'alert' })}>
        {error || hint}
      </AppText>
    )}
  </Column>
);

export function TextField({ label, counter, icon, suffix, error, hint, isSecret, onBlur, ...input }) {
  const [theme, styles] = [useTheme(), useFieldStyles()];
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <Labelled label={label} counter={counter} error={error} hint={hint}>
      <Row
        style={[
          styles.box,
          isFocused && (error ? styles.focusedInvalid : styles.focused),
          Boolean(error) && styles.invalid,
        ]}
      >
        {icon && <Icon name={icon} tone="title" />}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          autoCapitalize="none"
          autoCorrect={false}
          secureTextEntry={isSecret && !isRevealed}
          placeholderTextColor={theme.muted}
          style={scaledText([styles.input, input.multiline && styles.multiline])}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            onBlur?.();
          }}
          {...input}
        />
        {Boolean(suffix) && (
          <AppText numeric variant="label">
            {suffix}
          </AppText>
        )}
        {isSecret && (
          <IconButton
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={isRevealed ? 'Hide what I typed' : 'Show what I typed'}
            style={styles.action}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </Row>
    </Labelled>
  );
}

export const SearchField = ({ placeholder, ...props }) => (
  <TextField
    icon="search-outline"
    role="searchbox"
    aria-label={`Search: ${placeholder}`}
    placeholder={placeholder}
    enterKeyHint="search"
    maxLength={100}
    {...props}
  />
);
