import { OPERATOR_CLASSES, searchQuerySchema, US_STATES, type SearchQuery } from '@callsign-lookup/core';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { z } from 'zod';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Deferred } from '../../ui/Deferred';
import { layout } from '../../ui/layout';
import { SelectField } from '../../ui/SelectField';
import { TextField } from '../../ui/TextField';
import { spacing } from '../../ui/tokens';
import { useAnnouncement } from '../../ui/useAnnouncement';

const EMPTY_VALUES = { name: '', city: '', state: '', zip: '', operClass: '' };
const STATE_OPTIONS = [
  { value: '', label: 'Any state' },
  ...US_STATES.map(({ code, name }) => ({ value: code, label: `${name} (${code})` })),
];
const CLASS_OPTIONS = [
  { value: '', label: 'Any class' },
  ...OPERATOR_CLASSES.map((operClass) => ({ value: operClass, label: operClass })),
];

type FieldName = keyof typeof EMPTY_VALUES;

/** `onSearch` receives `null` when the form is cleared or rejected. */
export function SearchForm({ onSearch }: { onSearch: (query: SearchQuery | null) => void }) {
  const [values, setValues] = useState(EMPTY_VALUES);
  const [errors, setErrors] = useState<z.core.$ZodFlattenedError<SearchQuery> | null>(null);
  const formError = errors?.formErrors[0];
  useAnnouncement(formError);

  const submitForm = useLatestCallback(() => {
    const result = searchQuerySchema.safeParse(values);
    setErrors(result.success ? null : z.flattenError(result.error));
    Keyboard.dismiss();
    onSearch(result.data ?? null);
  });

  function clearForm() {
    setValues(EMPTY_VALUES);
    setErrors(null);
    onSearch(null);
  }

  // Stable handlers, so that a keystroke renders only its own field.
  const [changeHandlers] = useState(() => {
    const createHandler = (name: FieldName) => (value: string) => {
      setValues((currentValues) => ({ ...currentValues, [name]: value }));
      setErrors(null);
    };
    return {
      name: createHandler('name'),
      city: createHandler('city'),
      state: createHandler('state'),
      zip: createHandler('zip'),
      operClass: createHandler('operClass'),
    };
  });
  const getSelectProps = (name: FieldName) => ({ value: values[name], onChange: changeHandlers[name] });
  const getTextProps = (name: FieldName) =>
    ({
      value: values[name],
      error: errors?.fieldErrors[name]?.[0],
      autoCapitalize: 'words',
      autoComplete: 'off',
      enterKeyHint: 'search',
      onChangeText: changeHandlers[name],
      onSubmitEditing: submitForm,
    }) as const;

  return (
    <View style={layout.stack}>
      <TextField label="Name" placeholder="Person or club" {...getTextProps('name')} />
      <View style={styles.fieldRow}>
        <View style={styles.cityColumn}>
          <TextField label="City" {...getTextProps('city')} />
        </View>
        <View style={styles.zipColumn}>
          <TextField label="ZIP" inputMode="numeric" {...getTextProps('zip')} />
        </View>
      </View>
      <Deferred>
        <SelectField label="State" options={STATE_OPTIONS} {...getSelectProps('state')} />
        <SelectField label="Class" options={CLASS_OPTIONS} {...getSelectProps('operClass')} />
        {formError !== undefined && <AppText tone="error">{formError}</AppText>}
        <View style={styles.fieldRow}>
          <Button
            variant="primary"
            icon={Search}
            label="Search"
            style={styles.searchButton}
            onPress={submitForm}
          />
          <Button label="Clear" onPress={clearForm} />
        </View>
      </Deferred>
    </View>
  );
}

const styles = StyleSheet.create({
  fieldRow: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  cityColumn: { flex: 4 },
  zipColumn: { flex: 3 },
  searchButton: { flexGrow: 1 },
});
