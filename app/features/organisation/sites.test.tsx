import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  buildSite,
  createMemoryServer,
  enterText,
  getCurrentScreenName,
  pressButton,
  renderScreen,
} from '../../../tests/support';
import type { Site } from '../../api/schema';
import { organisationScreens } from './routes';

function renderSites(...sites: Site[]) {
  const server = createMemoryServer({ role: 'admin' });
  server.database.sites.push(...sites);
  return renderScreen(organisationScreens, 'Sites', { server });
}

test('creates a site at the position of the phone and lists it', async () => {
  const { server, services } = await renderSites();
  await services.location.setPosition({ lat: 48.2, lng: 16.37 });

  await pressButton('Add a site');
  await enterText('Name', 'Harbour Depot');
  await pressButton('Use my position');
  await pressButton('Increase Radius');
  await pressButton('Save site');

  expect(await screen.findByText('200 m radius')).toBeOnTheScreen();
  expect(server.database.sites).toMatchObject([{ name: 'Harbour Depot', lat: 48.2, lng: 16.37 }]);
});

test('requires a pin', async () => {
  const { server } = await renderSites();

  await pressButton('Add a site');
  await enterText('Name', 'Harbour Depot');
  await pressButton('Save site');

  expect(await screen.findByText(/use your position to place the pin/)).toBeOnTheScreen();
  expect(server.getRequests('post', '/sites')).toEqual([]);
});

test('draws the geofence after a tap on the map', async () => {
  await renderSites();
  await pressButton('Add a site');

  await act(async () =>
    fireEvent(screen.getByTestId('map-surface'), 'responderRelease', {
      nativeEvent: { locationX: 100, locationY: 100 },
    }),
  );

  expect(screen.getByTestId('map-circle')).toBeOnTheScreen();
});

test('offers the settings when location permission is refused', async () => {
  const { services } = await renderSites();
  services.location.setPermissionAnswers({ foreground: 'blocked' });

  await pressButton('Add a site');
  await pressButton('Use my position');

  expect(await screen.findByRole('button', { name: 'Open phone settings' })).toBeOnTheScreen();
});

test('warns when the fix is less accurate than the radius', async () => {
  const { services } = await renderSites();
  await services.location.setPosition({ lat: 48.2, lng: 16.37, accuracyM: 900 });

  await pressButton('Add a site');
  await pressButton('Use my position');

  expect(await screen.findByText(/only accurate to 900 m/)).toBeOnTheScreen();
});

test('renames a site without moving it', async () => {
  const site = buildSite();
  const { server } = await renderSites({ ...site });

  await pressButton(/Riverside Office/);
  await enterText('Name', 'Riverside');
  await pressButton('Save site');

  expect(await screen.findByText('Site saved')).toBeOnTheScreen();
  expect(server.database.sites).toEqual([{ ...site, name: 'Riverside' }]);
});

test('archives a site', async () => {
  await renderSites(buildSite());

  await pressButton(/Riverside Office/);
  await pressButton('Archive site');
  await pressButton('Archive');

  expect(await screen.findByText('No sites yet')).toBeOnTheScreen();
});

test('archiving a site does not ask about its unsaved input', async () => {
  await renderSites(buildSite());
  await pressButton(/Riverside Office/);
  await enterText('Name', 'Renamed');

  await pressButton('Archive site');
  await pressButton('Archive');

  await screen.findByText('Site archived');
  expect(getCurrentScreenName()).toBe('Sites');
});

test('says why a site in use cannot be archived', async () => {
  const { server } = await renderSites(buildSite());
  server.fail('delete', '/sites/{id}', 409, {
    code: 'site_in_use',
    message: 'A shift uses this site.',
  });

  await pressButton(/Riverside Office/);
  await pressButton('Archive site');
  await pressButton('Archive');

  expect(await screen.findByText('A shift uses this site.')).toBeOnTheScreen();
  expect(getCurrentScreenName()).toBe('SiteForm');
});
