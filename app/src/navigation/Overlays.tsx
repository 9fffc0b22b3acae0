import { memo, type ReactElement } from 'react';
import { ApprovalAlerts } from '@/screens/computers/ApprovalAlerts';
import { CreditWall } from '@/screens/credits/CreditWall';
import { ConversationOverlays } from '@/screens/home/ConversationOverlays';

/** Mounted for as long as a workspace is open, after the screens: the place for what belongs to no one screen. */
export const Overlays = memo(function Overlays(): ReactElement {
  return (
    <>
      <ConversationOverlays />
      <ApprovalAlerts />
      <CreditWall />
    </>
  );
});
