import {
  BoxRemoveIcon,
  BoxTickIcon,
  DocumentTextIcon,
  TruckFastIcon,
} from '../../../assets/icons';

const STYLES_BY_STATE = {
  draft: { icon: DocumentTextIcon, tone: 'indigo' },
  sent: { icon: TruckFastIcon, tone: 'blue' },
  received: { icon: BoxTickIcon, tone: 'success' },
  short: { icon: BoxTickIcon, tone: 'warning' },
  cancelled: { icon: BoxRemoveIcon, tone: 'muted' },
};

/** Returns the `state` to show, which is the status or `short`, with its `icon` and `tone`. */
export function describeTransfer(transfer) {
  const state = transfer.hasShortfall ? 'short' : transfer.status;
  return { state, ...STYLES_BY_STATE[state] };
}
