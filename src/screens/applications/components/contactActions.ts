import { Linking } from 'react-native';
import { showErrorToast } from '../../../components/toast';

export function dialPhone(phone: string): void {
  Linking.openURL(`tel:${phone}`).catch(showErrorToast);
}

export function composeEmail(email: string): void {
  const address = email.split('@').map(encodeURIComponent).join('@');
  Linking.openURL(`mailto:${address}`).catch(showErrorToast);
}
