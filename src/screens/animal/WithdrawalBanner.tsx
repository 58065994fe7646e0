import { Fragment, type ReactNode } from 'react';

import { Card } from '@/components/Card';
import { PRODUCT_ICONS } from '@/components/HoldLine';
import { Icon } from '@/components/Icon';
import { Column, Divider, Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { useIsNarrow } from '@/components/useIsNarrow';
import { PRODUCTS, type Withdrawal } from '@/domain/withdrawal';
import { describeHold, DIED_TEXT, DO_NOT_SHIP_TEXT } from '@/domain/withdrawalText';
import { useTimeFormat } from '@/services/NowContext';

import { RecordCalvingButton } from './RecordCalvingButton';

export function WithdrawalBanner({
  animalId,
  withdrawal,
}: {
  animalId: string;
  withdrawal: Withdrawal;
}): ReactNode {
  const format = useTimeFormat();
  const isNarrow = useIsNarrow();
  const hasDied = withdrawal.meat.kind === 'died';
  if (!withdrawal.isActive && !hasDied) return null;

  return (
    <Card tone="withdrawal">
      <Row accessible role="alert">
        <Icon name="alert-octagon" color="onFill" />
        <Text variant={isNarrow ? 'body' : 'lead'} weight="semibold" color="onFill">
          {hasDied ? DIED_TEXT : DO_NOT_SHIP_TEXT}
        </Text>
      </Row>
      {!hasDied &&
        PRODUCTS.map((product) => {
          const { label, value, countdown } = describeHold(product, withdrawal[product], format);
          return (
            <Fragment key={product}>
              <Divider color="fillDivider" />
              <Row accessible>
                <Icon name={PRODUCT_ICONS[product]} color="onFill" />
                <Column fill>
                  <Row wrap justify="space-between">
                    <Text variant="meta" color="onFill">
                      {label}
                    </Text>
                    {countdown && (
                      <Text variant="meta" weight="semibold" color="onFill">
                        in {countdown}
                      </Text>
                    )}
                  </Row>
                  <Text variant="title" color="onFill">
                    {value}
                  </Text>
                </Column>
              </Row>
            </Fragment>
          );
        })}
      {withdrawal.milk.kind === 'awaitingCalving' && <RecordCalvingButton animalId={animalId} />}
    </Card>
  );
}
