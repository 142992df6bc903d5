import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { SPACE } from '../../constants/layout';
import { useCommandContext } from '../../contexts/AccountContext';
import { usePlatform } from '../../contexts/PlatformContext';
import { useToaster } from '../../contexts/ToastContext';
import { formatCallingCode, getRegionName, searchRegions } from '../../domain/contacts/regions';
import { resolvePhoneRegion, type PhoneRegion } from '../../domain/input/phone';
import { useDiary } from '../../hooks/useDiary';
import { updateProfile } from '../../services/commands/profileCommands';
import { EmptyState } from '../common/EmptyState';
import { Icon } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { PAGE_CONTENT_STYLE } from '../common/Page';
import { StackPage } from '../common/StackPage';
import { TextField } from '../common/TextField';
import { useSlideTolerance } from '../common/useSlideTolerance';

export function RegionList() {
  const navigation = useNavigation();
  const context = useCommandContext();
  const { system } = usePlatform();
  const toaster = useToaster();
  const slideTolerance = useSlideTolerance();
  const keyboardHeight = useKeyboardState((state) => state.height);
  const chosenRegion = useDiary((state) => state.profile?.phoneRegion ?? null);
  const deviceRegion = resolvePhoneRegion(null, system.getRegion());
  const [query, setQuery] = useState('');
  const regions = useMemo(() => searchRegions(query), [query]);

  async function chooseRegion(phoneRegion: PhoneRegion | null) {
    const result = await updateProfile(context, { phoneRegion });
    if (result.ok) navigation.goBack();
    else toaster.showError(result.refusal.message);
  }

  function renderOption(region: PhoneRegion | null, title: string, detail: string) {
    const isSelected = region === chosenRegion;
    return (
      <ListRow
        role="radio"
        aria-checked={isSelected}
        title={title}
        detail={detail}
        trailing={<Icon name={isSelected ? 'checkmark-circle' : 'ellipse-outline'} size={28} />}
        onPress={() => chooseRegion(region)}
      />
    );
  }

  const header = (
    <View style={styles.header}>
      <TextField
        label="Search countries"
        hint="Saved numbers stay as they are."
        value={query}
        onChangeText={setQuery}
        autoCorrect={false}
        enterKeyHint="search"
      />
      {deviceRegion &&
        query === '' &&
        renderOption(null, 'Same as this phone', getRegionName(deviceRegion))}
    </View>
  );
  return (
    <StackPage title="Phone country" hasOwnScroll>
      <FlatList
        {...slideTolerance}
        data={regions}
        keyExtractor={(region) => region}
        renderItem={({ item }) => renderOption(item, getRegionName(item), formatCallingCode(item))}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <EmptyState
            icon="globe-outline"
            title="No country found"
            hint="Try part of its name, or a code such as +44."
            action={{ label: 'Show all countries', onPress: () => setQuery('') }}
          />
        }
        ListFooterComponent={<View style={{ height: keyboardHeight }} />}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
    </StackPage>
  );
}

const styles = StyleSheet.create({
  content: { ...PAGE_CONTENT_STYLE, gap: SPACE.sm },
  header: { gap: SPACE.lg, marginBottom: SPACE.sm },
});
