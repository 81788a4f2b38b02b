export * from './BookingFormScreen';
export * from './BookingScreen';
export * from './CheckoutScreen';
export * from './ConfirmationScreen';
export * from './MyBookingsScreen';
export * from './OrderFormScreen';
