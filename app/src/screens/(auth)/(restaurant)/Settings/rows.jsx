import { useState } from 'react';
import { Column, Toggle } from '../../../../components/atoms';
import { ListRow, TextField } from '../../../../components/molecules';
import { useIsOffline } from '../../../../sync/connection';
import { useDraft } from '../../../../utils/useDraft';

export const ToggleRow = ({ isOn, onChange, ...row }) => (
  <ListRow {...row}>
    <Toggle label={row.title} value={isOn} disabled={useIsOffline()} onChange={onChange} />
  </ListRow>
);

/** What belongs to the row above, lined up with its text. */
export const UnderRow = ({ children }) => (
  <Column gap="sm" style={{ paddingLeft: 48, paddingBottom: 12 }}>
    {children}
  </Column>
);

/** A number that is checked by `rule`, and saved as it is typed. If it turns out wrong, the old one is put back. */
export function NumberSetting({ value, rule, onChange, ...field }) {
  const [error, setError] = useState(null);
  const [valueBefore, setValueBefore] = useState(value);
  const { draft, type, flush, discard } = useDraft((typed) => {
    const result = rule.safeParse(typed);
    setError(result.error?.issues[0].message);
    if (result.success) onChange(result.data);
    else if (value !== valueBefore) onChange(valueBefore);
  });
  if (draft === null && value !== valueBefore) setValueBefore(value);

  function finish() {
    flush();
    if (rule.safeParse(draft).success) discard();
  }

  return (
    <UnderRow>
      <TextField
        inputMode="decimal"
        selectTextOnFocus
        readOnly={useIsOffline()}
        value={draft ?? String(value)}
        error={error}
        onChangeText={type}
        onBlur={finish}
        {...field}
      />
    </UnderRow>
  );
}
