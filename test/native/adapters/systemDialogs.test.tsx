import './nativeModules';

import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { addressBook } from '../../../src/adapters/device/addressBook';
import { deviceLock } from '../../../src/adapters/device/deviceLock';
import { systemPicker } from '../../../src/adapters/device/picker';
import { telephony } from '../../../src/adapters/device/telephony';
import { createCodedError, describeOnAndroid, describeOnIos, native } from './adapterSupport';

const PHONE = '+442079460123';

describe('deviceLock', () => {
  const { authenticateAsync, getEnrolledLevelAsync } = native.localAuthentication;

  test.each([
    ['no lock', 0, false],
    ['only a passcode', 1, true],
    ['biometrics', 3, true],
  ])('reports availability on a device with %s', async (_description, level, expected) => {
    getEnrolledLevelAsync.mockResolvedValue(level);

    expect(await deviceLock.isAvailable()).toBe(expected);
  });

  test.each([
    [{ success: true }, 'success'],
    [{ success: false, error: 'user_cancel' }, 'cancelled'],
    [{ success: false, error: 'system_cancel' }, 'cancelled'],
    [{ success: false, error: 'passcode_not_set' }, 'unavailable'],
    [{ success: false, error: 'not_enrolled' }, 'unavailable'],
    [{ success: false, error: 'lockout' }, 'failed'],
    [{ success: false, error: 'unknown: -1004, not interactive' }, 'failed'],
  ])('reads %j as %s', async (result, expected) => {
    authenticateAsync.mockResolvedValue(result);

    expect(await deviceLock.authenticate('Unlock Daytide')).toBe(expected);
  });

  test('rejects when the prompt throws', async () => {
    authenticateAsync.mockRejectedValue(new Error('no activity'));

    await expect(deviceLock.authenticate('Unlock Daytide')).rejects.toThrow('no activity');
  });
});

describe('addressBook', () => {
  const { presentContactPickerAsync, requestPermissionsAsync } = native.contacts;

  test('returns every number of the chosen contact', async () => {
    presentContactPickerAsync.mockResolvedValue({
      name: 'Helen Ward',
      phoneNumbers: [{ label: 'home', number: '020 7946 0123' }, { number: '07700 900123' }, {}],
    });

    expect((await addressBook.pickContact()).entry.phoneNumbers).toEqual([
      { label: 'home', number: '020 7946 0123' },
      { label: null, number: '07700 900123' },
    ]);
  });

  test.each([
    [{ name: '山田 花子', firstName: '花子', lastName: '山田' }, '山田 花子'],
    [{ firstName: 'Helen', lastName: 'Ward' }, 'Helen Ward'],
    [{ company: 'Riverside Surgery' }, 'Riverside Surgery'],
    [{}, ''],
  ])('names the contact %j "%s"', async (contact, name) => {
    presentContactPickerAsync.mockResolvedValue(contact);

    expect(await addressBook.pickContact()).toEqual({
      status: 'picked',
      entry: { name, phoneNumbers: [] },
    });
  });

  test('reports a cancelled picker', async () => {
    presentContactPickerAsync.mockResolvedValue(undefined);

    expect(await addressBook.pickContact()).toEqual({ status: 'cancelled' });
  });

  test('reports a picker that throws as unavailable', async () => {
    presentContactPickerAsync.mockRejectedValue(new Error('ActivityNotFoundException'));

    expect(await addressBook.pickContact()).toEqual({ status: 'unavailable' });
  });

  describeOnAndroid('on Android', () => {
    test('does not open the picker when permission is refused', async () => {
      requestPermissionsAsync.mockResolvedValue({ granted: false });

      expect(await addressBook.pickContact()).toEqual({ status: 'denied' });
      expect(presentContactPickerAsync).not.toHaveBeenCalled();
    });
  });

  describeOnIos('on iOS', () => {
    test('does not request access to the address book', async () => {
      await addressBook.pickContact();

      expect(requestPermissionsAsync).not.toHaveBeenCalled();
    });
  });
});

describe('telephony', () => {
  test('opens the composer with the recipient and text', async () => {
    expect(await telephony.composeSms(PHONE, 'Tea & toast?\n薬')).toBe('opened');
    expect(native.sms.sendSMSAsync).toHaveBeenCalledWith([PHONE], 'Tea & toast?\n薬', {});
  });

  test('reports a cancelled message as opened', async () => {
    native.sms.sendSMSAsync.mockResolvedValue({ result: 'cancelled' });

    expect(await telephony.composeSms(PHONE, 'Hello')).toBe('opened');
  });

  test('reports a device without SMS', async () => {
    native.sms.isAvailableAsync.mockResolvedValue(false);

    expect(await telephony.composeSms(PHONE, 'Hello')).toBe('unavailable');
  });

  test.each([
    ['ERR_S_MS_PENDING', 'opened'],
    ['ERR_MISSING_SM_SAPP', 'unavailable'],
  ])('reads the composer error %s as %s', async (code, expected) => {
    native.sms.sendSMSAsync.mockRejectedValue(createCodedError(code));

    expect(await telephony.composeSms(PHONE, 'Hello')).toBe(expected);
  });

  test.each([PHONE, '999'])('calls %s through a tel: link', async (phone) => {
    expect(await telephony.startCall(phone)).toBe('opened');
    expect(Linking.openURL).toHaveBeenCalledWith(`tel:${phone}`);
  });

  test.each([
    ['a cancelled confirmation', true, 'opened'],
    ['a device without a dialler', false, 'unavailable'],
  ])('handles %s', async (_description, canOpenUrl, expected) => {
    Linking.openURL.mockRejectedValueOnce(new Error('Unable to open URL'));
    Linking.canOpenURL.mockResolvedValueOnce(canOpenUrl);

    expect(await telephony.startCall(PHONE)).toBe(expected);
  });
});

describe('systemPicker', () => {
  const SELECTIONS = [
    { mode: 'date', value: '1952-03-01', selected: '1952-02-29T12:00Z', expected: '1952-02-29' },
    { mode: 'time', value: '08:00', selected: '2000-01-01T00:05Z', expected: '00:05' },
  ];

  function createProps(mode, value) {
    return { mode, value, colorScheme: 'dark', onChange: jest.fn(), onClose: jest.fn() };
  }

  describeOnIos('on iOS', () => {
    test.each(SELECTIONS)('reports the selected $mode', ({ mode, value, selected, expected }) => {
      const props = createProps(mode, value);
      render(<systemPicker.Component {...props} />);
      fireEvent(screen.root, 'change', { nativeEvent: { timestamp: Date.parse(selected) } });

      expect(props.onChange).toHaveBeenCalledWith(expected);
    });
  });

  describeOnAndroid('on Android', () => {
    async function renderUntilClosed(props) {
      render(<systemPicker.Component {...props} />);
      await waitFor(() => expect(props.onClose).toHaveBeenCalledTimes(1));
    }

    test.each(SELECTIONS)(
      'reports the selected $mode',
      async ({ mode, value, selected, expected }) => {
        native[`${mode}Dialog`].open.mockResolvedValue({
          action: `${mode}SetAction`,
          timestamp: Date.parse(selected),
        });
        const props = createProps(mode, value);
        await renderUntilClosed(props);

        expect(props.onChange).toHaveBeenCalledWith(expected);
      },
    );

    test.each([
      ['is cancelled', async () => ({ action: 'dismissedAction' })],
      ['throws', () => Promise.reject(new Error('no activity'))],
    ])('closes without a value when the dialog %s', async (_description, openDialog) => {
      native.timeDialog.open.mockImplementation(openDialog);
      const props = createProps('time', '08:00');
      await renderUntilClosed(props);

      expect(props.onChange).not.toHaveBeenCalled();
    });

    test('does not reset the open dialog when its parent renders', () => {
      native.timeDialog.open.mockReturnValue(new Promise(() => undefined));
      render(<systemPicker.Component {...createProps('time', '08:00')} />);
      screen.rerender(<systemPicker.Component {...createProps('time', '08:00')} />);

      expect(native.timeDialog.open).toHaveBeenCalledTimes(1);
    });
  });
});
