import { type ReactNode, useState } from 'react';

import { collapseWhitespace, filterByQuery, getIdentityKey } from '@/domain/text';

import { Icon } from './Icon';
import { Column } from './Layout';
import { Link } from './Link';
import { ListRow } from './ListRow';
import { SearchField } from './SearchField';
import { SheetBody, SheetFrame } from './Sheet';
import { useGuardedHandler } from './feedback/useGuardedHandler';

const FIRST_PAGE_SIZE = 15;

export interface Option {
  key: string;
  label: string;
  /** Shown under the label, and searched with it. */
  description?: string;
}

export function createTextOptions(labels: readonly string[]): Option[] {
  return [...new Set(labels)].map((label) => ({ key: label, label }));
}

export interface OptionListProps {
  searchLabel: string;
  options: readonly Option[];
  maxLength?: number;
  /** Offers only the options, not the typed text. */
  isClosedList?: boolean;
  /** Receives the chosen option, or the typed text with a null key. */
  onSelect: (selection: { key: string | null; label: string }) => void | Promise<unknown>;
}

function OptionList({
  searchLabel,
  options,
  maxLength = 80,
  isClosedList,
  onSelect,
}: OptionListProps): ReactNode {
  const [query, setQuery] = useState('');
  const [isExpanded, setIsExpanded] = useState(false);
  const matches = filterByQuery(
    options,
    query,
    ({ label, description = '' }) => `${label} ${description}`,
  );
  const typedOption = { key: null, label: collapseWhitespace(query) };
  const equalOption = matches.find(({ key }) => getIdentityKey(key) === getIdentityKey(query));
  const offersTypedText = typedOption.label !== '' && !equalOption && !isClosedList;
  const handleSubmit = useGuardedHandler(() => {
    // Enter must not pass over listed matches: the typed text may be only their first letters.
    if (equalOption || (offersTypedText && matches.length === 0))
      return onSelect(equalOption ?? typedOption);
  });

  return (
    <SheetBody
      header={
        <SearchField
          label={searchLabel}
          placeholder={searchLabel}
          autoCapitalize="sentences"
          maxLength={maxLength}
          value={query}
          onChangeText={setQuery}
          onSubmitEditing={typedOption.label ? handleSubmit : undefined}
        />
      }
    >
      <Column>
        {matches.slice(0, isExpanded ? undefined : FIRST_PAGE_SIZE).map((option) => (
          <ListRow
            key={option.key}
            title={option.label}
            subtitle={option.description}
            onPress={() => onSelect(option)}
          />
        ))}
        {!isExpanded && matches.length > FIRST_PAGE_SIZE && (
          <Link label={`Show all ${matches.length}`} onPress={() => setIsExpanded(true)} />
        )}
        {isClosedList && matches.length === 0 && <ListRow title="No match" />}
        {offersTypedText && (
          <ListRow
            leading={<Icon name="plus" />}
            title={`Use “${typedOption.label}”`}
            onPress={() => onSelect(typedOption)}
          />
        )}
      </Column>
    </SheetBody>
  );
}

interface Props extends OptionListProps {
  title: string;
  onDismiss: () => void;
}

/** Pick from a searchable list, or type a value that is not in it. Closes on selection. */
export function OptionSheet({ title, onDismiss, onSelect, ...props }: Props): ReactNode {
  return (
    <SheetFrame title={title} onDismiss={onDismiss} isTall>
      <OptionList
        {...props}
        onSelect={(selection) => {
          onDismiss();
          return onSelect(selection);
        }}
      />
    </SheetFrame>
  );
}
