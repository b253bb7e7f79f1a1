import { createImageRecognition } from './imageRecognition.service';

// Each call emits the number in its `uri` as progress.
jest.mock('../../specs/NativeImageRecognition', () => {
  const listeners = new Set();
  return {
    onTextProgress(listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    async recognizeText(uri) {
      await Promise.resolve();
      listeners.forEach(listener => listener(Number(uri)));
      return [];
    },
  };
});

it('reports progress only to the call that it belongs to', async () => {
  const imageRecognition = createImageRecognition();
  const listeners = [jest.fn(), jest.fn()];

  await Promise.all([
    imageRecognition.recognizeText('0.25', listeners[0]),
    imageRecognition.recognizeText('0.75', listeners[1]),
  ]);

  expect(listeners.map(({ mock }) => mock.calls)).toEqual([[[0.25]], [[0.75]]]);
});
