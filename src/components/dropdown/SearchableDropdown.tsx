import { type ReactElement, useRef, useState } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import { Dropdown, type IDropdownRef } from 'react-native-element-dropdown';
import { t } from '../../i18n';
import { createThemedStyles, radii, spacing, useThemeColors } from '../../theme';
import { buildSearchKey } from '../../utils/searchKey';
import { AppText } from '../AppText';
import { OptionList, OptionRow, type OptionsProps } from '../OptionList';
import { Sheet } from '../Sheet';
import { useCloseOnBlur } from '../useCloseOnBlur';
import { DropdownHeader } from './DropdownHeader';
import { DropdownTrigger } from './DropdownTrigger';
import { usePanelBounds } from './usePanelBounds';

/** Enough rows for the library to scroll to the selected one when the list opens. */
const INITIAL_ROW_COUNT = 60;

interface SearchableDropdownProps<Value> extends OptionsProps<Value> {
  placeholder: string;
  isLoading?: boolean;
}

/**
 * react-native-element-dropdown with this app's trigger and rows, because the library's own have
 * no role, no expanded or checked state, and no feedback on press. It is disabled without options.
 */
export function SearchableDropdown<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  placeholder,
  isLoading,
}: SearchableDropdownProps<Value>): ReactElement {
  const styles = useStyles();
  const colors = useThemeColors();
  const dropdownRef = useRef<IDropdownRef>(null);
  const [searchText, setSearchText] = useState('');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const panelBounds = usePanelBounds(options.length);
  const searchKey = buildSearchKey(searchText);
  const matches = options.filter((option) => buildSearchKey(option.label).includes(searchKey));

  async function openList() {
    setSearchText('');
    // The library wraps its list in one accessible element, whose rows VoiceOver cannot reach.
    const needsSheet = Platform.OS === 'ios' && (await AccessibilityInfo.isScreenReaderEnabled());
    if (needsSheet) setIsSheetOpen(true);
    else dropdownRef.current?.open();
  }

  function closeList() {
    setIsSheetOpen(false);
    dropdownRef.current?.close();
  }

  useCloseOnBlur(true, closeList);

  function selectValue(selectedValue: Value) {
    closeList();
    if (selectedValue !== value) onChange(selectedValue);
  }

  return (
    <>
      <Dropdown
        ref={dropdownRef}
        mode="modal"
        dropdownPosition="bottom"
        search
        data={matches}
        labelField="label"
        valueField="value"
        value={value}
        onChange={(option: { value: Value }) => selectValue(option.value)}
        disable={options.length === 0}
        activeColor={colors.surfaceRaised}
        backgroundColor={colors.scrim}
        containerStyle={[styles.panel, panelBounds]}
        selectedTextProps={{ style: styles.hidden }}
        renderRightIcon={() => null}
        renderLeftIcon={(isVisible) => (
          <DropdownTrigger
            label={label}
            selectedLabel={options.find((option) => option.value === value)?.label}
            placeholder={placeholder}
            isExpanded={Boolean(isVisible) || isSheetOpen}
            isDisabled={options.length === 0}
            isLoading={isLoading}
            onPress={openList}
          />
        )}
        renderInputSearch={() => (
          <DropdownHeader
            title={label}
            searchText={searchText}
            onSearch={setSearchText}
            onClose={closeList}
          />
        )}
        renderItem={(option: { label: string; value: Value }) => (
          <OptionRow
            label={option.label}
            isSelected={option.value === value}
            onPress={() => selectValue(option.value)}
          />
        )}
        flatListProps={{
          role: 'radiogroup',
          accessibilityLabel: label,
          initialNumToRender: INITIAL_ROW_COUNT,
          ListEmptyComponent: (
            <AppText color="textMuted" isCentered style={styles.noMatches}>
              {t('common.noMatches')}
            </AppText>
          ),
        }}
      />
      <Sheet isOpen={isSheetOpen} title={label} onClose={closeList}>
        <OptionList label={label} options={options} value={value} onChange={selectValue} />
      </Sheet>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    overflow: 'hidden',
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  hidden: { display: 'none' },
  noMatches: { padding: spacing.xl },
}));
