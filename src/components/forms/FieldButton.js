import { useTranslation } from 'react-i18next';

import { ArrowDown2Icon } from '../../assets/icons';
import { layout } from '../../constants/layout';
import { AppText } from '../base/AppText';
import { Icon } from '../base/Icon';
import { Touchable } from '../base/Touchable';
import { InputFrame } from '../controls/InputFrame';

/** Looks like an input and shows `text`, but opens a sheet or picker. */
export function FieldButton({
  label,
  text,
  icon = ArrowDown2Icon,
  isInvalid,
  ...props
}) {
  const { t } = useTranslation();
  const shownText = text ?? t('common.choose');
  return (
    <Touchable
      aria-label={`${label}: ${shownText}`}
      pressedScale={0.99}
      {...props}
    >
      <InputFrame isInvalid={isInvalid}>
        <AppText
          color={text ? 'text' : 'muted'}
          numberOfLines={1}
          style={layout.fill}
        >
          {shownText}
        </AppText>
        <Icon icon={icon} color="muted" size={18} />
      </InputFrame>
    </Touchable>
  );
}
