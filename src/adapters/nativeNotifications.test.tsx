import notifee, { EventType } from '@notifee/react-native';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';

import { buildNotification } from '@test/fakeNotifications';

import { createNativeNotificationDisplay } from './nativeNotificationDisplay';
import { createNativePushGateway, registerBackgroundPushTask } from './nativePushGateway';

beforeEach(() => jest.clearAllMocks());

function buildDisplayed(payload, id = payload.id) {
  return { id, notification: { data: { body: JSON.stringify(payload) } } };
}

function runPushTask(payload) {
  const [, task] = defineTask.mock.lastCall;
  return task({ data: { notification: null, data: { dataString: JSON.stringify(payload) } } });
}

function listCancelledIds() {
  return notifee.cancelDisplayedNotification.mock.calls.flat();
}

test("markup in a user's text stays text", async () => {
  const notification = buildNotification({ text: '<b>&' });

  await createNativeNotificationDisplay().displayNotification(notification);

  const expectedBody = Platform.select({ ios: '<b>&', android: '&#60;b&#62;&#38;' });
  expect(notifee.displayNotification.mock.calls[0][0].body).toBe(expectedBody);
});

test.each([
  { remainingCount: 0, expectedIds: ['deleted', 'summary-chat'] },
  { remainingCount: 1, expectedIds: ['deleted'] },
])(
  "a chat's summary needs one notification ($remainingCount remain)",
  async ({ remainingCount, expectedIds }) => {
    const deleted = buildNotification({ id: 'deleted', targetId: 'chat' });
    const remaining = Array.from({ length: remainingCount }, () =>
      buildDisplayed(buildNotification({ targetId: 'chat' })),
    );
    notifee.getDisplayedNotifications.mockResolvedValueOnce([
      buildDisplayed(deleted),
      buildDisplayed(deleted, 'summary-chat'),
      ...remaining,
    ]);

    await createNativeNotificationDisplay().cancelNotifications(({ id }) => id === 'deleted');

    expect(listCancelledIds()).toEqual(expectedIds);
  },
);

test('an alert that APNs displayed can be cancelled', async () => {
  const body = buildNotification();
  notifee.getDisplayedNotifications.mockResolvedValueOnce([
    { id: body.id, notification: { data: { body } } },
  ]);

  await createNativeNotificationDisplay().cancelNotifications(({ id }) => id === body.id);

  expect(listCancelledIds()).toEqual([body.id]);
});

test('a press before the first screen is reported to the first handler', async () => {
  const [display, payload, handler] = [
    createNativeNotificationDisplay(),
    buildNotification(),
    jest.fn(),
  ];
  notifee.getInitialNotification.mockResolvedValueOnce(null);
  const [handleEvent] = notifee.onBackgroundEvent.mock.lastCall;
  await handleEvent({ type: EventType.PRESS, detail: buildDisplayed(payload) });

  display.onPress(handler);

  expect(handler.mock.calls).toEqual([[payload]]);
});

test('the task hands each push to one handler: the open account, else the fallback', async () => {
  const [fallbackHandler, scopeHandler] = [jest.fn(), jest.fn()];
  const [first, second] = [buildNotification(), buildNotification()];
  registerBackgroundPushTask(fallbackHandler);
  const unsubscribe = createNativePushGateway(jest.fn()).onReceive(scopeHandler);

  await runPushTask(first);
  unsubscribe();
  await runPushTask(second);

  expect([scopeHandler.mock.calls, fallbackHandler.mock.calls]).toEqual([[[first]], [[second]]]);
});
