import { searchNameOf } from '@facility/domain/search';
import type { ClassColour } from '@facility/domain/vocabulary';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Platform, StyleSheet, View } from 'react-native';
import { Button, Dialog, Icon, Rule, SearchBox, Stack, Tappable, Text } from '../components';
import { AppPortal } from '../components/dialogs/AppPortal';
import { corner, size, space, useTheme } from '../theme';

export interface PickerOption<Value> {
  value: Value;
  label: string;
  detail?: string;
  colour?: ClassColour;
}

interface PickerDialogProps<Value> {
  title: string;
  options: readonly PickerOption<Value>[];
  chosen: readonly Value[];
  onPick: (value: Value) => void;
  onClose: () => void;
  multiple?: boolean;
  /** Offers to add what is missing, and gets the search text. */
  onAdd?: (name: string) => unknown;
  /** For options that the server searches: they are then shown as given. */
  onSearch?: (text: string) => void;
  onEndReached?: () => void;
  /** In place of "Nothing matches", such as `<Missing>` while the options load. */
  empty?: ReactNode;
}

const SEARCH_FROM = 8;

function Picker<Value>(props: PickerDialogProps<Value>): ReactNode {
  const { title, options, chosen, onPick, onClose, multiple, onAdd, onSearch, onEndReached, empty } = props;
  const { t } = useTranslation();
  const { colors, classColours } = useTheme();
  const [search, setSearch] = useState('');
  const wanted = searchNameOf(search);
  const matches = onSearch
    ? options
    : options.filter(({ label, detail = '' }) => searchNameOf(`${label} ${detail}`).includes(wanted));
  const isLong = onSearch !== undefined || options.length >= SEARCH_FROM;
  const name = search.trim();
  // What the server searches is people, who can share a name.
  const canAdd = onAdd && (!!onSearch || !options.some(({ label }) => searchNameOf(label) === wanted));

  return (
    <Dialog
      title={title}
      onClose={onClose}
      scroll={false}
      header={
        (isLong || onAdd) && (
          <SearchBox
            label={t('common.search')}
            value={search}
            onChange={(text) => {
              setSearch(text);
              onSearch?.(text);
            }}
          />
        )
      }
      footer={
        (canAdd || multiple) && (
          <>
            {canAdd && (
              <Button
                icon="add"
                label={name ? t('forms.addNamed', { name }) : t('forms.addNew')}
                onPress={() => onAdd(name)}
              />
            )}
            {multiple && <Button kind="main" label={t('common.done')} onPress={onClose} />}
          </>
        )
      }
    >
      <FlatList
        data={matches}
        keyExtractor={({ value }) => String(value)}
        initialNumToRender={20}
        keyboardShouldPersistTaps="handled"
        onEndReached={onEndReached}
        style={[styles.list, isLong && styles.steady]}
        ItemSeparatorComponent={Rule}
        ListEmptyComponent={
          <Stack style={styles.empty}>
            {empty ?? (
              <Text color="muted" align="center">
                {t('forms.noMatches')}
              </Text>
            )}
          </Stack>
        }
        renderItem={({ item }) => {
          const isChosen = chosen.includes(item.value);
          return (
            <Tappable
              role={multiple ? 'checkbox' : 'radio'}
              aria-checked={isChosen}
              onPress={() => onPick(item.value)}
              style={styles.option}
            >
              {item.colour && (
                <View style={[styles.swatch, { backgroundColor: classColours[item.colour] }]} />
              )}
              <Stack gap="none" grow>
                <Text>{item.label}</Text>
                {!!item.detail && (
                  <Text variant="small" color="muted">
                    {item.detail}
                  </Text>
                )}
              </Stack>
              <View
                style={[
                  styles.mark,
                  {
                    borderRadius: multiple ? 6 : corner.round,
                    borderColor: isChosen ? colors.fill : colors.outline,
                  },
                  isChosen && { backgroundColor: colors.fill },
                ]}
              >
                {isChosen && <Icon name="check" size={14} color="onFill" weight="bold" />}
              </View>
            </Tappable>
          );
        }}
      />
    </Dialog>
  );
}

/**
 * Opened from within a page's list, a browser's modal still counts as part of that list, and its own would not scroll.
 * On a phone every dialog already goes through the portal.
 */
export function PickerDialog<Value>(props: PickerDialogProps<Value>): ReactNode {
  const picker = <Picker {...props} />;
  return Platform.OS === 'web' ? <AppPortal>{picker}</AppPortal> : picker;
}

const styles = StyleSheet.create({
  list: { maxHeight: 400 },
  // So that the search box stays put while the list narrows.
  steady: { height: 400 },
  empty: { paddingVertical: space.lg },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: size.field,
    paddingVertical: space.sm,
  },
  swatch: { width: 12, height: 12, borderRadius: corner.round },
  mark: { width: 22, height: 22, borderWidth: 1.5, alignItems: 'center', justifyContent: 'center' },
});
