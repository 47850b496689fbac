import memoize from 'lodash-es/memoize';
import noop from 'lodash-es/noop';
import { useDeferredValue, useMemo, useState } from 'react';
import { View } from 'react-native';
import DropDownPicker from 'react-native-dropdown-picker';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { plainWords } from '../../../domain/text/words';
import { useIsCovered } from '../../hooks/useIsCovered';
import { useTheme } from '../../theme';
import { Rows } from './Card';
import { Choice, type Option, type PickerProps } from './Choice';
import { Field, inputBox } from './Field';
import { Icon } from './Icon';
import { SheetTitle } from './Sheet';
import { Text } from './Text';
import { SearchField } from './TextField';

const Arrow = () => <Icon name="expand-more" color="secondary" />;

const NoMatch = () => <Text color="secondary">Nothing matches. Check the spelling.</Text>;

const squashed = memoize((text: string) => plainWords(text).join(''));

/** A whole name comes first, so that "US" puts the United States above Australia. */
function matching<Value>(options: Option<Value>[], sought: string): Option<Value>[] {
  if (!sought) return options;
  const whole: Option<Value>[] = [];
  const partly: Option<Value>[] = [];
  for (const option of options) {
    const { label, description = '', otherNames = [] } = option;
    const names = [label + description, ...otherNames].map(squashed);
    if (names.includes(sought)) whole.push(option);
    else if (names.some(name => name.includes(sought))) partly.push(option);
  }
  return [...whole, ...partly];
}

/** One choice from a long list, which opens full screen with a search. */
export function Dropdown<Value extends string>(props: PickerProps<Value>) {
  const { options, value, onChange, ...field } = props;
  const { tw, reduceMotion } = useTheme();
  const { top, bottom } = useSafeAreaInsets();
  const isCovered = useIsCovered();
  const [isOpen, setIsOpen] = useState(false);
  const [search, setSearch] = useState('');
  const chosen = options.find(option => option.value === value)?.label;
  const sought = squashed(useDeferredValue(search));
  const matches = useMemo(() => matching(options, sought), [options, sought]);

  // The library's own header shows no title beside a search, and its close button has no role.
  const header = (
    <View style={tw`-mx-4 pt-2 bg-page`}>
      <SheetTitle title={field.label} onClose={() => setIsOpen(false)} />
      <View style={tw`px-4 pt-1 pb-3`}>
        <SearchField label="Search" value={search} onChange={setSearch} />
      </View>
    </View>
  );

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
        textStyle={tw`font-regular text-base ${chosen ? 'text-ink' : 'text-secondary'}`}
        labelProps={{ allowFontScaling: false }}
        props={{ role: 'button', 'aria-label': chosen ? `${field.label}: ${chosen}` : field.label }}
        modalProps={{ 'aria-label': field.label, animationType: reduceMotion ? 'none' : 'slide' }}
        // The library keeps clear of the system bars only on iOS.
        modalContentContainerStyle={[
          tw`flex-1 bg-page`,
          { paddingTop: top, paddingBottom: bottom },
        ]}
        searchContainerStyle={tw`hidden`}
        flatListProps={{
          ListHeaderComponent: header,
          stickyHeaderIndices: [0],
          contentContainerStyle: tw`px-4 pb-4`,
          keyboardShouldPersistTaps: 'handled',
          windowSize: 3,
        }}
        ArrowDownIconComponent={Arrow}
        ArrowUpIconComponent={Arrow}
        ListEmptyComponent={NoMatch}
        renderListItem={item => (
          <Rows
            isFirst={item.value === matches[0]?.value}
            isLast={item.value === matches.at(-1)?.value}
          >
            <Choice
              role="radio"
              label={item.label}
              checked={item.value === value}
              onPress={() => {
                onChange(item.value);
                setIsOpen(false);
              }}
            />
          </Rows>
        )}
      />
    </Field>
  );
}
