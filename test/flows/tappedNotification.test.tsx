import { act, screen } from '@testing-library/react-native';
import { buildSupplement } from '../builders/supplementBuilders';
import { renderApp } from '../renderApp';
import {
  getControl,
  openSupplement,
  openTab,
  pressButtons,
} from '../userActions';

describe('a tapped notification', () => {
  it('opens Today when it is a reminder', async () => {
    const { notifications } = await renderApp({
      supplements: [buildSupplement({ name: 'Zinc' })],
    });
    await openTab('History');
    await pressButtons('Settings');

    await act(() =>
      notifications.emitEvent('open', notifications.scheduled[0]),
    );

    expect(getControl('button', 'Today')).toBeSelected();
  });

  it('preserves an open form', async () => {
    const { notifications } = await renderApp({
      supplements: [buildSupplement()],
    });
    await pressButtons('Add a supplement', 'Custom supplement');

    await act(() =>
      notifications.emitEvent('open', notifications.scheduled[0]),
    );

    expect(screen.getByText('New supplement')).toBeOnTheScreen();
  });

  it('closes the stock sheet of another supplement', async () => {
    const { notifications } = await renderApp({
      supplements: [
        buildSupplement({ name: 'Iron', stockUnits: '50' }),
        buildSupplement({ name: 'Zinc', stockUnits: '2' }),
      ],
    });
    await openSupplement('Iron');
    await pressButtons('Recount');

    await act(() =>
      notifications.emitEvent('open', notifications.displayed[0]),
    );

    expect(screen.queryByText('Save count')).not.toBeOnTheScreen();
  });

  it('opens the supplement when it is a low-stock alert', async () => {
    const { notifications } = await renderApp({
      supplements: [buildSupplement({ name: 'Zinc', stockUnits: '2' })],
    });

    await act(() =>
      notifications.emitEvent('open', notifications.displayed[0]),
    );

    expect(getControl('heading', 'Zinc')).toBeOnTheScreen();
  });
});
