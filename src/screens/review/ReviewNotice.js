import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../components';
import { ROUTES } from '../../constants/routes';
import { useAppStore, useQuery } from '../../hooks';

/** The count of what needs a decision. It names the kind when there is only one. */
export const ReviewNotice = observer(function ReviewNotice() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const overview = useQuery(useAppStore().review.overview).data;
  if (!overview?.reviewCount) {
    return null;
  }

  const kinds = Object.keys(overview.reviewCounts).filter(
    kind => overview.reviewCounts[kind] > 0,
  );
  return (
    <Notice
      message={t(
        `review.notices.${kinds.length === 1 ? kinds[0] : 'reviewItems'}`,
        { count: overview.reviewCount },
      )}
      onPress={() => navigation.navigate(ROUTES.REVIEW)}
    />
  );
});
