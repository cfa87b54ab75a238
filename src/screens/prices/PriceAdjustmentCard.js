import Big from 'big.js';
import { useTranslation } from 'react-i18next';

import { AddIcon, MinusIcon } from '../../assets/icons';
import {
  AppText,
  Card,
  FigureText,
  IconButton,
  Row,
  SegmentedControl,
  Touchable,
} from '../../components';
import { layout } from '../../constants/layout';
import { useDisclosure, useFormatter } from '../../hooks';
import { getSign } from '../../utils/money';
import { PriceAdjustmentSheet } from './PriceAdjustmentSheet';

const STEPS_BY_CHANGE_TYPE = { percent: '1', fixed: '0.10' };

/** Edits `{ changeType, changeValue }`: in steps with the buttons, or typed in a sheet. */
export function PriceAdjustmentCard({ adjustment, onChange }) {
  const { t } = useTranslation();
  const { formatPercent, formatSignedMoney } = useFormatter();
  const sheet = useDisclosure();
  const { changeType, changeValue } = adjustment;
  const step = STEPS_BY_CHANGE_TYPE[changeType];
  const valueText =
    changeType === 'percent'
      ? `${getSign(changeValue) > 0 ? '+' : ''}${formatPercent(changeValue)}`
      : formatSignedMoney(changeValue);

  function setValue(value) {
    onChange({ changeType, changeValue: value.toFixed() });
  }

  return (
    <Card gap="md">
      <SegmentedControl
        options={Object.keys(STEPS_BY_CHANGE_TYPE).map(value => ({
          value,
          label: t(`prices.changeTypes.${value}`),
        }))}
        value={changeType}
        onChange={type =>
          type !== changeType &&
          onChange({ changeType: type, changeValue: '0' })
        }
      />
      <Row>
        <IconButton
          icon={MinusIcon}
          label={t('prices.decrease')}
          isTinted
          onPress={() => setValue(new Big(changeValue).minus(step))}
        />
        <Touchable
          aria-label={`${t('prices.change')}: ${valueText}`}
          onPress={sheet.open}
          style={layout.fill}
        >
          <FigureText align="center">{valueText}</FigureText>
          <AppText variant="footnote" color="muted" align="center">
            {t('prices.tapToType')}
          </AppText>
        </Touchable>
        <IconButton
          icon={AddIcon}
          label={t('prices.increase')}
          isTinted
          onPress={() => setValue(new Big(changeValue).plus(step))}
        />
      </Row>
      {sheet.isOpen && (
        <PriceAdjustmentSheet
          adjustment={adjustment}
          onConfirm={setValue}
          onClose={sheet.close}
        />
      )}
    </Card>
  );
}
