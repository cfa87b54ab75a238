import { ROUTES } from '../../constants/routes';
import { LabelLayoutsScreen } from './LabelLayoutsScreen';
import { LabelPreviewScreen } from './LabelPreviewScreen';
import { LabelsScreen } from './LabelsScreen';

export const labelScreens = {
  owner: {
    [ROUTES.LABELS]: LabelsScreen,
    [ROUTES.LABEL_PREVIEW]: LabelPreviewScreen,
    [ROUTES.LABEL_LAYOUTS]: LabelLayoutsScreen,
  },
};
