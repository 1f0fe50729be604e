import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { ServicesContext } from '../../../context/services';
import { createPushService } from '../../../services/pushService';
import { NOW } from '../../support/defaults';
import { backend } from './fakeBackend';
import { SAMPLE_DOCUMENTS } from './sampleDocuments';

/** The longest chain of queries that each wait for the previous one's data. */
const MAX_QUERY_DEPTH = 6;

async function flushUpdates() {
  for (let depth = 0; depth < MAX_QUERY_DEPTH; depth += 1)
    await act(() => jest.advanceTimersByTimeAsync(100));
}

/** Renders the real routes with the phone's real PushService. */
export async function renderApp(initialUrl, { isSignedIn = true } = {}) {
  Object.assign(backend, {
    documentsByCollection: SAMPLE_DOCUMENTS,
    calls: [],
    writes: [],
    user: isSignedIn ? { uid: 'viewer', email: 'viewer@example.com' } : null,
  });
  const client = { auth: {} };
  const services = {
    client,
    push: createPushService(client),
    clock: { getNow: () => NOW },
    operator: {
      name: 'Test Operator',
      supportEmail: 'help@example.com',
      webUrl: 'https://play.example.com',
    },
  };
  renderRouter('./app', {
    initialUrl,
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  await flushUpdates();
}

export async function pressControl(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await flushUpdates();
}

export function fillFields(valuesByLabel) {
  for (const [label, value] of Object.entries(valuesByLabel))
    fireEvent.changeText(screen.getByLabelText(label), value);
}
