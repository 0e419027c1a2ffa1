import { fireEvent, screen } from '@testing-library/react-native';
import { t } from 'i18next';
import {
  advanceTime,
  getControl,
  openEntryEditor,
  TAP_INTERVAL_MS,
  tapControl,
} from './support/app.js';

const getWheels = () => screen.UNSAFE_getByType('RNDateTimePicker');

/** Opens the picker of a field, and turns its wheels to what `changeDate` returns. */
async function turnWheels(fieldLabel, changeDate) {
  await tapControl(fieldLabel);
  await advanceTime(TAP_INTERVAL_MS);
  const timestamp = changeDate(new Date(getWheels().props.date));
  fireEvent(getWheels(), 'change', { nativeEvent: { timestamp } });
}

async function pickValue(fieldLabel, changeDate) {
  await turnWheels(fieldLabel, changeDate);
  await tapControl(t('actions.confirm'));
}

describe("iOS's picker wheels", () => {
  test('give the saved entry its date and times', async () => {
    const { api } = await openEntryEditor();
    await pickValue(t('entry.date'), (date) => date.setDate(13));
    await pickValue(t('entry.start'), (date) => date.setHours(12, 0));
    await pickValue(t('entry.end'), (date) => date.setHours(23, 59));
    await tapControl(t('actions.save'));
    expect([...api.segments.values()]).toMatchObject([
      { startAt: Date.parse('2027-06-13T12:00'), endAt: Date.parse('2027-06-13T23:59') },
    ]);
  });

  test("open on the field's time", async () => {
    await openEntryEditor();
    await tapControl(t('entry.end'));
    expect(new Date(getWheels().props.date).toTimeString()).toMatch(/^10:00/);
  });

  test('offer no date after today', async () => {
    await openEntryEditor();
    await tapControl(t('entry.date'));
    expect(getWheels()).toHaveProp('maximumDate', Date.parse('2027-06-15T23:59'));
  });

  test("follow the app's language and theme", async () => {
    const phone = await openEntryEditor();
    await phone.changeSettings({ languageCode: 'fr', colorScheme: 'dark' });
    await tapControl(t('entry.start'));
    expect(getWheels().props).toMatchObject({ locale: 'fr-BE', themeVariant: 'dark' });
  });

  test('change nothing after a cancel', async () => {
    await openEntryEditor();
    await turnWheels(t('entry.end'), (date) => date.setHours(9, 50));
    await tapControl(t('actions.cancel'));
    expect(getControl(t('entry.end'))).toHaveTextContent(/10:00/);
  });
});
