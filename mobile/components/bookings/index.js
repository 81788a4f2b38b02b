export * from './BookingCard';
export * from './CancellationNotes';
export * from './DeliveryFields';
export * from './DraftScreen';
export * from './PaymentChoice';
export * from './Receipt';
export * from './SlotPicker';
export * from './Ticket';
