import noop from 'lodash-es/noop';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import DropDownPicker from 'react-native-dropdown-picker';
import { plainWords } from '../../../domain/text/words';
import { useIsCovered } from '../../hooks/useIsCovered';
import { colors, useTheme } from '../../theme';
import { Choice } from './Choice';
import { Field, inputBox } from './Field';
import { Icon } from './Icon';
import type { PickerProps } from './RadioCards';
import { Text } from './Text';

const Arrow = () => <Icon name="expand-more" color="secondary" />;

function Close() {
  const { tw } = useTheme();
  return (
    <View role="img" aria-label="Close" style={tw`size-12 items-center justify-center`}>
      <Icon name="close" color="secondary" />
    </View>
  );
}

const NoMatch = () => <Text color="secondary">Nothing matches. Check the spelling.</Text>;

const squashed = (text: string) => plainWords(text).join('');

/** One choice from a long list, which opens full screen with a search. */
export function Dropdown<Value extends string>(props: PickerProps<Value>) {
  const { options, value, onChange, ...field } = props;
  const { tw, reduceMotion } = useTheme();
  const isCovered = useIsCovered();
  const [isOpen, setIsOpen] = useState(false);
  const [search, setSearch] = useState('');
  const chosen = options.find(option => option.value === value)?.label;
  const matches = useMemo(
    () =>
      options.filter(option =>
        squashed(`${option.label} ${option.description ?? ''}`).includes(squashed(search)),
      ),
    [options, search],
  );
  const type = 'font-regular text-base';

  return (
    <Field {...field}>
      <DropDownPicker<Value>
        open={isOpen && !isCovered}
        setOpen={setIsOpen}
        onOpen={() => setSearch('')}
        items={matches}
        value={null}
        setValue={noop}
        placeholder={chosen ?? 'Choose'}
        listMode="MODAL"
        dropDownDirection="BOTTOM"
        zIndex={0}
        style={tw`${inputBox(field.error, false)} min-h-13 px-3`}
        textStyle={tw`${type} ${chosen ? 'text-ink' : 'text-secondary'}`}
        labelProps={{ allowFontScaling: false }}
        props={{ role: 'button', 'aria-label': chosen ? `${field.label}: ${chosen}` : field.label }}
        modalProps={{ 'aria-label': field.label, animationType: reduceMotion ? 'none' : 'slide' }}
        modalContentContainerStyle={tw`flex-1 bg-page`}
        searchable
        disableLocalSearch
        searchPlaceholder="Search"
        searchPlaceholderTextColor={colors.secondary}
        searchContainerStyle={[tw`py-3 pl-4 pr-1`, { borderBottomColor: colors.line }]}
        searchTextInputStyle={tw`${inputBox(undefined, false)} ${type} flex-1 min-w-0 min-h-12 px-3 text-ink`}
        searchTextInputProps={{
          'aria-label': 'Search',
          allowFontScaling: false,
          value: search,
          onChangeText: setSearch,
        }}
        flatListProps={{
          contentContainerStyle: tw`gap-2 p-4`,
          keyboardShouldPersistTaps: 'handled',
        }}
        ArrowDownIconComponent={Arrow}
        ArrowUpIconComponent={Arrow}
        CloseIconComponent={Close}
        ListEmptyComponent={NoMatch}
        renderListItem={item => (
          <Choice
            role="radio"
            label={item.label}
            checked={item.value === value}
            onPress={() => {
              onChange(item.value);
              setIsOpen(false);
            }}
          />
        )}
      />
    </Field>
  );
}
