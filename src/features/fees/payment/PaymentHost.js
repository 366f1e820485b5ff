import { useEffect } from 'react';
import { create } from 'zustand';
import { PaymentSheet } from './PaymentSheet.js';
import { usePaymentResultSync } from './usePaymentResultSync.js';

const usePaymentSheet = create(() => ({ invoiceId: null }));

export function openPaymentSheet(invoiceId) {
  usePaymentSheet.setState({ invoiceId });
}

function closePaymentSheet() {
  usePaymentSheet.setState({ invoiceId: null });
}

/**
 * Shows the sheet of `openPaymentSheet` and resends stored results. It is mounted at the root, because enrolling and
 * paying move or unmount the list row that opened the sheet.
 */
export function PaymentHost() {
  const invoiceId = usePaymentSheet((state) => state.invoiceId);
  const resultQueue = usePaymentResultSync();
  useEffect(() => closePaymentSheet, []);

  return invoiceId ? (
    <PaymentSheet key={invoiceId} invoiceId={invoiceId} resultQueue={resultQueue} onClose={closePaymentSheet} />
  ) : null;
}
