import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useResultsList } from '../../hooks/useResultsList';
import { layout } from '../../styles/layoutStyles';
import { SearchBox } from '../forms/SearchBox';
import { Message } from '../Message';
import { OptionRow } from './OptionRow';
import { Sheet } from './Sheet';

interface Props<Option> {
  title: string;
  searchLabel: string;
  noMatch: string;
  chosenId?: string;
  find(query: string): readonly Option[];
  describe(option: Option): { title: string; detail: string };
  onChoose(option: Option): void;
  onClose(): void;
}

/** Picks one of a long list. */
export function SearchSheet<Option extends { id: string }>({
  title,
  searchLabel,
  noMatch,
  chosenId,
  find,
  describe,
  onChoose,
  onClose,
}: Props<Option>): ReactElement {
  const [query, setQuery] = useState('');
  return (
    <Sheet tall title={title} onClose={onClose}>
      <View style={layout.gutter}>
        <SearchBox label={searchLabel} query={query} onChange={setQuery} />
      </View>
      <FlashList
        {...useResultsList<Option>(query)}
        data={find(query)}
        ListEmptyComponent={<Message icon="magnify" title={noMatch} />}
        renderItem={({ item }) => (
          <OptionRow
            {...describe(item)}
            chosen={item.id === chosenId}
            onPress={() => onChoose(item)}
          />
        )}
      />
    </Sheet>
  );
}
