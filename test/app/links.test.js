import { screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { t } from 'i18next';
import { Linking, Platform } from 'react-native';
import { openOrder, queryHeading, tapControl } from './support/app.js';

const ROUTE_URL_PREFIX = Platform.select({ ios: 'maps://?daddr=', android: 'geo:0,0?q=' });

const listOpenedUrls = () => Linking.openURL.mock.calls.flat();

describe('Route', () => {
  test.each([
    ['Teststraat 1', 'Teststraat%201'],
    ["Rue de l'Église 5", 'Rue%20de%20l%27%C3%89glise%205'],
    ['Kaai 3/B & 4 #2', 'Kaai%203%2FB%20%26%204%20%232'],
    ['Dorp 7 (achteraan)', 'Dorp%207%20%28achteraan%29'],
  ])("hands %s to the platform's maps app whole", async (street, encodedStreet) => {
    await openOrder({ street, postalCode: '9000', city: 'Gent' });
    await tapControl(t('order.route'));
    expect(listOpenedUrls()).toEqual([`${ROUTE_URL_PREFIX}${encodedStreet}%2C%209000%20Gent`]);
  });

  test('offers the address for copying when no app opens', async () => {
    await openOrder({ street: 'Dorp 7', postalCode: '9000', city: 'Gent' });
    Linking.openURL.mockRejectedValue(new Error('Unable to open URL'));
    await tapControl(t('order.route'));
    await tapControl(t('contact.copy'));
    expect(setStringAsync).toHaveBeenCalledWith('Dorp 7, 9000 Gent');
  });
});

describe('Call', () => {
  test.each(['0475/00.00.00', '+32 (0)475 00 00 00', 'gsm: 0032 475 000000'])(
    'dials %s as +32475000000, and shows it as typed',
    async (phone) => {
      await openOrder({ phone });
      await tapControl(t('order.call'));
      expect(listOpenedUrls()).toEqual(['tel:+32475000000']);
      expect(screen.getByText(phone)).toBeOnTheScreen();
    },
  );

  test.each([' / ', ', ', ' of '])('offers both numbers around "%s"', async (separator) => {
    await openOrder({ phone: `0475 00 00 00${separator}09 222 00 00` });
    await tapControl(t('order.call'));
    expect(screen.getByRole('button', { name: '0475 00 00 00' })).toBeOnTheScreen();
    await tapControl('09 222 00 00');
    expect(listOpenedUrls()).toEqual(['tel:+3292220000']);
  });

  test.each([null, 'geen'])('says that there is no number for %p', async (phone) => {
    await openOrder({ phone });
    await tapControl(t('order.call'));
    expect(queryHeading(t('contact.none.title'))).toBeOnTheScreen();
    expect(listOpenedUrls()).toEqual([]);
  });

  test('offers the number for copying when no dialer opens', async () => {
    await openOrder({ phone: '0475/00.00.00' });
    Linking.openURL.mockRejectedValue(new Error('Unable to open URL'));
    await tapControl(t('order.call'));
    await tapControl(t('contact.copy'));
    expect(setStringAsync).toHaveBeenCalledWith('0475/00.00.00');
  });
});
