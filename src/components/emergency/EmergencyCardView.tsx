import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import { formatBirthDateWithAge } from '../../domain/emergency/birthDate';
import { CARD_LABELS } from '../../domain/emergency/card';
import { formatPhone } from '../../domain/input/phone';
import { useKeepAwake } from '../../hooks/useKeepAwake';
import { useToday } from '../../hooks/useNow';
import { ActionButton } from '../common/ActionButton';
import { Card } from '../common/Card';
import { Page } from '../common/Page';
import { CallButton } from './CallButton';
import { CardEntry } from './CardEntry';
import { CardHeadline } from './CardHeadline';
import { ContactCallButton } from './ContactCallButton';
import { MedicationSection } from './MedicationSection';
import { MissingValue } from './MissingValue';
import { useCardContent } from './useCardContent';
import { useUndoSuppression } from './useUndoSuppression';

/** Below this window height per unit of text scale, the call buttons can hide the allergies. */
const MIN_FULL_LAYOUT_HEIGHT = 660;

interface EmergencyCardViewProps {
  onBack: () => void;
  onSpeak: () => void;
  headerActions?: ReactNode;
  /** The owner's controls, shown below the card. */
  children?: ReactNode;
}

/** Needs no navigator. What a bystander needs comes first, then what a paramedic asks first. */
export function EmergencyCardView({
  onBack,
  onSpeak,
  headerActions,
  children,
}: EmergencyCardViewProps) {
  const { palette, textScale } = useTheme();
  const isCondensed = useWindowDimensions().height / textScale < MIN_FULL_LAYOUT_HEIGHT;
  const today = useToday();
  const { card, medications, contacts } = useCardContent();
  const [firstContact] = contacts;
  // A helper could not unlock the phone again if it locked while they read.
  useKeepAwake();
  useUndoSuppression();

  const alertStyle = [styles.alerts, { borderColor: palette.danger }];
  const allergies = <CardEntry isProminent label={CARD_LABELS.allergies} value={card.allergies} />;
  return (
    <Page header={{ title: 'Emergency card', isEmergency: true, onBack, actions: headerActions }}>
      <CardHeadline fullName={card.fullName} isCondensed={isCondensed} />
      <ActionButton
        variant="primary"
        icon="volume-high"
        label="Speak for me"
        onPress={onSpeak}
        style={styles.speakButton}
      />
      {isCondensed && <Card style={alertStyle}>{allergies}</Card>}
      {firstContact && <ContactCallButton contact={firstContact} />}
      {card.emergencyNumber !== null && (
        <CallButton
          isEmergencyService
          label={`Call ${card.emergencyNumber}`}
          detail="Emergency services"
          phone={card.emergencyNumber}
        />
      )}
      <Card style={alertStyle}>
        {!isCondensed && allergies}
        <CardEntry isProminent label={CARD_LABELS.implantedDevices} value={card.implantedDevices} />
      </Card>
      <MedicationSection medications={medications} />
      <Card title="My care">
        <CardEntry label={CARD_LABELS.doctorInstructions} value={card.doctorInstructions} />
        <CardEntry label={CARD_LABELS.swallowingNeeds} value={card.swallowingNeeds} />
        <CardEntry label={CARD_LABELS.conditions} value={card.conditions} />
      </Card>
      <Card title="About me">
        <CardEntry label={CARD_LABELS.fullName} value={card.fullName} />
        <CardEntry
          label={CARD_LABELS.birthDate}
          value={card.birthDate && formatBirthDateWithAge(card.birthDate, today)}
        />
        <CardEntry label={CARD_LABELS.bloodType} value={card.bloodType} />
        <CardEntry label={CARD_LABELS.notes} value={card.notes} />
      </Card>
      <Card title="Doctor and hospital">
        <CardEntry label={CARD_LABELS.doctorName} value={card.doctorName} />
        <CardEntry label={CARD_LABELS.hospitalName} value={card.hospitalName} />
        {card.hospitalPhone === null ? (
          <CardEntry label={CARD_LABELS.hospitalPhone} value={null} />
        ) : (
          <CallButton
            label="Call the hospital"
            detail={formatPhone(card.hospitalPhone)}
            phone={card.hospitalPhone}
          />
        )}
      </Card>
      <Card title={CARD_LABELS.contacts}>
        {contacts.length === 0 && <MissingValue />}
        {contacts.map((contact) => (
          <ContactCallButton key={contact.id} contact={contact} />
        ))}
        <CardEntry label={CARD_LABELS.emergencyNumber} value={card.emergencyNumber} />
      </Card>
      {children}
    </Page>
  );
}

const styles = StyleSheet.create({
  speakButton: { minHeight: 72 },
  alerts: { borderWidth: 2 },
});
