import { create } from 'zustand';

import { Sheet } from '@/components/ui/Sheet';
import { SheetRow } from '@/components/ui/SheetRow';

import { createFakeBilling, type PaymentOutcome } from '../test/fakeBilling';

const usePaymentRequest = create<{ resolve?: (outcome: PaymentOutcome) => void }>(() => ({}));

export const devBilling = createFakeBilling({
  storeAccount: 'dev',
  requestPayment: () => new Promise((resolve) => usePaymentRequest.setState({ resolve })),
});

/** Stands in for the app store's payment sheet while `devBilling.buy` waits. */
export function TestPaymentSheet() {
  const { resolve } = usePaymentRequest();

  function finishPayment(outcome: PaymentOutcome): void {
    resolve?.(outcome);
    usePaymentRequest.setState({ resolve: undefined });
  }

  return (
    <Sheet
      isOpen={resolve !== undefined}
      onClose={() => finishPayment('cancelled')}
      title="Test payment"
    >
      <SheetRow label="Pay" icon="card-outline" onPress={() => finishPayment('paid')} />
      <SheetRow
        label="Pay in one minute"
        icon="time-outline"
        onPress={() => finishPayment('pending')}
      />
      <SheetRow
        label="Decline the card"
        icon="close-circle-outline"
        isDestructive
        onPress={() => finishPayment('failed')}
      />
    </Sheet>
  );
}
