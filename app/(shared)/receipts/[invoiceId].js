export { ReceiptScreen as default } from '../../../src/features/fees/receipt/ReceiptScreen.js';
