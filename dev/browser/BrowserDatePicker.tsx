import { DateTime } from 'luxon';
import { type ReactNode, useRef } from 'react';

import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { InputBox } from '@/components/form/InputBox';
import type { DatePickerProps } from '@/services/datePicker';
import { useTheme } from '@/theme/ThemeContext';
import { SIZE } from '@/theme/metrics';
import { FONT_FAMILIES, TEXT_VARIANTS } from '@/theme/typography';

export function BrowserDatePicker({
  title,
  mode,
  value,
  onConfirm,
  onDismiss,
}: DatePickerProps): ReactNode {
  const { colors, isDark } = useTheme();
  const inputRef = useRef<HTMLInputElement>(null);

  function handleDone(): void {
    const dateTime = DateTime.fromISO(inputRef.current?.value ?? '');
    if (dateTime.isValid) onConfirm(dateTime.toMillis());
    else onDismiss();
  }

  return (
    <Sheet
      title={title}
      onDismiss={onDismiss}
      footer={<Button label="Done" onPress={handleDone} />}
    >
      <InputBox>
        <input
          ref={inputRef}
          aria-label={`${title} value`}
          type={mode === 'date' ? 'date' : 'datetime-local'}
          defaultValue={DateTime.fromMillis(value).toFormat(
            mode === 'date' ? 'yyyy-MM-dd' : "yyyy-MM-dd'T'HH:mm",
          )}
          style={{
            flex: 1,
            minWidth: 0,
            height: SIZE.touchTarget,
            border: 0,
            outline: 0,
            background: 'none',
            color: colors.textPrimary,
            colorScheme: isDark ? 'dark' : 'light',
            fontFamily: FONT_FAMILIES.medium,
            fontSize: TEXT_VARIANTS.lead.fontSize,
          }}
        />
      </InputBox>
    </Sheet>
  );
}
