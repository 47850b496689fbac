import memoize from 'lodash-es/memoize';
import noop from 'lodash-es/noop';
import { startTransition, useMemo, useState } from 'react';
import { Platform, ScrollView, type ScrollViewProps, View } from 'react-native';
import DropDownPicker from 'react-native-dropdown-picker';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { plainWords } from '../../../domain/text/words';
import { useIsCovered } from '../../hooks/useIsCovered';
import { useDevice } from '../../hooks/useRuntime';
import { useTheme } from '../../theme';
import { IdleWarning } from '../signIn/IdleWarning';
import { CardSlice } from './Card';
import { Choice, type Option, type PickerProps } from './Choice';
import { Field, inputBox } from './Field';
import { Icon } from './Icon';
import { SheetTitle } from './Sheet';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { SearchField } from './TextField';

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

/** The list's scroller, which ends above the keyboard so that the last rows can be reached. */
function ListScroller(props: ScrollViewProps) {
  const { tw } = useTheme();
  const { keyboard } = useDevice();
  const { top } = useSafeAreaInsets();
  return (
    // The library keeps clear of the status bar only on iOS.
    <keyboard.AvoidingView style={[tw`flex-1`, Platform.OS !== 'ios' && { paddingTop: top }]}>
      <ScrollView {...props} />
      <IdleWarning />
    </keyboard.AvoidingView>
  );
}

/** Holds its own text, so that a key draws only the field, and the list follows when it can. */
function ListSearch({ onSearch }: { onSearch(text: string): void }) {
  const [typed, setTyped] = useState('');

  function onChange(text: string) {
    setTyped(text);
    startTransition(() => onSearch(text));
  }

  return <SearchField label="Search" value={typed} onChange={onChange} />;
}

function OpenList<Value extends string>(props: PickerProps<Value> & { onClose(): void }) {
  const { label, options, value, onChange, onClose } = props;
  const { tw, reduceMotion } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const [search, setSearch] = useState('');
  const sought = squashed(search);
  const matches = useMemo(() => matching(options, sought), [options, sought]);

  // The library's own header shows no title beside a search, and its close button has no role.
  const header = (
    <View style={tw`-mx-4 pt-2 bg-page`}>
      <SheetTitle title={label} onClose={onClose} />
      <View style={tw`px-4 pt-1 pb-3`}>
        <ListSearch onSearch={setSearch} />
      </View>
    </View>
  );

  return (
    <DropDownPicker<Value>
      open
      setOpen={onClose}
      items={matches}
      value={null}
      setValue={noop}
      listMode="MODAL"
      containerStyle={tw`absolute`}
      props={{ style: tw`hidden` }}
      showArrowIcon={false}
      modalProps={{
        'aria-label': label,
        animationType: reduceMotion ? 'none' : 'slide',
        statusBarTranslucent: true,
        navigationBarTranslucent: true,
      }}
      modalContentContainerStyle={tw`flex-1 bg-page`}
      searchContainerStyle={tw`hidden`}
      flatListProps={{
        ListHeaderComponent: header,
        stickyHeaderIndices: [0],
        contentContainerStyle: [tw`px-4`, { paddingBottom: bottom + 16 }],
        keyboardShouldPersistTaps: 'handled',
        renderScrollComponent: scrollProps => <ListScroller {...scrollProps} />,
        // Android clips rows by default, which can crash a list that has a sticky header.
        removeClippedSubviews: false,
        windowSize: 2,
      }}
      ListEmptyComponent={NoMatch}
      renderListItem={item => (
        <CardSlice
          isFirst={item.value === matches[0]?.value}
          isLast={item.value === matches.at(-1)?.value}
        >
          <Choice
            role="radio"
            label={item.label}
            checked={item.value === value}
            onPress={() => {
              onChange(item.value);
              onClose();
            }}
          />
        </CardSlice>
      )}
    />
  );
}

/**
 * One choice from a long list, which opens full screen with a search. The closed box is our own,
 * because the library's drops its role on a phone and goes through every option as it is drawn.
 */
export function Dropdown<Value extends string>(props: PickerProps<Value>) {
  const { label, hideLabel, hint, error, options, value } = props;
  const { tw } = useTheme();
  const isCovered = useIsCovered();
  const [isOpen, setIsOpen] = useState(false);
  const chosen = options.find(option => option.value === value)?.label;
  return (
    <Field label={label} hideLabel={hideLabel} hint={hint} error={error}>
      <Tappable
        aria-label={chosen ? `${label}: ${chosen}` : label}
        accessibilityHint={error ?? hint}
        classes={`${inputBox(error, false)} flex-row items-center gap-2 min-h-13 px-3 py-1`}
        onPress={() => setIsOpen(true)}
      >
        <Text color={chosen ? 'ink' : 'secondary'} style={tw`flex-1`}>
          {chosen ?? 'Choose'}
        </Text>
        <Icon name="expand-more" color="secondary" />
      </Tappable>
      {isOpen && !isCovered && <OpenList {...props} onClose={() => setIsOpen(false)} />}
    </Field>
  );
}
