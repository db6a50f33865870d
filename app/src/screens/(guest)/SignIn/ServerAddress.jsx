import { useState } from 'react';
import { z } from 'zod';
import { Button } from '../../../components/atoms';
import { FormDialog, FormField } from '../../../components/molecules';
import { serverUrl, usePreferences } from '../../../sync/preferences';
import { useApiForm } from '../../../utils/useApiForm';
import { checkServer } from '../api';

const ADDRESS = /^(https?:\/\/)?([^\s/]+)(\/\S*)?$/;

// "Tillsight.example.com/app/" means https://tillsight.example.com.
const addressField = z
  .string()
  .trim()
  .toLowerCase()
  .regex(ADDRESS, 'Enter an address, such as tillsight.example.com.')
  .transform((text) => text.replace(ADDRESS, (_, scheme = 'https://', host) => scheme + host));

function AddressDialog({ onChange, onClose }) {
  async function save({ address }) {
    await checkServer(address);
    usePreferences.setState({ serverUrl: address });
    onChange();
    onClose();
  }
  const form = useApiForm({ address: addressField }, save, { address: serverUrl() ?? '' });
  return (
    <FormDialog title="Your Tillsight server" label="Use this server" form={form} onClose={onClose}>
      <FormField
        form={form}
        name="address"
        label="Server address"
        icon="server-outline"
        inputMode="url"
        hint="Ask whoever runs Tillsight for you."
      />
    </FormDialog>
  );
}

export function ServerAddress({ onChange }) {
  const [isOpen, setIsOpen] = useState(!serverUrl());
  return (
    <>
      <Button
        kind="plain"
        tone="muted"
        icon="server-outline"
        label={serverUrl() ? `Server: ${serverUrl().replace('https://', '')}` : 'Choose a server'}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <AddressDialog onChange={onChange} onClose={() => setIsOpen(false)} />}
    </>
  );
}
