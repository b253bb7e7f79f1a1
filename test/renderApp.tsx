import { act, render, screen } from '@testing-library/react-native';
import { App } from '../App';
import type { FakeServices } from '../dev/fakes/createFakeServices';
import { FakeProductDatabase } from '../dev/fakes/FakeProductDatabase';
import {
  createFakeBarcodeScanner,
  createFakeCameraView,
  FakeDateTimeInput,
  FakePdfViewer,
} from '../dev/fakes/FakeViews';
import { createAppStore } from '../src/store/createAppStore';
import type { Services } from '../src/types/services.type';
import { createTestServices, type DeviceOptions } from './createTestStore';

/** Longer than every debounce and transition, and much shorter than a toast. */
const SETTLE_DURATION_MS = 450;

/** Lets `durationMs` pass, with the promises and renders that it causes. */
export async function advanceTime(durationMs = SETTLE_DURATION_MS) {
  // The first pass commits the renders whose effects start timers.
  await act(() => jest.advanceTimersByTimeAsync(0));
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Mounts the real app on `services`, with fake timers. */
export async function launchApp(
  services: FakeServices,
  overrides: Partial<Services> = {},
) {
  jest.useFakeTimers();
  const allServices: Services = {
    ...services,
    dateTimeInputPresentation: 'dialog',
    DateTimeInput: FakeDateTimeInput,
    PdfViewer: FakePdfViewer,
    CameraView: createFakeCameraView(services.camera),
    BarcodeScanner: createFakeBarcodeScanner(services.camera),
    productDatabase: new FakeProductDatabase(),
    ...overrides,
  };
  render(<App services={allServices} store={createAppStore(allServices)} />);
  await advanceTime();
  return services;
}

export async function renderApp(options?: DeviceOptions) {
  return launchApp(await createTestServices(options));
}

/** Starts again from what storage holds. */
export async function relaunchApp(services: FakeServices) {
  screen.unmount();
  await launchApp(services);
}

/** Moves the clock while the app is in the background, then brings the app back. */
export async function resumeAppAt(
  services: FakeServices,
  date: string,
  time: string,
) {
  services.clock.setLocalDateTime({ date, time });
  await act(() => services.appLifecycle.emitForegroundChange(true));
  await advanceTime();
}
