import { Linking } from 'react-native';

/** Hands a `tel:` or `sms:` address to the phone's own app. */
export const openDialler = (address: string): Promise<unknown> => Linking.openURL(address);
