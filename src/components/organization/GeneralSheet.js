import { useGetTimeZonesQuery } from '../../services/organization.service';
import { FormSheet } from '../form/FormSheet';
import { InputField } from '../form/InputField';
import { QueryState } from '../ui/QueryState';
import { TimeZoneField } from './TimeZoneField';
import { useOrganizationForm } from './useOrganizationForm';

const ZONE_HINT = 'It decides when a day begins. Hours already logged stay as they are.';

export function GeneralSheet({ organization: { name, timeZone }, onClose }) {
  const timeZones = useGetTimeZonesQuery();
  const form = useOrganizationForm({ initialValues: { name, timeZone }, done: 'Saved', onClose });
  return (
    <FormSheet title="Name and time zone" form={form} submitLabel="Save" onClose={onClose}>
      <InputField name="name" label="Organization name" />
      <QueryState query={timeZones}>
        {zones => <TimeZoneField zones={zones} hint={ZONE_HINT} />}
      </QueryState>
    </FormSheet>
  );
}
