import { useState } from 'react';

import { usePlatform } from '../../contexts/PlatformContext';
import type { AddressBookEntry } from '../../types/device';
import { ActionButton } from '../common/ActionButton';
import { Field } from '../common/Field';
import { ListRow } from '../common/ListRow';
import { Notice } from '../common/Notice';

const NOTICES = {
  denied:
    "Address book access is off. Type the contact below, or allow Contacts in your phone's settings.",
  unavailable: 'The address book could not be opened. Type the contact below.',
  noNumber: 'Your address book has no number for this person. Type one below.',
  settingsFailed: "Open your phone's settings, find Daytide and allow Contacts.",
};
const NUMBER_QUESTION = 'Which number?';

interface AddressBookImportProps {
  /** `phone` is empty until one of several numbers is chosen, and when the entry has none. */
  onImport: (name: string, phone: string) => void;
}

export function AddressBookImport({ onImport }: AddressBookImportProps) {
  const { addressBook, feedback, system } = usePlatform();
  const [noticeKey, setNoticeKey] = useState<keyof typeof NOTICES | null>(null);
  const [pendingEntry, setPendingEntry] = useState<AddressBookEntry | null>(null);

  function showNotice(key: keyof typeof NOTICES) {
    setNoticeKey(key);
    feedback.announce(NOTICES[key]);
  }

  function importNumber(name: string, phone: string) {
    setPendingEntry(null);
    setNoticeKey(null);
    onImport(name, phone);
  }

  function importEntry(entry: AddressBookEntry) {
    const [firstNumber, secondNumber] = entry.phoneNumbers;
    if (firstNumber && !secondNumber) return importNumber(entry.name, firstNumber.number);
    importNumber(entry.name, '');
    if (!firstNumber) return showNotice('noNumber');
    setPendingEntry(entry);
    feedback.announce(NUMBER_QUESTION);
  }

  async function pickContact() {
    const result = await addressBook
      .pickContact()
      .catch(() => ({ status: 'unavailable' as const }));
    if (result.status === 'picked') importEntry(result.entry);
    else if (result.status !== 'cancelled') showNotice(result.status);
  }

  function openSettings() {
    // Restores the address book button, for a user who returns with the permission granted.
    setNoticeKey(null);
    return system.openAppSettings().catch(() => showNotice('settingsFailed'));
  }

  if (noticeKey === 'denied') {
    return (
      <Notice
        text={NOTICES.denied}
        action={{ label: 'Open phone settings', onPress: openSettings }}
      />
    );
  }
  return (
    <>
      <ActionButton icon="book-outline" label="Choose from address book" onPress={pickContact} />
      {noticeKey && <Notice text={NOTICES[noticeKey]} />}
      {pendingEntry && (
        <Field label={NUMBER_QUESTION} hint="Text messages need a mobile number.">
          {pendingEntry.phoneNumbers.map(({ label, number }, index) => (
            <ListRow
              key={index}
              icon="call-outline"
              title={number}
              detail={label}
              onPress={() => importNumber(pendingEntry.name, number)}
            />
          ))}
        </Field>
      )}
    </>
  );
}
