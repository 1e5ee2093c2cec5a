import { render, screen, waitFor } from '@testing-library/react-native';
import { App } from '../src/App';

const TAB_NAMES = ['Home', 'ForSale', 'Garage', 'Settings'];

function buildInitialState(name, params) {
  return TAB_NAMES.includes(name)
    ? { routes: [{ name: 'Tabs', state: { routes: [{ name, params }] } }] }
    : { routes: [{ name: 'Tabs' }, { name, params }] };
}

/** Starts the whole app on the screen `name`. Calling it again after `screen.unmount()` is a restart. */
export async function renderApp(services, name = 'Home', params = undefined) {
  render(<App services={services} initialState={buildInitialState(name, params)} />);
  await waitFor(() => expect(screen.queryAllByRole('button')).not.toHaveLength(0));
}
