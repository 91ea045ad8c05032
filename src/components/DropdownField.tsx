import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Platform, useWindowDimensions, View } from 'react-native';
import { Dropdown, type IDropdownRef } from 'react-native-element-dropdown';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { matchesQuery, normalizeText } from '../lib/textFilter';
import { createStyles, radius, sizes, spacing, useTheme } from '../theme';
import { IconButton } from './IconButton';
import { ListRow } from './ListRow';
import { PickerField, type PickerFieldProps } from './PickerField';
import { RadioRow } from './RadioRow';
import { RowGroup } from './RowGroup';
import { SearchField } from './SearchField';
import { Sheet } from './Sheet';
import { Text } from './Text';

/** The menu hangs from the top of the window and ends above the keyboard. */
const MENU_HEIGHT_RATIO = 0.52;

interface DropdownOption<Value extends string = string> {
  value: Value;
  label: string;
  subtitle?: string;
}

interface DropdownFieldProps<Value extends string> extends Omit<
  PickerFieldProps,
  'value' | 'onPress' | 'trailingIcon'
> {
  options: readonly DropdownOption<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  /** Adds an "Add “name”" row while the search text equals no option's label. */
  onCreate?: (name: string) => void;
  isSearchable?: boolean;
}

/** A field that opens a searchable menu of options. */
export function DropdownField<Value extends string>({
  options,
  value,
  onChange,
  onCreate,
  isSearchable = true,
  ...fieldProps
}: DropdownFieldProps<Value>): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const dropdownRef = useRef<IDropdownRef>(null);
  const [query, setQuery] = useState('');
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const normalizedQuery = normalizeText(query);
  const matches = options.filter((option) => matchesQuery(option.label, query));
  const isNewName =
    normalizedQuery !== '' && !matches.some((option) => normalizeText(option.label) === normalizedQuery);
  const menuWidth = Math.min(width, sizes.contentMaxWidth) - 2 * spacing.lg;

  async function openMenu() {
    setQuery('');
    // The library's menu is a single accessibility element on iOS, so VoiceOver cannot reach its options.
    if (Platform.OS === 'ios' && (await AccessibilityInfo.isScreenReaderEnabled())) setIsSheetOpen(true);
    else dropdownRef.current?.open();
  }

  function closeMenu() {
    setIsSheetOpen(false);
    dropdownRef.current?.close();
  }

  function selectOption(option: DropdownOption<Value>) {
    closeMenu();
    onChange(option.value);
  }

  function createOption() {
    closeMenu();
    onCreate?.(query.trim());
  }

  function renderOption(option: DropdownOption<Value>) {
    return (
      <RadioRow
        key={option.value}
        title={option.label}
        subtitle={option.subtitle}
        isSelected={option.value === value}
        onPress={() => selectOption(option)}
      />
    );
  }

  const searchField = isSearchable && (
    <SearchField value={query} onChangeText={setQuery} autoCapitalize="words" />
  );
  const listFooter = (
    <View>
      {onCreate && isNewName ? (
        <ListRow
          icon="add"
          title={t('common.field.create', { name: query.trim() })}
          hasChevron={false}
          onPress={createOption}
        />
      ) : (
        matches.length === 0 && (
          <Text variant="secondary" align="center" style={styles.noMatches}>
            {t('common.field.noMatches')}
          </Text>
        )
      )}
    </View>
  );

  return (
    <View>
      <PickerField
        {...fieldProps}
        value={options.find((option) => option.value === value)?.label}
        trailingIcon="chevron-down"
        onPress={openMenu}
      />
      {/* PickerField replaces the library's trigger, which has no role; the trigger collapses to zero height. */}
      <Dropdown
        ref={dropdownRef}
        mode="modal"
        search
        inverted={false}
        autoScroll={false}
        // The library writes an index into each item.
        data={matches.map((option) => ({ ...option }))}
        labelField="label"
        valueField="value"
        onChange={selectOption}
        placeholder=""
        selectedTextProps={{ style: styles.hidden }}
        renderRightIcon={() => null}
        activeColor={colors.card}
        backgroundColor={colors.scrim}
        containerStyle={[
          styles.menu,
          {
            top: insets.top + spacing.lg,
            left: 'auto',
            width: menuWidth,
            maxHeight: height * MENU_HEIGHT_RATIO,
          },
        ]}
        renderInputSearch={() => (
          <View style={styles.menuHeader}>
            <View style={styles.titleBar}>
              <Text role="heading" variant="header" maxFontSizeMultiplier={1.4} style={styles.title}>
                {fieldProps.label}
              </Text>
              <IconButton icon="close" color="textSecondary" label={t('common.close')} onPress={closeMenu} />
            </View>
            {searchField}
          </View>
        )}
        renderItem={renderOption}
        flatListProps={{
          role: 'radiogroup',
          accessibilityLabel: fieldProps.label,
          ListFooterComponent: listFooter,
        }}
      />
      {isSheetOpen && (
        <Sheet title={fieldProps.label} onClose={closeMenu}>
          {searchField}
          <RowGroup role="radiogroup">{matches.map(renderOption)}</RowGroup>
          {listFooter}
        </Sheet>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  hidden: { display: 'none' },
  menu: {
    position: 'absolute',
    alignSelf: 'center',
    overflow: 'hidden',
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  menuHeader: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  titleBar: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.md },
  title: { flex: 1 },
  noMatches: { padding: spacing.xl },
}));
