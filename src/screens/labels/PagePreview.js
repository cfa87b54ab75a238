import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ArrowLeft2Icon, ArrowRight2Icon } from '../../assets/icons';
import { AppText, Column, IconButton, Row } from '../../components';
import { shadows } from '../../constants/theme';
import { getPixelSize } from '../../utils/labelPages';
import { LabelPage } from './LabelPage';

/** Shows one of `pages` at the screen's width, with buttons to the others. */
export function PagePreview({ pages, pageIndex, day, format, onChangePage }) {
  const { t } = useTranslation();
  const [width, setWidth] = useState(0);
  const pageTitle = t('labels.pageNumber', {
    number: pageIndex + 1,
    total: pages.length,
  });

  return (
    <Column onLayout={event => setWidth(event.nativeEvent.layout.width)}>
      {pages.length > 1 && (
        <Row justify="space-between">
          <IconButton
            icon={ArrowLeft2Icon}
            label={t('labels.previousPage')}
            size={20}
            isDisabled={pageIndex === 0}
            onPress={() => onChangePage(pageIndex - 1)}
          />
          <AppText variant="label" isTabular>
            {pageTitle}
          </AppText>
          <IconButton
            icon={ArrowRight2Icon}
            label={t('labels.nextPage')}
            size={20}
            isDisabled={pageIndex === pages.length - 1}
            onPress={() => onChangePage(pageIndex + 1)}
          />
        </Row>
      )}
      {width > 0 && (
        <View accessible role="img" aria-label={pageTitle} style={styles.paper}>
          <LabelPage
            items={pages[pageIndex]}
            day={day}
            format={format}
            scale={width / getPixelSize(format.page).width}
            hasGuides
          />
        </View>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  paper: { boxShadow: shadows.raised },
});
