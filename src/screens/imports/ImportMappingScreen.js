import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  AppText,
  Card,
  FormScreen,
  PendingFormScreen,
  SectionHeader,
} from '../../components';
import { useAppForm, useAppStore, useQuery } from '../../hooks';
import {
  buildMappingBody,
  buildMappingFormValues,
  OPTIONAL_FIELDS,
  REQUIRED_FIELDS,
  SETTINGS,
} from '../../models/scales/importMapping';
import { MappingField } from './MappingField';

export const ImportMappingScreen = observer(function ImportMappingScreen({
  navigation,
  route,
}) {
  const { t } = useTranslation();
  const { imports } = useAppStore();
  const result = useQuery(imports.detail, route.params.importId);
  return result.data ? (
    <MappingForm initialJob={result.data} onDone={navigation.goBack} />
  ) : (
    <PendingFormScreen title={t('imports.mapping')} result={result} />
  );
});

function MappingForm({ initialJob, onDone }) {
  const { t } = useTranslation();
  const { imports } = useAppStore();
  // The fields keep their order while the screen closes over a new preview.
  const [job] = useState(initialJob);
  const defaultValues = buildMappingFormValues(job);
  const form = useAppForm({
    defaultValues,
    async onSubmit(values) {
      await imports.updateMapping(
        job.id,
        buildMappingBody(values, defaultValues),
      );
      onDone();
    },
  });

  const askedPaths = Object.keys(job.questions);
  const columnPaths = [
    ...REQUIRED_FIELDS[job.kind],
    ...OPTIONAL_FIELDS[job.kind],
  ].map(field => `columns.${field}`);
  const isSettled = path => !askedPaths.includes(path);
  const renderField = path => (
    <MappingField key={path} form={form} job={job} path={path} />
  );

  return (
    <FormScreen
      form={form}
      title={t('imports.mapping')}
      subtitle={job.fileName}
      submitTitle={t('imports.updatePreview')}
    >
      <AppText variant="caption" color="muted">
        {t('imports.mappingHelp')}
      </AppText>
      {askedPaths.length > 0 && (
        <Card gap="lg">{askedPaths.map(renderField)}</Card>
      )}
      <SectionHeader title={t('imports.formats')} />
      <Card gap="lg">
        {SETTINGS[job.kind].filter(isSettled).map(renderField)}
      </Card>
      <SectionHeader title={t('imports.columns')} />
      <Card gap="lg">{columnPaths.filter(isSettled).map(renderField)}</Card>
    </FormScreen>
  );
}
