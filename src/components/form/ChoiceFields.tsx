import type { ReactNode } from 'react';

import { toggleItem } from '@/domain/collections';

import { type FieldProps, LabeledField } from './LabeledField';
import type { FieldBinding } from './useValidatedForm';
import { Chip } from '../Chip';
import { Row } from '../Layout';
import { Segments, type SegmentsProps } from '../Segments';

export function SegmentsField<Value>({
  error,
  hint,
  ...props
}: FieldProps & SegmentsProps<Value>): ReactNode {
  return (
    <LabeledField label={props.label} error={error} hint={hint}>
      <Segments {...props} />
    </LabeledField>
  );
}

interface ChipsProps<Value> extends FieldProps, Pick<SegmentsProps<Value>, 'options' | 'getLabel'> {
  /** Further chips, after the options. */
  children?: ReactNode;
}

/** One of options. */
export function ChipsField<Value>({
  options,
  getLabel,
  value,
  onChange,
  children,
  ...field
}: ChipsProps<Value> & SegmentsProps<Value>): ReactNode {
  return (
    <LabeledField {...field}>
      <Row wrap>
        {options.map((option) => (
          <Chip
            key={getLabel(option)}
            role="radio"
            label={getLabel(option)}
            isSelected={option === value}
            onPress={() => onChange(option)}
          />
        ))}
        {children}
      </Row>
    </LabeledField>
  );
}

/** Any number of options. */
export function MultiChipsField<Value>({
  options,
  getLabel,
  value,
  onChange,
  ...field
}: Omit<ChipsProps<Value>, 'children'> & FieldBinding<Value[]>): ReactNode {
  return (
    <LabeledField {...field}>
      <Row wrap>
        {options.map((option) => (
          <Chip
            key={getLabel(option)}
            role="checkbox"
            label={getLabel(option)}
            isSelected={value.includes(option)}
            onPress={() => onChange(toggleItem(value, option))}
          />
        ))}
      </Row>
    </LabeledField>
  );
}
