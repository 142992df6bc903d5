import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

import type { SymptomType } from '../domain/records/events';
import type { DayKey, DayRange, MonthKey } from '../domain/time/calendar';

export type TabParams = {
  Home: undefined;
  History: undefined;
  Health: undefined;
  Consultation: undefined;
  Contacts: undefined;
};

/** Edits `event`, or adds a new event on `day` (today by default). */
export interface EventFormParams {
  event?: { id: string; month: MonthKey };
  day?: DayKey;
}

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  OffPeriodForm: EventFormParams;
  DoseForm: EventFormParams;
  SymptomForm: EventFormParams & { type?: SymptomType };
  NoOffDay: EventFormParams;
  Medications: undefined;
  MedicationForm: { medicationId?: string };
  Symptoms: undefined;
  DoctorView: { range: DayRange };
  DoctorQuestionForm: { questionId?: string };
  ContactDetail: { contactId: string };
  ContactForm: { contactId?: string; isEmergency?: boolean };
  ContactOrder: undefined;
  MessageForm: { contactId: string; messageId?: string };
  MessageOrder: { contactId: string };
  EmergencyCard: undefined;
  EmergencyCardForm: undefined;
  Speak: undefined;
  PhrasesForm: undefined;
  Settings: undefined;
  Reminders: undefined;
  Backup: undefined;
  Export: undefined;
  PhoneRegion: undefined;
  About: undefined;
  Privacy: undefined;
  TextSize: undefined;
  DeleteAccount: undefined;
  AccountDeleted: undefined;
};

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

/** The screens of one area, by route name. */
export type RouteTable = { [Name in keyof StackParams]?: ComponentType<ScreenProps<Name>> };

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParams {}
  }
}
