import { act, screen } from '@testing-library/react-native';
import type { FakeCamera } from '../../dev/fakes/FakeCamera';
import { advanceTime, renderApp } from '../renderApp';
import {
  fillField,
  getControl,
  getField,
  pressButtons,
  selectOption,
} from '../userActions';

const PANEL_TEXT =
  'Serving Size 2 Tablets\nVitamin C 90 mg 100%\nZinc 11 mg 100%';

async function openCamera(cameraState: Partial<FakeCamera> = {}) {
  const services = await renderApp();
  Object.assign(services.camera, { visibleText: PANEL_TEXT }, cameraState);
  await pressButtons('Add a supplement', 'Photo of label');
  return services;
}

describe('the camera', () => {
  it('toggles the torch', async () => {
    await openCamera();

    await pressButtons('Turn on the light');

    expect(screen.getByText('Camera running, torch on')).toBeOnTheScreen();
  });

  it('stops in the background', async () => {
    const { appLifecycle } = await openCamera();

    await act(() => appLifecycle.emitForegroundChange(false));

    expect(screen.getByText(/^Camera stopped/)).toBeOnTheScreen();
  });

  it('opens the system settings when access is denied', async () => {
    const { camera } = await openCamera({ access: 'denied' });

    await pressButtons('Open Settings');

    expect(camera.settingsOpenCount).toBe(1);
  });

  it('starts when access was granted in the system settings', async () => {
    const { camera, appLifecycle } = await openCamera({ access: 'denied' });

    camera.access = 'granted';
    await act(() => appLifecycle.emitForegroundChange(true));

    expect(screen.getByText(/^Camera running/)).toBeOnTheScreen();
  });

  it('starts on a retry after an error', async () => {
    const requestAccess = jest
      .fn()
      .mockRejectedValueOnce(new Error('In use'))
      .mockResolvedValue('granted');
    await openCamera({ requestAccess });

    await pressButtons('Try again');

    expect(screen.getByText(/^Camera running/)).toBeOnTheScreen();
  });
});

describe('recognition', () => {
  it.each(['granted', 'denied', 'unavailable'] as const)(
    'reads a chosen photo when camera access is %s',
    async access => {
      await openCamera({ access });

      await pressButtons('Choose a photo');

      expect(screen.getByText('2 nutrients read')).toBeOnTheScreen();
    },
  );

  it('returns to the camera when the picker is cancelled', async () => {
    await openCamera({ visibleText: null });

    await pressButtons('Choose a photo');

    expect(getControl('button', 'Take photo')).toBeEnabled();
  });

  it('shows its progress', async () => {
    await openCamera({ recognitionDelayMs: 5000 });

    await pressButtons('Take photo');

    expect(screen.getByLabelText('Reading your photo… 50%')).toBeOnTheScreen();
  });

  it.each([
    {
      cameraState: { visibleText: 'Free shipping' },
      message: 'No amounts could be read',
    },
    {
      cameraState: { visibleText: 'Zinc 11 mg 100%' },
      message: 'Only a little could be read',
    },
    {
      cameraState: { recognitionError: new Error('Not an image') },
      message: 'That photo couldn’t be read',
    },
  ])('reports "$message"', async ({ cameraState, message }) => {
    await openCamera(cameraState);

    await pressButtons('Take photo');

    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  it('never sets natural vitamin E', async () => {
    await openCamera({
      visibleText: `${PANEL_TEXT}\nVitamin E (as d-alpha tocopherol) 15 mg 100%`,
    });

    await pressButtons('Take photo', 'Continue');

    expect(getControl('radio', 'Not stated')).toBeChecked();
  });

  it('passes the search query to the editor as the name', async () => {
    await openCamera();
    await pressButtons('Back');
    await fillField('Brand, product or ingredient', 'Morning mix');

    await pressButtons('Photo of label', 'Take photo', 'Continue');

    expect(getField('Name')).toHaveDisplayValue('Morning mix');
  });
});

describe('a second photo', () => {
  const SECOND_TEXT = 'Iron 18 mg 100%';

  it('adds its rows', async () => {
    const { camera } = await openCamera();
    await pressButtons('Take photo');

    camera.visibleText = SECOND_TEXT;
    await pressButtons(/^Add the rest/, 'Take photo');

    expect(screen.getByText('3 nutrients read')).toBeOnTheScreen();
  });

  it('preserves the earlier answers', async () => {
    const { camera } = await openCamera({
      visibleText: `${PANEL_TEXT}\nCalcium 900 mg 20%`,
    });
    await pressButtons('Take photo');
    await selectOption('Leave out');

    camera.visibleText = SECOND_TEXT;
    await pressButtons(/^Add the rest/, 'Take photo');

    expect(getControl('radio', 'Leave out')).toBeChecked();
  });

  it('is rejected when it adds nothing', async () => {
    await openCamera();

    await pressButtons('Take photo', /^Add the rest/, 'Take photo');

    expect(screen.getByText('Nothing new could be read')).toBeOnTheScreen();
  });

  it('replaces the first on a retake', async () => {
    const { camera } = await openCamera();
    await pressButtons('Take photo');

    camera.visibleText = SECOND_TEXT;
    await pressButtons('Retake', 'Take photo');

    expect(screen.getByText('1 nutrient read')).toBeOnTheScreen();
  });
});

describe('a photo file', () => {
  it('exists while the check is open', async () => {
    const { camera } = await openCamera();

    await pressButtons('Take photo', 'Continue', 'Back');

    expect(camera.photoFiles.size).toBe(1);
  });

  it('is deleted after Save', async () => {
    const { camera } = await openCamera();
    await pressButtons('Take photo', 'Retake', 'Take photo', 'Continue');
    await fillField('Name', 'Mine');

    await pressButtons('Save');

    expect(camera.photoFiles.size).toBe(0);
  });

  it.each([
    { stage: 'the check', recognitionDelayMs: 0 },
    { stage: 'recognition', recognitionDelayMs: 5000 },
  ])(
    'is deleted when the user goes back during $stage',
    async ({ recognitionDelayMs }) => {
      const { camera } = await openCamera({ recognitionDelayMs });

      await pressButtons('Take photo', 'Back');
      await advanceTime(recognitionDelayMs);

      expect(camera.photoFiles.size).toBe(0);
    },
  );

  it.each([
    { outcome: 'finds no amounts', cameraState: { visibleText: '' } },
    {
      outcome: 'fails',
      cameraState: { recognitionError: new Error('Not an image') },
    },
  ])('is deleted when recognition $outcome', async ({ cameraState }) => {
    const { camera } = await openCamera(cameraState);

    await pressButtons('Take photo');

    expect(camera.photoFiles.size).toBe(0);
  });
});
