import { useState } from 'react';
import { Column, Toggle } from '../../../../components/atoms';
import { ListRow, TextField } from '../../../../components/molecules';
import { useIsOffline } from '../../../../sync/connection';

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

/** A number that is checked by `rule`, and saved on Enter or on leaving the field. */
export function NumberSetting({ value, rule, onChange, ...field }) {
  const [draft, setDraft] = useState(null);
  const [error, setError] = useState(null);

  function finish() {
    if (draft === null) return;
    const result = rule.safeParse(draft);
    setError(result.error?.issues[0].message);
    if (!result.success) return;
    setDraft(null);
    onChange(result.data);
  }

  return (
    <UnderRow>
      <TextField
        inputMode="decimal"
        selectTextOnFocus
        readOnly={useIsOffline()}
        value={draft ?? String(value)}
        error={error}
        onChangeText={setDraft}
        onBlur={finish}
        {...field}
      />
    </UnderRow>
  );
}
