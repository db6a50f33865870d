import { searchKey } from '@tillsight/core/text';
import { useState } from 'react';
import { AppText, Column, Icon, Touchable } from '../../atoms';
import { Dialog } from '../Dialog';
import { ListRow } from '../ListRow';
import { Labelled, SearchField } from '../TextField';
import { useFieldStyles } from '../TextField/styles';

const SEARCH_FROM = 25;
const MOST_SHOWN = 60;

const plain = (text) =>
  searchKey(text)
    .replace(/[\s_/]+/g, ' ')
    .trim();

/** Picks one of `options`, each `{ value, label, detail?, icon?, tone? }`. A long list can be searched. */
export function OptionDialog({ title, options, value, onChange, onClose, placeholder = 'Name', children }) {
  const [search, setSearch] = useState('');
  const matches = options.filter(({ label, detail = '' }) =>
    plain(`${label} ${detail}`).includes(plain(search)),
  );
  const isLong = options.length >= SEARCH_FROM;
  if (isLong) matches.sort((a, b) => (b.value === value) - (a.value === value));

  function choose(option) {
    onClose();
    onChange(option.value);
  }

  const chooseFirst = () => matches[0] && choose(matches[0]);
  return (
    <Dialog
      title={title}
      onClose={onClose}
      top={
        isLong && (
          <SearchField
            autoFocus
            placeholder={placeholder}
            value={search}
            onChangeText={setSearch}
            onSubmitEditing={chooseFirst}
          />
        )
      }
    >
      <Column style={isLong && { minHeight: 320 }}>
        {matches.slice(0, MOST_SHOWN).map((option) => (
          <ListRow
            key={String(option.value)}
            icon={option.icon}
            tone={option.tone}
            title={option.label}
            subtitle={option.detail}
            lines={2}
            hasChevron={false}
            onPress={() => choose(option)}
          >
            {option.value === value && <Icon name="checkmark-circle" tone="primary" size={22} />}
          </ListRow>
        ))}
        {matches.length === 0 && <AppText tone="muted">Nothing matches “{search}”.</AppText>}
        {matches.length > MOST_SHOWN && (
          <AppText variant="caption">Search to find the other {matches.length - MOST_SHOWN}.</AppText>
        )}
      </Column>
      {children}
    </Dialog>
  );
}

export function SelectField({ label, icon, error, hint, disabled, ...choice }) {
  const styles = useFieldStyles();
  const [isOpen, setIsOpen] = useState(false);
  const chosen = choice.options.find(({ value }) => value === choice.value)?.label ?? choice.value;
  return (
    <Labelled label={label} error={error} hint={hint}>
      <Touchable
        aria-label={`${label}: ${chosen}`}
        disabled={disabled}
        style={[styles.box, Boolean(error) && styles.invalid]}
        onPress={() => setIsOpen(true)}
      >
        {icon && <Icon name={icon} tone="title" />}
        <AppText fill>{chosen}</AppText>
        <Icon name="chevron-down" size={16} />
      </Touchable>
      {isOpen && <OptionDialog title={label} onClose={() => setIsOpen(false)} {...choice} />}
    </Labelled>
  );
}
