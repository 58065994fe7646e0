import type { ReactNode } from 'react';

import { SPACING } from '@/theme/metrics';

import { InputBox } from './InputBox';
import { type FieldProps, LabeledField } from './LabeledField';
import { Icon, type IconName } from '../Icon';
import { IconButton } from '../IconButton';
import { Column, Row } from '../Layout';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

export interface ButtonFieldProps extends FieldProps {
  text: string;
  placeholder?: string;
  icon?: IconName;
  onPress: () => void;
  onClear?: () => void;
}

/** A field that opens a sheet or a picker. */
export function ButtonField({
  text,
  placeholder = 'Optional',
  icon = 'chevron-down',
  onPress,
  onClear,
  ...field
}: ButtonFieldProps): ReactNode {
  return (
    <LabeledField {...field}>
      <Row gap="none">
        <Touchable
          aria-label={`${field.label}: ${text || placeholder}`}
          onPress={onPress}
          style={{ flex: 1 }}
        >
          <InputBox hasError={Boolean(field.error)}>
            <Column fill style={{ paddingVertical: SPACING.xs }}>
              {text ? (
                <Text weight="medium">{text}</Text>
              ) : (
                <Text color="textHint">{placeholder}</Text>
              )}
            </Column>
            <Icon name={icon} />
          </InputBox>
        </Touchable>
        {onClear && text !== '' && (
          <IconButton icon="close" label={`Clear ${field.label.toLowerCase()}`} onPress={onClear} />
        )}
      </Row>
    </LabeledField>
  );
}
