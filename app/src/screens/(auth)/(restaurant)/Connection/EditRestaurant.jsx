import { dayStartHourField } from '@tillsight/core/fields';
import { MAX_DAY_START_HOUR } from '@tillsight/core/limits';
import { dotted } from '@tillsight/core/text';
import {
  Dialog,
  DialogButtons,
  Form,
  FormField,
  ListRow,
  Notice,
  SelectField,
} from '../../../../components/molecules';
import { useIsOffline } from '../../../../sync/connection';
import { hourLabel } from '../../../../utils/time';
import { useApiForm } from '../../../../utils/useApiForm';
import { useDialog } from '../../../../utils/useDialog';
import { changeRestaurant } from '../../LinkRestaurant/api';
import { DETAIL_FIELDS, DetailFields, WithChoices } from '../../LinkRestaurant/details';
import { useRestaurant } from '../context';

const START_HOURS = Array.from({ length: MAX_DAY_START_HOUR + 1 }, (_, hour) => ({
  value: hour,
  label: hour ? hourLabel(hour) : 'Midnight',
}));

function DetailsForm({ choices, onClose }) {
  const { id, name, currency, timeZone, dayStartHour } = useRestaurant();
  const fields = { ...DETAIL_FIELDS, dayStartHour: dayStartHourField };
  const form = useApiForm(fields, (details) => changeRestaurant(id, details).then(onClose), {
    name,
    currency,
    timeZone,
    dayStartHour,
  });
  const refiles = form.watch('timeZone') !== timeZone || form.watch('dayStartHour') !== dayStartHour;
  return (
    <Form
      form={form}
      actions={<DialogButtons label="Save" isBusy={form.isBusy} onPress={form.submit} onClose={onClose} />}
    >
      <DetailFields
        form={form}
        choices={choices}
        currencyHint="Changing it converts nothing: the numbers stay as they are."
      />
      <FormField
        form={form}
        as={SelectField}
        name="dayStartHour"
        label="The day starts at"
        icon="moon-outline"
        options={START_HOURS}
        hint="Open late? A later start keeps the night with its evening."
      />
      <Notice
        tone="warning"
        text={
          refiles &&
          'All past days will be worked out again. A long history takes minutes, and the till waits meanwhile.'
        }
      />
    </Form>
  );
}

const DetailsDialog = ({ onClose }) => (
  <Dialog holdsTyping title="Restaurant details" onClose={onClose}>
    <WithChoices>{(choices) => <DetailsForm choices={choices} onClose={onClose} />}</WithChoices>
  </Dialog>
);

export function EditRestaurantRow() {
  const { name, currency, timeZone, dayStartHour } = useRestaurant();
  const [dialog, open] = useDialog(DetailsDialog);
  const subtitle = dotted(
    name,
    currency,
    timeZone,
    dayStartHour > 0 && `days from ${hourLabel(dayStartHour)}`,
  );
  return (
    <>
      <ListRow
        icon="storefront-outline"
        title="Restaurant details"
        subtitle={subtitle}
        disabled={useIsOffline()}
        onPress={open}
      />
      {dialog}
    </>
  );
}
