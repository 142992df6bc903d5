import { useNavigation } from '@react-navigation/native';
import { FlatList, StyleSheet } from 'react-native';

import { SPACE } from '../../constants/layout';
import { useDiary } from '../../hooks/useDiary';
import { useHasReferenceData } from '../../hooks/useHasReferenceData';
import { ActionButton } from '../common/ActionButton';
import { Columns } from '../common/Columns';
import { EmptyState } from '../common/EmptyState';
import { Page, PAGE_CONTENT_STYLE } from '../common/Page';
import { useSlideTolerance } from '../common/useSlideTolerance';
import { ContactCard } from './ContactCard';

const EMPTY_TEXT = {
  title: 'No contacts yet',
  hint: 'Add the people you rely on, with messages ready for when typing or talking is hard.',
};
const RESTORING_TEXT = {
  title: 'Waiting for your backup',
  hint: 'Any contacts that you saved before will appear once this phone is online.',
};

export function ContactList() {
  const navigation = useNavigation();
  const slideTolerance = useSlideTolerance();
  const hasReferenceData = useHasReferenceData();
  const contacts = useDiary((state) => state.contacts);
  const addAction = { label: 'Add contact', onPress: () => navigation.navigate('ContactForm', {}) };

  if (contacts.length === 0) {
    return (
      <Page>
        <EmptyState
          icon="people-outline"
          {...(hasReferenceData ? EMPTY_TEXT : RESTORING_TEXT)}
          action={addAction}
        />
      </Page>
    );
  }

  const actions = (
    <Columns>
      <ActionButton icon="person-add-outline" {...addAction} />
      {contacts.length > 1 && (
        <ActionButton
          icon="swap-vertical"
          label="Reorder"
          onPress={() => navigation.navigate('ContactOrder')}
        />
      )}
    </Columns>
  );
  return (
    <Page hasOwnScroll>
      <FlatList
        {...slideTolerance}
        data={contacts}
        renderItem={({ item }) => <ContactCard contact={item} />}
        ListHeaderComponent={actions}
        alwaysBounceVertical={false}
        contentContainerStyle={styles.content}
      />
    </Page>
  );
}

const styles = StyleSheet.create({ content: { ...PAGE_CONTENT_STYLE, gap: SPACE.lg } });
