import { useTranslation } from 'react-i18next';

import { Badge, ListRow } from '../../components';
import { useDayRangeText } from '../../hooks';
import { joinDetails } from '../../utils/text';
import { LEAVE_TYPES, TONES_BY_STATUS } from './leaveStyles';

export function LeaveRow({ request, showsMember = false, onPress }) {
  const { t } = useTranslation();
  const formatDayRange = useDayRangeText();
  const typeName = t(`leave.types.${request.type}`);
  const dates = formatDayRange(request);

  return (
    <ListRow
      {...LEAVE_TYPES[request.type]}
      title={showsMember ? request.memberName : typeName}
      subtitle={joinDetails(dates, showsMember && typeName)}
      value={t('leave.dayCount', { count: request.days })}
      badge={
        <Badge
          title={t(`leave.statuses.${request.status}`)}
          tone={TONES_BY_STATUS[request.status]}
        />
      }
      onPress={onPress && (() => onPress(request))}
    />
  );
}
