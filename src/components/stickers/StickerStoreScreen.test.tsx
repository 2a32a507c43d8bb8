import { screen, userEvent } from '@testing-library/react-native';

import { unavailableBilling } from '@/adapters/billing';
import { hideToast } from '@/store/toast';
import { createUser } from '@test/factories';
import { createFakeBilling, type PaymentOutcome } from '@test/fakeBilling';
import { renderApp, UNREACHABLE_API_URL } from '@test/renderApp';

const PRODUCT_ID = 'app.kinloop.stickers.party_time';

beforeEach(hideToast);

async function openStore(billing = createFakeBilling()) {
  await renderApp({ user: await createUser(), path: '/stickers', adapters: { billing } });
}

async function buyPartyTime(outcome: PaymentOutcome) {
  await openStore(createFakeBilling({ requestPayment: async () => outcome }));
  await userEvent.press(await screen.findByRole('button', { name: '$1.99, Party Time' }));
}

test('Get adds a free pack', async () => {
  await openStore();

  await userEvent.press(await screen.findByRole('button', { name: 'Get, Snack Break' }));

  expect(await screen.findByLabelText('Added, Snack Break')).toBeOnTheScreen();
});

test('a pending payment shows Processing', async () => {
  await buyPartyTime('pending');

  await screen.findByText('Party Time will unlock once the payment is confirmed');

  expect(screen.getByLabelText('Processing, Party Time')).toBeOnTheScreen();
});

test('a failed payment shows an error', async () => {
  await buyPartyTime('failed');

  expect(await screen.findByText(/The purchase didn't go through/)).toBeOnTheScreen();
});

test('a cancelled payment leaves the pack for sale without an error', async () => {
  await buyPartyTime('cancelled');

  await screen.findByRole('button', { name: '$1.99, Party Time', busy: false });

  expect(screen.queryByText(/didn't go through/)).not.toBeOnTheScreen();
});

test("the store's local price replaces the catalogue's", async () => {
  await openStore(
    createFakeBilling({ products: [{ productId: PRODUCT_ID, priceLabel: '2,29 €' }] }),
  );

  expect(await screen.findByRole('button', { name: '2,29 €, Party Time' })).toBeOnTheScreen();
});

test('without a store binding, premium packs are unavailable', async () => {
  await openStore(unavailableBilling);

  expect(await screen.findByLabelText('Unavailable, Party Time')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Restore' })).not.toBeOnTheScreen();
});

test("Restore names the cause when the receipt is another account's", async () => {
  const billing = createFakeBilling();
  const buyer = await createUser();
  await buyer.api.post('/purchases/verify', await billing.buy(PRODUCT_ID));
  await openStore(billing);

  await userEvent.press(await screen.findByRole('button', { name: 'Restore' }));

  expect(await screen.findByText(/belongs to another Kinloop account/)).toBeOnTheScreen();
});

test('a receipt that could not be sent is verified after a restart', async () => {
  const user = await createUser();
  const billing = createFakeBilling();
  await billing.buy(PRODUCT_ID);
  const options = { user, path: '/stickers' };
  const app = await renderApp({ ...options, adapters: { billing }, apiUrl: UNREACHABLE_API_URL });
  await userEvent.press(await screen.findByRole('button', { name: 'Restore' }));
  await screen.findByText("We'll finish restoring when you're back online");
  app.unmount();

  await renderApp(options);

  expect(await screen.findByLabelText('Added, Party Time')).toBeOnTheScreen();
});
