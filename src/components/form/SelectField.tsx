import { type ReactNode, useState } from 'react';

import { ButtonField, type ButtonFieldProps } from './ButtonField';
import type { FieldBinding } from './useValidatedForm';
import { type OptionListProps, OptionSheet } from '../OptionSheet';

const CLEAR_OPTION = { key: '', label: 'None' };

interface Props
  extends
    FieldBinding<string>,
    Pick<ButtonFieldProps, 'label' | 'hint' | 'placeholder' | 'icon'>,
    Pick<OptionListProps, 'options' | 'maxLength'> {
  isRequired?: boolean;
}

/** A text value that is picked from options or typed. */
export function SelectField({
  value,
  onChange,
  options,
  maxLength,
  isRequired,
  ...field
}: Props): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ButtonField {...field} text={value} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <OptionSheet
          title={field.label}
          searchLabel="Search or type"
          options={value && !isRequired ? [CLEAR_OPTION, ...options] : options}
          maxLength={maxLength}
          onSelect={({ key, label }) => onChange(key === CLEAR_OPTION.key ? '' : label)}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
