import {
  act,
  configure,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import { colorScheme } from 'nativewind';
import { DeviceEventEmitter, Platform } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';
import { startServer, type Server } from '../../e2e/support/startServer';
import { palettes } from '../../theme/palette';
import { quietDevice } from './quietDevice';
import { choose, fill, heading, openModal, renderApp, tap } from './renderApp';

// Babel compiles React Native's modules as a screen first needs them.
jest.setTimeout(300_000);
configure({ asyncUtilTimeout: 20_000 });

let server: Server;
beforeAll(async () => void (server = await startServer()));
afterAll(() => server.close());

async function signIn({
  device = quietDevice(server.url),
  recipe = null,
} = {}) {
  const cook = await server.signUp();
  if (recipe) await cook.saveRecipe(recipe);
  renderApp(device);
  await fill('E-mail address', cook.email);
  await fill('Password', cook.password);
  await tap('Sign in');
  return { cook, device };
}

test('a cook signs in, saves a recipe and cooks from it', async () => {
  expect(Platform.OS).toBe(platformUnderTest);
  const { cook, device } = await signIn();
  expect(device.hideSplash).toHaveBeenCalled();

  await tap('Add a recipe');
  await choose('Manual');
  await fill('Title', 'Leek soup');
  await fill('Ingredient 1', '1½ cups stock');
  await fill('Step 1', 'Simmer 20–25 minutes.');
  await tap('Save');

  await heading('Leek soup');
  await waitFor(async () => {
    const { body } = await cook.get('/recipes');
    expect(body.items).toMatchObject([
      { title: 'Leek soup', visibility: 'private' },
    ]);
  });

  await tap('Start cooking');
  await tap('Start 20 min timer');
  await screen.findByText('20 min timer is set');
  expect(device.screen.keepAwake).toHaveBeenCalledTimes(1);
  await waitFor(() =>
    expect(device.alarms.schedule).toHaveBeenCalledWith(
      expect.objectContaining({ title: 'Time’s up: Leek soup' }),
    ),
  );

  await tap('Close');
  expect(device.screen.keepAwake.mock.results[0].value).toHaveBeenCalled();
});

test('the other tabs and their forms open', async () => {
  await signIn();
  for (const choice of ['Scan note', 'From link', 'From my fridge']) {
    await tap('Add a recipe');
    await choose(choice);
    await tap(/^(Back|Close)$/);
  }

  await tap('Friends', 'tab');
  await heading('Friends');

  await tap('Profile', 'tab');
  for (const row of [
    'Edit profile',
    'Diet and foods to avoid',
    'Categories',
    'Import from another app',
    'Export everything',
    'Sync',
    'Change password',
    'Delete my account and data',
  ]) {
    await tap(row);
    await tap(/^(Back|Close)$/);
  }

  await tap('Menus', 'tab');
  await tap('New menu');
  await fill('Budget', '40');
  expect(screen.getByLabelText(/^Currency/)).toBeOnTheScreen();
  await tap('Choose the meals myself');
  expect(
    await screen.findByRole('button', { name: /Day 1 dinner/ }),
  ).toBeOnTheScreen();
});

test('a sheet closes by a long drag, a flick or the back button, and not by a short drag', async () => {
  async function drag(translationY: number, velocityY = 0) {
    const { gesture } = openModal().findByType(GestureDetector).props;
    await act(async () =>
      fireGestureHandler(gesture, [{ translationY, velocityY }]),
    );
  }
  await signIn();

  await tap('Add a recipe');
  await drag(40);
  expect(openModal()).toBeDefined();
  await drag(160);
  expect(openModal()).toBeUndefined();

  await tap('Add a recipe');
  await drag(40, 1200);
  expect(openModal()).toBeUndefined();

  // Android gives its back button to the modal, not to BackHandler.
  await tap('Add a recipe');
  act(() => openModal().props.onRequestClose());
  expect(openModal()).toBeUndefined();
});

test('a timer that is up shows inside an open sheet, and stays when that closes', async () => {
  const tips = 'Better the next day.';
  await signIn({
    recipe: {
      title: 'Leek soup',
      tips,
      steps: [{ text: 'Blend for 2 seconds.' }],
    },
  });
  await tap(/^Leek soup/);
  await tap('Start cooking');
  await tap('Start 2 s timer');
  await tap('Tips');
  expect(within(openModal()).getByText(tips)).toBeOnTheScreen();
  await within(openModal()).findByText('Time’s up');
  expect(screen.getAllByText('Time’s up')).toHaveLength(1);

  act(() => openModal().props.onRequestClose());
  await tap('Stop timer');
  await waitFor(() => expect(screen.queryByText('Time’s up')).toBeNull());
});

test('the pinned button makes way for a comment being typed', async () => {
  await signIn({ recipe: { title: 'Leek soup', visibility: 'public' } });
  await tap(/^Leek soup/);
  await screen.findByLabelText('Comment');

  act(() => DeviceEventEmitter.emit('keyboardDidShow', {}));
  expect(screen.queryByText('Start cooking')).toBeNull();

  act(() => DeviceEventEmitter.emit('keyboardDidHide', {}));
  expect(screen.getByText('Start cooking')).toBeOnTheScreen();
});

test('a link shared before signing in opens From link afterwards', async () => {
  const device = quietDevice(server.url);
  const page = `${server.url}/plum-cake?a=1&b=2`;
  device.links.initial.mockResolvedValue(
    `ladlebook://add?url=${encodeURIComponent(`So good\n${page}`)}`,
  );

  await signIn({ device });
  expect(await screen.findByDisplayValue(page)).toBeOnTheScreen();
});

test('classes become the theme’s fonts and colours, light and dark', async () => {
  renderApp(quietDevice(server.url));
  const label = await screen.findByText('E-mail address');
  expect(label).toHaveStyle({
    fontFamily: 'PlusJakartaSans-SemiBold',
    fontSize: 13,
    lineHeight: 18,
    color: palettes.light.body.toLowerCase(),
  });

  act(() => colorScheme.set('dark'));
  expect(label).toHaveStyle({ color: palettes.dark.body.toLowerCase() });
});
