import {
  loadService,
  LOW_STOCK_ALERT,
  NOW,
  REMINDER,
} from '../../test/notifeeFixtures';
import type { ScheduledNotification } from '../types/reminder.type';

jest.useFakeTimers({ now: NOW });

describe('content', () => {
  async function getDisplayedContent(
    platform: 'ios' | 'android',
    overrides: Partial<ScheduledNotification>,
  ) {
    const { service, native } = loadService(platform);
    await service.displayNotification({ ...REMINDER, ...overrides });
    return native.displayNotification.mock.lastCall[0];
  }

  it('escapes text as HTML on Android', async () => {
    const content = await getDisplayedContent('android', {
      title: 'D3 & K2',
      body: 'Iron <b>\nZinc',
    });

    expect(content).toMatchObject({
      title: 'D3 &amp; K2',
      body: 'Iron &lt;b&gt;<br>Zinc',
      android: { style: { text: 'Iron &lt;b&gt;<br>Zinc' } },
    });
  });

  it('does not escape text on iOS', async () => {
    const text = { title: 'D3 & K2', body: 'Iron <b>' };

    expect(await getDisplayedContent('ios', text)).toMatchObject(text);
  });

  it('accepts an empty body on Android', async () => {
    const content = await getDisplayedContent('android', { body: '' });

    expect(content.title).toBe(REMINDER.title);
  });

  it('gives an Android reminder buttons that launch no activity', async () => {
    const { android } = await getDisplayedContent('android', REMINDER);

    expect(android.actions).toEqual([
      { title: 'Take', pressAction: { id: 'take' } },
      { title: 'Snooze', pressAction: { id: 'snooze' } },
    ]);
  });

  it.each([
    [30, undefined],
    [31, ['Take', 'Snooze']],
  ])(
    'gives a reminder at API level %i the buttons %j',
    async (apiLevel, expectedTitles) => {
      const { service, native } = loadService('android', { apiLevel });

      await service.displayNotification(REMINDER);

      const [{ android }] = native.displayNotification.mock.lastCall;
      expect(android.actions?.map(({ title }) => title)).toEqual(
        expectedTitles,
      );
    },
  );

  it('gives an iOS reminder a sound and the dose category', async () => {
    const { ios } = await getDisplayedContent('ios', REMINDER);

    expect(ios).toMatchObject({ sound: 'default', categoryId: 'dose' });
  });

  it('posts a low-stock alert to its own channel', async () => {
    const { android } = await getDisplayedContent('android', LOW_STOCK_ALERT);

    expect(android.channelId).toBe('low-stock');
  });

  it.each([
    ['android', 'android.actions'],
    ['ios', 'ios.categoryId'],
  ] as const)(
    'gives a low-stock alert no buttons on %s',
    async (platform, buttonsProperty) => {
      const content = await getDisplayedContent(platform, LOW_STOCK_ALERT);

      expect(content).not.toHaveProperty(buttonsProperty);
    },
  );
});
