import { useNavigation } from '@react-navigation/native';
import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';

import { formatCallingCode, getRegionName } from '../../domain/contacts/regions';
import { usePhoneRegion } from '../../hooks/usePhoneRegion';
import { Field } from './Field';
import { FormTextField } from './FormTextField';
import { ListRow } from './ListRow';

/** Keeps a whole international number in view on a narrow phone. */
const MAX_TEXT_SCALE = 1.5;

interface FormPhoneFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  label: string;
}

/** A phone number field, with the region in which it is read and a link to change that. */
export function FormPhoneField<Values extends FieldValues>(props: FormPhoneFieldProps<Values>) {
  const navigation = useNavigation();
  const region = usePhoneRegion();
  return (
    <Field>
      <FormTextField
        {...props}
        hint="One number with its area code, and no extension"
        maxScale={MAX_TEXT_SCALE}
        inputMode="tel"
        autoComplete="off"
      />
      <ListRow
        icon="globe-outline"
        title={
          region ? `${getRegionName(region)} (${formatCallingCode(region)})` : 'Choose a country'
        }
        detail="For a number without +"
        onPress={() => navigation.navigate('PhoneRegion')}
      />
    </Field>
  );
}
