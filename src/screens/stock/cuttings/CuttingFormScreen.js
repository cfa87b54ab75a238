import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import {
  AppText,
  Card,
  FormScreen,
  Notice,
  PendingFormScreen,
  SectionHeader,
  showToast,
} from '../../../components';
import { ROUTES } from '../../../constants/routes';
import {
  useAppStore,
  useErrorMessage,
  useFormatter,
  usePriceText,
  useQuery,
} from '../../../hooks';
import { getSign } from '../../../utils/money';
import { parseCuttingWeights, reindexLineErrors } from '../../../utils/stock';
import { joinDetails } from '../../../utils/text';
import { QuantityField } from '../QuantityField';
import { QuantityLines } from '../QuantityLines';
import { useLineForm } from '../useLineForm';
import { CuttingFigures } from './CuttingFigures';
import { useCuttingPreview } from './useCuttingPreview';

export const CuttingFormScreen = observer(function CuttingFormScreen({
  route,
}) {
  const { t } = useTranslation();
  const { cuttings } = useAppStore();
  const result = useQuery(cuttings.template, route.params.itemId);

  return result.data ? (
    <CuttingForm template={result.data} />
  ) : (
    <PendingFormScreen title={t('cutting.newCutting')} result={result} />
  );
});

const CuttingForm = observer(function CuttingForm({ template }) {
  const { itemId, name } = template;
  const { t } = useTranslation();
  const { formatMoney, formatPercent, formatQuantity } = useFormatter();
  const { formatUnitPrice } = usePriceText();
  const navigation = useNavigation();
  const { cuttings, profile } = useAppStore();
  const store = profile.currentStore;
  const form = useLineForm({
    defaultValues: {
      quantity: '',
      lines: template.lines.map(line => ({
        ...line,
        unit: 'kg',
        quantity: '',
      })),
    },
    async onSubmit(values, { clientId }) {
      const weights = parseCuttingWeights(values);
      try {
        const { id } = await cuttings.createCutting({
          clientId,
          storeId: store.id,
          itemId,
          ...weights,
        });
        showToast(t('cutting.confirmed'));
        navigation.replace(ROUTES.CUTTING, { cuttingId: id });
      } catch (error) {
        error.fields = reindexLineErrors(error.fields ?? {}, {
          sentLines: weights.lines,
          formLines: values.lines,
        });
        throw error;
      }
    },
  });
  const preview = useCuttingPreview(
    template,
    parseCuttingWeights(form.watch()),
  );
  // A long list of cuts pushes the preview off screen, so the button repeats its yield.
  const submitTitle = preview.data
    ? t('cutting.confirmYield', {
        percent: formatPercent(preview.data.yieldPercent),
      })
    : t('cutting.confirm');
  const describeCost = cost =>
    t('stock.cost', { cost: formatUnitPrice({ price: cost, unit: 'kg' }) });
  const describeLastWeight = quantity =>
    quantity &&
    t('cutting.lastWeight', { weight: formatQuantity(quantity, 'kg') });

  function describeCut(cut) {
    const findCut = lines => lines?.find(line => line.itemId === cut.itemId);
    const line = findCut(preview.data?.lines);
    return line
      ? joinDetails(
          describeCost(line.cost),
          t('cutting.previousCost', { cost: formatMoney(line.previousCost) }),
        )
      : describeLastWeight(findCut(template.lines)?.quantity);
  }

  function getRefusal(item) {
    if (item.id === itemId) {
      return t('cutting.cutIsInput', { name });
    }
    return item.unit !== 'kg' && t('cutting.notWeighed', { name: item.name });
  }

  return (
    <FormScreen
      form={form}
      title={t('cutting.newCutting')}
      subtitle={store.name}
      submitTitle={submitTitle}
    >
      {getSign(template.cost) === 0 && (
        <Notice
          message={t('cutting.noCost', { name })}
          onPress={() => navigation.navigate(ROUTES.ITEM_FORM, { itemId })}
        />
      )}
      <Card>
        <QuantityField
          form={form}
          name="quantity"
          unit="kg"
          label={t('cutting.inputWeight', { name })}
          hint={joinDetails(
            describeCost(template.cost),
            describeLastWeight(template.quantity),
          )}
          nextName="lines.0.quantity"
        />
      </Card>
      <SectionHeader title={t('cutting.cuts')} />
      <QuantityLines
        form={form}
        storeId={store.id}
        addTitle={t('cutting.addCut')}
        emptyMessage={t('cutting.noCuts')}
        allowsBlankLines
        getHint={describeCut}
        getRefusal={getRefusal}
      />
      <CuttingPreview preview={preview} />
    </FormScreen>
  );
});

function CuttingPreview({ preview }) {
  const { data, error, isOffline, retryRequest } = preview;
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();

  if (error?.isTransient) {
    return (
      <Notice message={t('cutting.previewFailed')} onPress={retryRequest} />
    );
  }
  if (error) {
    return (
      <Notice
        message={Object.values(error.fields ?? {})[0] ?? getErrorMessage(error)}
      />
    );
  }
  return data ? (
    <CuttingFigures cutting={data} />
  ) : (
    <AppText variant="caption" color="muted">
      {isOffline ? t('cutting.previewOffline') : t('cutting.previewHelp')}
    </AppText>
  );
}
