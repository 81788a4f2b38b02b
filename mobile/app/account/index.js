export * from './AccountScreen';
export * from './AddressScreen';
export * from './AddressesScreen';
export * from './DeleteAccountScreen';
export * from './ProfileScreen';
export * from './SignInScreen';
