import type { Drug } from '@penside/contract';
import { type ReactNode, useState } from 'react';

import { BulletList } from '@/components/BulletList';
import { Card } from '@/components/Card';
import { Column } from '@/components/Layout';
import { Link } from '@/components/Link';
import { MetaText, Text } from '@/components/Text';
import { FieldHint } from '@/components/form/LabeledField';
import { formatDoseRange, formatSchedule } from '@/domain/dosing/label';
import { getRestrictionRules } from '@/domain/dosing/restrictions';
import { capitalizeText, formatCount, getSearchKey } from '@/domain/text';
import { formatDate } from '@/domain/timeFormat';
import { useTimeFormat } from '@/services/NowContext';

/** The regimen as its label states it, for checking against the bottle. */
export function LabelCard({
  drug,
  startsExpanded = false,
}: {
  drug: Drug;
  startsExpanded?: boolean;
}): ReactNode {
  const format = useTimeFormat();
  const [isExpanded, setIsExpanded] = useState(startsExpanded);
  const { source, notes, additionalCitations } = drug;
  const editionDate = formatDate(source.editionNotBefore, { ...format, alwaysShowsYear: true });
  return (
    <Card>
      <Column>
        <Text weight="semibold">US label: {formatDoseRange(drug)}</Text>
        <MetaText>{capitalizeText(formatSchedule(drug))}</MetaText>
        {getSearchKey(drug.dose.labelText) !== getSearchKey(formatDoseRange(drug)) && (
          <MetaText>Printed as {drug.dose.labelText}</MetaText>
        )}
      </Column>
      <Column gap="xs">
        <BulletList
          variant="meta"
          items={[
            ...getRestrictionRules(drug).map(({ text }) => text),
            ...(isExpanded ? notes : []),
          ]}
        />
        {!isExpanded && notes.length > 0 && (
          <Link
            label={`Show ${formatCount(notes.length, 'note')}`}
            onPress={() => setIsExpanded(true)}
          />
        )}
        <FieldHint>{`${source.citation}, edition of ${editionDate} or later. Check it against your bottle.`}</FieldHint>
        {isExpanded && additionalCitations.length > 0 && (
          <FieldHint>Also: {additionalCitations.join('; ')}.</FieldHint>
        )}
      </Column>
    </Card>
  );
}
