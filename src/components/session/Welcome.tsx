import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACE } from '../../constants/layout';
import { MEDICAL_NOTICE } from '../../domain/labels';
import type { SignedOutReason } from '../../types/session';
import { ActionButton } from '../common/ActionButton';
import { AppText } from '../common/AppText';
import { Notice } from '../common/Notice';
import { Sheet } from '../common/Sheet';
import { Tappable } from '../common/Tappable';
import { SessionPage } from './SessionPage';
import { SignInActions } from './SignInActions';
import { WelcomeHero } from './WelcomeHero';

const REASON_MESSAGES: Partial<Record<SignedOutReason, string>> = {
  'account-deleted': 'Your account and its records have been deleted.',
  'damaged-session': 'Please sign in again. Your diary is still on this phone.',
};

interface WelcomeProps {
  reason: SignedOutReason;
  /** Readable before the user has given a name or an e-mail address. */
  privacyContent: ReactNode;
}

export function Welcome({ reason, privacyContent }: WelcomeProps) {
  const [isPrivacyOpen, setIsPrivacyOpen] = useState(false);
  const reasonMessage = REASON_MESSAGES[reason];

  const actions = (
    <>
      <SignInActions modes={['sign-in', 'create-account']} />
      <Tappable onPress={() => setIsPrivacyOpen(true)} style={styles.link}>
        <AppText tone="gold" style={styles.linkText}>
          Privacy
        </AppText>
      </Tappable>
    </>
  );
  return (
    <>
      <SessionPage actions={actions}>
        {reasonMessage !== undefined && <Notice text={reasonMessage} />}
        <WelcomeHero />
        <AppText tone="muted" centered style={styles.medicalNotice}>
          {MEDICAL_NOTICE}
        </AppText>
      </SessionPage>
      {isPrivacyOpen && (
        <Sheet title="Privacy" onClose={() => setIsPrivacyOpen(false)}>
          {privacyContent}
          <ActionButton label="Done" onPress={() => setIsPrivacyOpen(false)} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  medicalNotice: { paddingHorizontal: SPACE.md },
  link: {
    alignSelf: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE.xl,
    marginBottom: -SPACE.lg,
  },
  linkText: { textDecorationLine: 'underline' },
});
