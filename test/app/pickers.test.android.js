import { screen } from '@testing-library/react-native';
import { t } from 'i18next';
import { NativeModules } from 'react-native';
import { getControl, openEntryEditor, tapControl } from './support/app.js';

const { RNCDatePicker, RNCTimePicker } = NativeModules;

async function pickTime(fieldLabel, hours, minutes) {
  RNCTimePicker.open.mockImplementationOnce(async ({ value }) => ({
    action: 'timeSetAction',
    timestamp: new Date(value).setHours(hours, minutes),
  }));
  await tapControl(fieldLabel);
}

async function pickDate(date) {
  RNCDatePicker.open.mockResolvedValueOnce({ action: 'dateSetAction', timestamp: date.getTime() });
  await tapControl(t('entry.date'));
}

beforeEach(() => {
  const unansweredDialog = new Promise(() => {});
  RNCDatePicker.open.mockReturnValue(unansweredDialog);
  RNCTimePicker.open.mockReturnValue(unansweredDialog);
});

describe("Android's picker dialogs", () => {
  test('give the saved entry its date and times', async () => {
    const { api } = await openEntryEditor();
    await pickDate(new Date(2027, 5, 14, 12));
    await pickTime(t('entry.start'), 0, 5);
    await pickTime(t('entry.end'), 13, 40);
    await tapControl(t('actions.save'));
    expect([...api.segments.values()]).toMatchObject([
      { startAt: Date.parse('2027-06-14T00:05'), endAt: Date.parse('2027-06-14T13:40') },
    ]);
  });

  test("open on the field's time, with a 24-hour clock", async () => {
    await openEntryEditor();
    await pickTime(t('entry.start'), 7, 45);
    await tapControl(t('entry.start'));
    const [{ value, is24Hour }] = RNCTimePicker.open.mock.lastCall;
    expect(new Date(value).toTimeString()).toMatch(/^07:45/);
    expect(is24Hour).toBe(true);
  });

  test('offer no date after today', async () => {
    await openEntryEditor();
    await tapControl(t('entry.date'));
    expect(RNCDatePicker.open.mock.lastCall[0].maximumDate).toBe(Date.parse('2027-06-15T23:59'));
  });

  test("have buttons in the app's language", async () => {
    await openEntryEditor();
    await tapControl(t('entry.start'));
    expect(RNCTimePicker.open.mock.lastCall[0].dialogButtons.negative.label).toBe('Annuleren');
  });

  test('do not open again when the screen renders', async () => {
    const phone = await openEntryEditor();
    await tapControl(t('entry.start'));
    await phone.changeSettings({ colorScheme: 'dark' });
    expect(RNCTimePicker.open).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['a cancel', async () => ({ action: 'dismissedAction' })],
    ['an error', () => Promise.reject(new Error('Not attached to an Activity'))],
  ])('change nothing after %s, and open again', async (_outcome, openDialog) => {
    await openEntryEditor();
    RNCTimePicker.open.mockImplementationOnce(openDialog);
    await tapControl(t('entry.end'));
    expect(getControl(t('entry.end'))).toHaveTextContent(/10:00/);
    await pickTime(t('entry.end'), 9, 50);
    expect(getControl(t('entry.end'))).toHaveTextContent(/09:50/);
  });

  test('close when a forced sign-out removes their screen', async () => {
    const phone = await openEntryEditor();
    await tapControl(t('entry.start'));
    phone.user.active = false;
    await phone.emitAppState('active');
    expect(screen.getByText(t('reasons.account_disabled'))).toBeOnTheScreen();
    expect(RNCTimePicker.dismiss).toHaveBeenCalledTimes(1);
  });
});
