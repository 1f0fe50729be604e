import { screen } from 'expo-router/testing-library';
import { fillRoute, SIGNED_IN_ROUTES, SIGNED_OUT_ROUTES } from '../support/routes';
import { pressControl, renderApp } from './support/renderApp';

const PARAMS = {
  tournamentId: 'league',
  fixtureId: 'match',
  userId: 'opponent',
  conversationId: 'direct',
  code: 'ABC234',
};
const PUBLIC_ROUTES = ['/legal/terms', '/legal/privacy', '/+not-found'];

/** React Native throws on a string outside <Text>; the test renderer and browsers don't. */
function listBareStrings(node, parentType) {
  if (typeof node === 'string') return parentType === 'Text' ? [] : [node];
  return (node.children ?? []).flatMap((child) => listBareStrings(child, node.type));
}

function expectRenderedScreen() {
  expect(screen.getAllByRole('heading').length).toBeGreaterThan(0);
  expect(listBareStrings(screen.toJSON())).toEqual([]);
}

test.each(SIGNED_OUT_ROUTES)('%s renders when signed out', async (route) => {
  await renderApp(route, { isSignedIn: false });
  expectRenderedScreen();
});

test.each(SIGNED_IN_ROUTES)('%s renders when signed in', async (route) => {
  await renderApp(fillRoute(route, PARAMS));
  expectRenderedScreen();
});

test.each(['Fixtures', 'Chat', 'Members', 'Settings'])(
  'the tournament’s %s tab renders',
  async (tab) => {
    await renderApp('/tournaments/league');
    await pressControl(tab, 'tab');
    expectRenderedScreen();
  },
);

test.each(SIGNED_IN_ROUTES.filter((route) => !PUBLIC_ROUTES.includes(route)))(
  '%s leads to Welcome when signed out',
  async (route) => {
    await renderApp(fillRoute(route, PARAMS), { isSignedIn: false });
    expect(screen).toHavePathname('/welcome');
  },
);
