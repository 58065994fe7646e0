import type { ReactNode } from 'react';

import { Card } from '@/components/Card';
import type { SegmentsProps } from '@/components/Segments';
import { Text } from '@/components/Text';
import { ChipsField } from '@/components/form/ChoiceFields';
import { SEX_LABELS, SEXES } from '@/domain/animal';
import { type Ambiguity, DATE_ORDERS, type ImportOptions } from '@/domain/herdImport';
import { WEIGHT_UNITS } from '@/domain/units';

import { getColumnName } from './ImportColumns';

const DATE_ORDER_LABELS = { mdy: 'Month first', dmy: 'Day first' };

/** Shown while the file raises it, and after it is answered, so that the answer can be changed. */
function Question<Value>({
  message,
  ...props
}: SegmentsProps<Value> & { message: string | undefined }): ReactNode {
  if (message === undefined && props.value === null) return null;
  return (
    <Card>
      {message && (
        <Text weight="semibold" color="warning">
          {message}
        </Text>
      )}
      <ChipsField {...props} />
    </Card>
  );
}

interface Props {
  ambiguities: Ambiguity[];
  headers: string[];
  options: ImportOptions;
  onChange: (changes: Partial<ImportOptions>) => void;
}

export function ImportQuestions({ ambiguities, headers, options, onChange }: Props): ReactNode {
  const findMessage = (kind: Ambiguity['kind']): string | undefined =>
    ambiguities.find((ambiguity) => ambiguity.kind === kind)?.message;
  return (
    <>
      <Question
        label="Tag column"
        message={findMessage('tagColumn')}
        options={[...headers.keys()]}
        getLabel={(index) => getColumnName(headers, index)}
        value={null}
        onChange={(tag) => onChange({ columns: { ...options.columns, tag } })}
      />
      <Question
        label="Dates"
        message={findMessage('dateOrder')}
        options={DATE_ORDERS}
        getLabel={(order) => DATE_ORDER_LABELS[order]}
        value={options.dateOrder ?? null}
        onChange={(dateOrder) => onChange({ dateOrder })}
      />
      <Question
        label="Weights"
        message={findMessage('weightUnit')}
        options={WEIGHT_UNITS}
        getLabel={String}
        value={options.weightUnit ?? null}
        onChange={(weightUnit) => onChange({ weightUnit })}
      />
      <Question
        label="Sex, where the file gives none"
        message={findMessage('sex')}
        options={SEXES}
        getLabel={(sex) => SEX_LABELS[sex]}
        value={options.defaultSex ?? null}
        onChange={(defaultSex) => onChange({ defaultSex })}
      />
    </>
  );
}
