import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BoxAddIcon, WeightMeterIcon } from '../../assets/icons';
import {
  AppText,
  BottomSheet,
  ChoiceField,
  DividedList,
  FormFooter,
  LinkButton,
  ListRow,
} from '../../components';
import { useAppForm, useAppStore, useFormatter } from '../../hooks';
import { listLabelCandidates } from '../../utils/labelCandidates';
import { splitLabelDigits } from '../../utils/scaleLabels';
import { joinDetails } from '../../utils/text';
import { LabelLayoutSheet } from '../labels/LabelLayoutSheet';
import { UnknownCodeSheet } from './UnknownCodeSheet';

/** Asks an owner how to read an in-store code. `onSaved` runs once its layout is stored. */
export const UnknownLayoutSheet = observer(function UnknownLayoutSheet({
  barcode,
  onSaved,
  onClose,
}) {
  const { t } = useTranslation();
  const { catalog } = useAppStore();
  const [candidates] = useState(() =>
    listLabelCandidates(barcode, catalog.itemIndex),
  );
  const [step, setStep] = useState(
    candidates.length > 0 ? 'candidates' : 'alternatives',
  );

  if (step === 'candidates') {
    return (
      <CandidateSheet
        barcode={barcode}
        candidates={candidates}
        onSaved={onSaved}
        onReject={() => setStep('alternatives')}
        onClose={onClose}
      />
    );
  }
  if (step === 'layout') {
    return (
      <LabelLayoutSheet
        sampleCode={barcode}
        onSaved={onSaved}
        onClose={onClose}
      />
    );
  }
  if (step === 'item') {
    return <UnknownCodeSheet barcode={barcode} onClose={onClose} />;
  }
  return (
    <BottomSheet
      title={t('scanning.whatIsThisCode')}
      subtitle={barcode}
      onClose={onClose}
    >
      <AppText color="muted">{t('scanning.noReadingHelp')}</AppText>
      <DividedList>
        <ListRow
          icon={WeightMeterIcon}
          title={t('scanning.scaleLabel')}
          subtitle={t('scanning.scaleLabelHelp')}
          hasChevron
          onPress={() => setStep('layout')}
        />
        <ListRow
          icon={BoxAddIcon}
          tone="success"
          title={t('scanning.ownBarcode')}
          subtitle={t('scanning.ownBarcodeHelp')}
          hasChevron
          onPress={() => setStep('item')}
        />
      </DividedList>
    </BottomSheet>
  );
});

function CandidateSheet({ barcode, candidates, onSaved, onReject, onClose }) {
  const { t } = useTranslation();
  const { formatMoney, formatQuantity } = useFormatter();
  const { labels } = useAppStore();
  const form = useAppForm({
    defaultValues: { candidateIndex: null },
    async onSubmit({ candidateIndex }) {
      await labels.saveLayout(candidates[candidateIndex].layout);
      onClose();
      onSaved();
    },
  });
  const options = candidates.map(({ layout, item, line }, index) => ({
    value: index,
    label: joinDetails(
      item.name,
      formatQuantity(line.quantity, item.unit),
      formatMoney(line.lineTotal),
    ),
    description: joinDetails(
      t(`labels.layouts.titles.${layout.valueType}`),
      Object.values(splitLabelDigits(barcode, layout))
        .filter(Boolean)
        .join(' '),
    ),
  }));

  return (
    <BottomSheet
      title={t('scanning.newScaleLabel')}
      subtitle={t('scanning.newScaleLabelHelp')}
      footer={
        <>
          <FormFooter form={form} title={t('scanning.useReading')} />
          <LinkButton title={t('scanning.noneOfThese')} onPress={onReject} />
        </>
      }
      onClose={onClose}
    >
      <ChoiceField
        form={form}
        name="candidateIndex"
        label={t('scanning.whichReading')}
        options={options}
      />
    </BottomSheet>
  );
}
