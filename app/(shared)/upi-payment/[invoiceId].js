export { UpiPaymentScreen as default } from '../../../src/features/fees/payment/UpiPaymentScreen.js';
