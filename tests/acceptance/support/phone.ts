import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';

import type { TabParams } from '../../../app/navigation/types';
import type { MapViewProps } from '../../../app/services/map';
import type { DevServices } from '../../../dev/services';
import { MapView } from '../../../dev/services/MapView';
import { fillForm, pressButton } from '../../support';
import { renderApp } from '../../support/renderApp';
import { getPositionFromSite, PASSWORD } from './organisation';
import { advanceTime, createPhoneServices } from './server';

type Phone = Awaited<ReturnType<typeof renderApp>>;

const FIX_INTERVAL_MS = 5_000;
const FIX_SPACING_M = 10;
const FIXES_PER_BATCH = 5;

/** Launches a fresh install on a phone at the centre of the site. */
export async function installApp(): Promise<Phone> {
  await AsyncStorage.clear();
  const services = createPhoneServices();
  await services.location.setPosition(getPositionFromSite(0));
  return renderApp({ services, shouldSignIn: false });
}

/** Unmounts the app and disposes of its runtime, as when the system ends the process. */
export async function terminateApp({ runtime }: Pick<Phone, 'runtime'>) {
  screen.unmount();
  await act(async () => runtime.dispose());
}

/** Terminates the app so that another phone can be used. The result relaunches it on its storage. */
export async function closeAndSaveApp(phone: Phone) {
  await terminateApp(phone);
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  return async () => {
    await AsyncStorage.clear();
    for (const [key, value] of entries) if (value !== null) await AsyncStorage.setItem(key, value);
    return renderApp({ services: phone.services, shouldSignIn: false });
  };
}

/** Resolves when the Portal is on top and has its data. */
export async function waitForPortal() {
  await screen.findByRole('button', { name: 'Attendance' });
}

/** Selects a bottom tab. Its role is `button` on iOS and `tab` on Android. */
export async function openTab(name: keyof TabParams) {
  const tab = await screen.findByRole(/^(button|tab)$/, { name });
  await act(async () => fireEvent.press(tab));
}

/** Installs the app and signs in through the form. */
export async function installAndSignIn({ email }: { email: string }): Promise<Phone> {
  const phone = await installApp();
  await fillForm({ 'Work email': email, Password: PASSWORD });
  await pressButton('Sign in');
  await waitForPortal();
  return phone;
}

/** Fills in and submits "Create an organisation", from the Sign in screen. */
export async function createOrganisation(name: string, email: string) {
  await pressButton('Create an organisation');
  await fillForm({
    'Organisation name': name,
    'Full name': 'Ada Admin',
    'Work email': email,
    Password: PASSWORD,
  });
  await pressButton('Create organisation');
}

/** Fills in and submits "Join with an invite code", from the Sign in screen. */
export async function joinWithCode(code: string, email: string) {
  await pressButton('Join with an invite code');
  await fillForm({
    'Invite code': code,
    'Full name': 'Eve Employee',
    'Work email': email,
    Password: PASSWORD,
  });
  await pressButton('Join');
}

/** What the Clock screen shows once it has a fix, inside or outside the site. */
const POSITION_TEXT = /^(Accurate to|[\d.]+ k?m from) /;

/** Opens the Clock screen from the Portal, waits for the position, and confirms. */
export async function submitClock(action: 'Clock in' | 'Clock out') {
  await pressButton(action);
  await screen.findByText(POSITION_TEXT);
  await pressButton(action);
}

/** Makes a field member's first clock-in, accepting the battery warning and both prompts. */
export async function clockInWithTracking() {
  await pressButton('Clock in');
  await pressButton('I understand, continue');
  await pressButton('Continue');
  await screen.findByText(POSITION_TEXT);
  await pressButton('Clock in');
  await screen.findByText('Sharing route');
}

/** Moves `distanceM` metres north from the site, delivering fixes in batches as time passes. */
export async function travelFromSite({ location }: DevServices, distanceM: number) {
  for (let startM = 0; startM < distanceM; startM += FIXES_PER_BATCH * FIX_SPACING_M) {
    const fixes = Array.from({ length: FIXES_PER_BATCH }, (_, index) => ({
      ...getPositionFromSite(startM + (index + 1) * FIX_SPACING_M),
      timestamp: Date.now() + (index + 1) * FIX_INTERVAL_MS,
    }));
    await advanceTime(FIXES_PER_BATCH * FIX_INTERVAL_MS);
    await act(() => location.playRoute(fixes));
  }
}

/** Turns airplane mode off (`true`) or on (`false`). */
export async function setOnline({ network }: DevServices, isOnline: boolean) {
  await act(async () => network.setOnline(isOnline));
}

/** Returns the vertices of the polylines on the map that was mounted last. */
export function getDrawnRoute() {
  const props: Partial<MapViewProps> | undefined = screen
    .UNSAFE_getAllByType(MapView)
    .at(-1)?.props;
  return props?.polylines?.flatMap(({ points }) => points) ?? [];
}
