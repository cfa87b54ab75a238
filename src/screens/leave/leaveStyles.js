import {
  CalendarIcon,
  HealthIcon,
  ProfileIcon,
  Sun1Icon,
} from '../../assets/icons';

export const LEAVE_TYPES = {
  vacation: { icon: Sun1Icon, tone: 'blue' },
  sick: { icon: HealthIcon, tone: 'danger' },
  personal: { icon: ProfileIcon, tone: 'indigo' },
  other: { icon: CalendarIcon, tone: 'muted' },
};

export const TONES_BY_STATUS = {
  pending: 'warning',
  approved: 'success',
  rejected: 'danger',
  cancelled: 'muted',
};
