import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { Keyboard, type TextInput } from 'react-native';

import { usePlatform } from '../../contexts/PlatformContext';
import { useSession } from '../../contexts/SessionContext';
import { useToaster } from '../../contexts/ToastContext';
import {
  DELETE_CONFIRMATION_WORD,
  isDeleteConfirmation,
} from '../../domain/input/deleteConfirmation';
import { deleteAccount, type DeletionFailure } from '../../services/session/deleteAccount';
import { ActionButton } from '../common/ActionButton';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { KeyboardPage } from '../common/KeyboardPage';
import { TextField } from '../common/TextField';
import { DeletionFailureSheet } from './DeletionFailureSheet';

const CONFIRMATION_ERROR = `Please type the word ${DELETE_CONFIRMATION_WORD}.`;

export function DeleteAccountForm() {
  const session = useSession();
  const navigation = useNavigation();
  const toaster = useToaster();
  const { feedback } = usePlatform();
  const [confirmation, setConfirmation] = useState('');
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [isDeleting, setIsDeleting] = useState(false);
  const [failure, setFailure] = useState<DeletionFailure | null>(null);
  const inputRef = useRef<TextInput>(null);
  const isConfirmed = isDeleteConfirmation(confirmation);

  async function submitDeletion() {
    setHasSubmitted(true);
    if (!isConfirmed) {
      inputRef.current?.focus();
      return feedback.announce(CONFIRMATION_ERROR);
    }
    Keyboard.dismiss();
    setFailure(null);
    setIsDeleting(true);
    const outcome = await deleteAccount(session);
    setIsDeleting(false);
    if (outcome === 'deleted') return;
    if (navigation.isFocused()) setFailure(outcome);
    else toaster.showError('Deleting your account did not finish. You can retry in Settings.');
  }

  const footer = (
    <ActionButton
      variant="danger"
      label={isDeleting ? 'Deleting…' : 'Delete my account'}
      isBusy={isDeleting}
      onPress={submitDeletion}
    />
  );
  return (
    <KeyboardPage title="Delete account" footer={footer}>
      <Card title="This cannot be undone">
        <AppText>
          Your diary, medications, contacts and emergency card will be deleted from your backup and
          from this phone.
        </AppText>
        <ActionButton
          icon="download-outline"
          label="Export a copy first"
          onPress={() => navigation.navigate('Export')}
        />
      </Card>
      <TextField
        ref={inputRef}
        label={`Type ${DELETE_CONFIRMATION_WORD} to confirm`}
        value={confirmation}
        onChangeText={setConfirmation}
        error={hasSubmitted && !isConfirmed ? CONFIRMATION_ERROR : undefined}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
      {failure && (
        <DeletionFailureSheet
          failure={failure}
          onRetry={submitDeletion}
          onClose={() => setFailure(null)}
        />
      )}
    </KeyboardPage>
  );
}
