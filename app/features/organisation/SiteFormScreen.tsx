import { useNavigation } from '@react-navigation/native';
import { object } from 'yup';

import type { Site } from '../../api/schema';
import {
  ListItemScreen,
  RemoveButton,
  Screen,
  StepperField,
  SubmitButton,
  TextField,
} from '../../components';
import { useApi, useApiForm } from '../../hooks';
import type { ScreenProps } from '../../navigation/types';
import { createNameSchema } from '../../utils/validation';
import { PositionField } from './components/PositionField';
import { DEFAULT_RADIUS_M, RADIUS_M } from './geofence';
import { useSites } from './queries';

const SCHEMA = object({
  name: createNameSchema('Enter a name for the site'),
  position: object().required('Tap the map or use your position to place the pin'),
});

function SiteForm({ site, sites }: { site?: Site; sites: Site[] }) {
  const api = useApi();
  const navigation = useNavigation();
  const form = useApiForm({
    initialValues: {
      name: site?.name ?? '',
      position: site ? { lat: site.lat, lng: site.lng } : null,
      radius_m: site?.radius_m ?? DEFAULT_RADIUS_M,
    },
    schema: SCHEMA,
    submit: ({ position, ...values }, id) => {
      if (!position) throw new Error('position is null after validation');
      const body = { ...values, ...position };
      return site
        ? api.put('/sites/{id}', { path: { id: site.id }, body })
        : api.post('/sites', { body: { ...body, id } });
    },
    successMessage: 'Site saved',
    onSuccess: () => navigation.goBack(),
  });

  return (
    <Screen
      title={site ? 'Edit site' : 'New site'}
      footer={<SubmitButton form={form} label="Save site" />}
    >
      <TextField
        {...form.bindField('name')}
        label="Name"
        placeholder="Head office"
        autoCapitalize="words"
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
      />
      <PositionField
        {...form.bindField('position')}
        radiusM={form.values.radius_m}
        landmarks={sites}
      />
      <StepperField
        {...form.bindField('radius_m')}
        {...RADIUS_M}
        label="Radius"
        unit="m"
        hint="A clock-in inside the circle counts as on site."
      />
      {site && (
        <RemoveButton
          verb="Archive"
          noun="site"
          form={form}
          message="It will no longer count as a place to clock in. Past records keep its name."
          request={() => api.delete('/sites/{id}', { path: { id: site.id } })}
        />
      )}
    </Screen>
  );
}

/** Edits the site with `siteId`, or creates one. */
export function SiteFormScreen({ route }: ScreenProps<'SiteForm'>) {
  const query = useSites();
  const sites = query.data ?? [];
  const siteId = route.params?.siteId;
  if (!siteId) return <SiteForm sites={sites} />;
  return (
    <ListItemScreen title="Edit site" query={query} id={siteId}>
      {(site) => <SiteForm site={site} sites={sites} />}
    </ListItemScreen>
  );
}
