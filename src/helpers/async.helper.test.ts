import {
  createSerialQueue,
  mapWithProgress,
  splitProgress,
} from './async.helper';

describe('createSerialQueue', () => {
  it('starts a task only after the previous one has finished', async () => {
    const enqueueTask = createSerialQueue();
    const finishedTasks = [];

    enqueueTask(async () => {
      await new Promise(resolve => setTimeout(resolve, 0));
      finishedTasks.push('slow');
    });
    await enqueueTask(async () => finishedTasks.push('fast'));

    expect(finishedTasks).toEqual(['slow', 'fast']);
  });

  it('runs the next task after a rejection', async () => {
    const enqueueTask = createSerialQueue();

    const results = await Promise.allSettled([
      enqueueTask(() => Promise.reject(new Error('Write failed'))),
      enqueueTask(async () => 'saved'),
    ]);

    expect(results).toMatchObject([{ status: 'rejected' }, { value: 'saved' }]);
  });
});

describe('splitProgress', () => {
  it('reports two consecutive steps as the two halves of one operation', async () => {
    const fractions = [];
    const [onFirstProgress, onSecondProgress] = splitProgress(fraction =>
      fractions.push(fraction),
    );

    await mapWithProgress([1, 2], String, onFirstProgress);
    await mapWithProgress([3, 4], String, onSecondProgress);

    expect(fractions).toEqual([0.25, 0.5, 0.75, 1]);
  });
});

it('reports the progress of many items in at most ten steps, ending at 1', async () => {
  const onProgress = jest.fn();

  await mapWithProgress(Array(121).fill(0), String, onProgress);

  expect(onProgress).toHaveBeenCalledTimes(10);
  expect(onProgress).toHaveBeenLastCalledWith(1);
});
