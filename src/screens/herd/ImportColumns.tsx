import { type ReactNode, useState } from 'react';

import { NavigationRow } from '@/components/ListRow';
import { OptionSheet } from '@/components/OptionSheet';
import { Section } from '@/components/Section';
import { MetaText } from '@/components/Text';
import {
  type HerdReading,
  IMPORT_FIELD_LABELS,
  IMPORT_FIELDS,
  type ImportField,
} from '@/domain/herdImport';
import { formatList } from '@/domain/text';

const NO_COLUMN = { key: '', label: 'Not imported' };

export function getColumnName(headers: readonly string[], index: number): string {
  return headers[index] || `Column ${index + 1}`;
}

interface Props {
  headers: string[];
  reading: HerdReading;
  onAssign: (field: ImportField, columnIndex: number | null) => void;
}

export function ImportColumns({ headers, reading, onAssign }: Props): ReactNode {
  const [assignedField, setAssignedField] = useState<ImportField | null>(null);
  return (
    <Section title="Columns" gap="none">
      {reading.unusedColumns.length > 0 && (
        <MetaText>Not used: {formatList(reading.unusedColumns)}</MetaText>
      )}
      {IMPORT_FIELDS.map((field) => {
        const index = reading.columns[field];
        const subtitle =
          index === null ? NO_COLUMN.label : `From “${getColumnName(headers, index)}”`;
        return (
          <NavigationRow
            key={field}
            title={IMPORT_FIELD_LABELS[field]}
            subtitle={subtitle}
            onPress={() => setAssignedField(field)}
          />
        );
      })}
      {assignedField && (
        <OptionSheet
          title={`Column for ${IMPORT_FIELD_LABELS[assignedField]}`}
          searchLabel="Search columns"
          isClosedList
          options={[
            NO_COLUMN,
            ...headers.map((_header, index) => ({
              key: String(index),
              label: getColumnName(headers, index),
            })),
          ]}
          onSelect={({ key }) => onAssign(assignedField, key ? Number(key) : null)}
          onDismiss={() => setAssignedField(null)}
        />
      )}
    </Section>
  );
}
