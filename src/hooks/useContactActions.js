import { useState } from 'react';
import { Platform } from 'react-native';
import { useDevice } from '../context/DeviceContext.js';
import { findPhoneNumbers, getRouteUrl } from '../helpers/contactLinks.js';
import { formatAddress } from '../helpers/format.js';

/** Route and Call. `dialog` is set when the user must choose a number, or copy the text. */
export default function useContactActions(customer) {
  const { openUrl, copyText } = useDevice();
  const [dialog, setDialog] = useState(null);

  async function openOrOfferCopy(kind, { url, text }) {
    setDialog(null);
    try {
      await openUrl(url);
    } catch {
      setDialog({ kind, text });
    }
  }

  const callNumber = (number) => openOrOfferCopy('phone', number);

  function callCustomer() {
    const numbers = findPhoneNumbers(customer.phone);
    if (numbers.length === 1) {
      callNumber(numbers[0]);
    } else if (numbers.length > 1) {
      setDialog({ kind: 'choice', numbers });
    } else if (/\d/.test(customer.phone ?? '')) {
      setDialog({ kind: 'phone', text: customer.phone });
    } else {
      setDialog({ kind: 'none' });
    }
  }

  function openRoute() {
    const address = formatAddress(customer);
    openOrOfferCopy('address', { url: getRouteUrl(address, Platform.OS), text: address });
  }

  async function copyDialogText() {
    await copyText(dialog.text);
    setDialog(null);
  }

  const closeDialog = () => setDialog(null);
  return { dialog, openRoute, callCustomer, callNumber, copyDialogText, closeDialog };
}
