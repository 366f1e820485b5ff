const student = { userId: 'student-ananya' };
const admin = { userId: 'admin-nisha' };
const studentPage = { ...admin, path: '/person/student-meera' };
const approvals = { ...admin, path: '/approvals?tab=payments' };

function tapButtons(...names) {
  return async (page) => {
    for (const name of names) {
      await page.getByRole('button', { name, exact: true }).last().click();
    }
  };
}

export const scenes = [
  { name: 'fees-invoices', ...student, path: '/fees' },
  { name: 'fees-payment-sheet', ...student, path: '/fees', preparePage: tapButtons('Pay ₹5,000 now') },
  {
    name: 'fees-payment-failed',
    ...student,
    path: '/fees',
    outcomes: { payment: 'failure' },
    preparePage: async (page) => {
      await tapButtons('Pay ₹5,000 now', 'Pay ₹5,000')(page);
      await page.getByText('Payment failed').waitFor();
    },
  },
  { name: 'fees-upi', ...student, path: '/upi-payment/batch-jee_student-ananya_3' },
  { name: 'fees-receipt', ...student, path: '/receipts/batch-jee_student-ananya_1' },
  { name: 'fees-pending-enrolment', userId: 'student-myra', path: '/fees' },
  {
    name: 'fees-processing',
    userId: 'student-kabir',
    path: '/fees',
    preparePage: tapButtons(/Processing/),
  },
  { name: 'fees-admin-approvals', ...approvals },
  {
    name: 'fees-admin-unmatched',
    ...approvals,
    preparePage: async (page) => {
      await page.getByText('Diya Kapoor').first().hover();
      await page.mouse.wheel(0, 2000);
      await page.getByText('Enrolments awaiting payment').scrollIntoViewIfNeeded();
    },
  },
  { name: 'fees-admin-confirm-claim', ...approvals, preparePage: tapButtons('Confirm: Kabir Shah') },
  { name: 'fees-admin-reject-claim', ...approvals, preparePage: tapButtons('Reject: Kabir Shah') },
  { name: 'fees-admin-student', ...studentPage },
  { name: 'fees-admin-record-payment', ...studentPage, preparePage: tapButtons('Record a payment') },
  { name: 'fees-admin-discount', ...studentPage, preparePage: tapButtons('Manage JEE Evening', 'Discount or waiver') },
  { name: 'fees-admin-charge', ...studentPage, preparePage: tapButtons('Manage JEE Evening', 'Add a charge') },
  {
    name: 'fees-admin-transfer',
    ...studentPage,
    preparePage: tapButtons('Manage JEE Evening', 'Transfer to another batch'),
  },
  {
    name: 'fees-admin-refund',
    ...admin,
    path: '/receipts/batch-jee_student-venkata_1',
    preparePage: tapButtons('Record a refund'),
  },
  { name: 'fees-admin-overdue', ...admin, path: '/overdue-fees' },
  { name: 'fees-admin-plans', ...admin, path: '/fee-plans' },
  { name: 'fees-admin-plan-form', ...admin, path: '/fee-plans/batch-jee' },
];
