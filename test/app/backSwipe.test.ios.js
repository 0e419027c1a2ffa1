import { fireEventAsync, screen } from '@testing-library/react-native';
import { t } from 'i18next';
import { fillPayment, openEntryEditor, queryHeading } from './support/app.js';

// As react-native-screens does, reports a cancelled swipe if the screen prevents its dismissal.
function swipeBack() {
  const topScreen = screen.UNSAFE_getAllByType('RNSScreen').at(-1);
  const eventName = topScreen.props.preventNativeDismiss ? 'nativeDismissCancelled' : 'dismissed';
  return fireEventAsync(topScreen, eventName, { nativeEvent: { dismissCount: 1 } });
}

describe("iOS's back swipe", () => {
  test('leaves an unchanged form without asking', async () => {
    await openEntryEditor();
    await swipeBack();
    expect(queryHeading(t('timeLog.title'))).toBeOnTheScreen();
  });

  test('asks before leaving a typed payment', async () => {
    await fillPayment();
    await swipeBack();
    expect(queryHeading(t('discardChanges.title'))).toBeOnTheScreen();
  });
});
