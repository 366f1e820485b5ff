import { useEffect, useState } from 'react';
import { OPEN_INVOICE_STATUSES } from '../../../functions/domain/fees.js';
import { useBackend } from '../../contexts/ServicesContext.js';
import { mapQuery, useCollection, useDocument } from '../../hooks/queries.js';

const MAX_INVOICE_COUNT = 200;

export function useInvoice(invoiceId) {
  return useDocument(invoiceId && `invoices/${invoiceId}`);
}

/** All invoices of a student, latest due date first. The list is not paged, because the totals need every invoice. */
export function useInvoices(studentId) {
  return useCollection(
    studentId && {
      path: 'invoices',
      where: [['studentId', '==', studentId]],
      orderBy: [['dueDate', 'desc']],
      limit: MAX_INVOICE_COUNT,
    },
  );
}

/** `data` is the student's earliest open invoice, or null. */
export function useNextInvoice(studentId) {
  const query = useCollection(
    studentId && {
      path: 'invoices',
      where: [
        ['studentId', '==', studentId],
        ['status', 'in', OPEN_INVOICE_STATUSES],
      ],
      orderBy: [
        ['dueDate', 'asc'],
        ['instalmentNumber', 'asc'],
      ],
      limit: 1,
    },
  );
  return mapQuery(query, ([invoice]) => invoice ?? null);
}

/** True until the server reports that the institute has no checkout. */
export function useIsCheckoutAvailable() {
  const { callFunction } = useBackend();
  const [isAvailable, setIsAvailable] = useState(true);

  useEffect(() => {
    // If this request fails, `createOrder` reports a missing checkout instead.
    callFunction('getCheckoutStatus').then(
      (status) => setIsAvailable(status.isAvailable),
      () => {},
    );
  }, [callFunction]);

  return isAvailable;
}

export function usePayerActions() {
  const { callFunction } = useBackend();
  return {
    enrolStudent: (batchId, studentId) => callFunction('enrolStudent', { batchId, studentId }),
    cancelEnrolment: (batchId, studentId) => callFunction('cancelEnrolment', { batchId, studentId }),
    submitUpiClaim: (claim) => callFunction('submitUpiClaim', claim),
  };
}
