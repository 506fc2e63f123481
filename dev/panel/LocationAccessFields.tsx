import { useEffect, useState } from 'react';

import { Field, SegmentedControl, SwitchField } from '../../app/components';
import { useRuntime } from '../../app/hooks';
import type { LocationAccess } from '../../app/services/location';
import type { PermissionStatus } from '../../app/services/permission';
import type { FakeLocation } from '../services/location';

const PERMISSION_OPTIONS: { value: PermissionStatus; label: string }[] = [
  { value: 'requestable', label: 'Not asked' },
  { value: 'granted', label: 'Allowed' },
  { value: 'blocked', label: 'Denied' },
];

/** The location switches and permissions of the phone's settings. */
export function LocationAccessFields({ location }: { location: FakeLocation }) {
  const { duty } = useRuntime();
  const [access, setAccess] = useState<LocationAccess>();
  useEffect(() => void location.getAccess().then(setAccess), [location]);

  async function changeAccess(changes: Partial<LocationAccess>) {
    location.setAccess(changes);
    setAccess(await location.getAccess());
    await duty.synchronise();
  }

  if (!access) return null;
  return (
    <>
      <SwitchField
        label="Location services"
        value={access.isServiceEnabled}
        onChange={(isServiceEnabled) => changeAccess({ isServiceEnabled })}
      />
      <SwitchField
        label="Precise location"
        value={access.isPrecise}
        onChange={(isPrecise) => changeAccess({ isPrecise })}
      />
      <Field label="Location while using the app">
        <SegmentedControl
          options={PERMISSION_OPTIONS}
          value={access.foreground}
          onChange={(foreground) => changeAccess({ foreground })}
        />
      </Field>
      <Field label="Location all the time">
        <SegmentedControl
          options={PERMISSION_OPTIONS}
          value={access.background}
          onChange={(background) => changeAccess({ background })}
        />
      </Field>
    </>
  );
}
