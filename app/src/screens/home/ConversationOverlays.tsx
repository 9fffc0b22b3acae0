import { useEffect, useState, type ReactElement } from 'react';
import { badgeText } from '@/components/Badge';
import { ROOT_LAYER, topLayer } from '@/components/layers';
import { prefixPageTitle } from '@/platform/pageTitle';
import { onShortcut } from '@/platform/shortcut';
import { useMe } from '@/state/session';
import { useWorkspaceUnread } from '@/state/unread';
import { startMessageAlerts } from './messageAlerts';
import { QuickSwitcher } from './QuickSwitcher';

/** What leads to a conversation from any screen: alerts, the count in the page title, and Ctrl/Cmd+K. */
export function ConversationOverlays(): ReactElement | null {
  const { id: userId } = useMe();
  const [switching, setSwitching] = useState(false);
  const total = Object.values(useWorkspaceUnread()).reduce((sum, count) => sum + count, 0);

  useEffect(() => startMessageAlerts(userId), [userId]);
  useEffect(() => (total > 0 ? prefixPageTitle(`(${badgeText(total)}) `) : undefined), [total]);
  useEffect(
    () =>
      onShortcut('k', () => {
        if (topLayer() === ROOT_LAYER) setSwitching(true);
      }),
    [],
  );

  return switching ? <QuickSwitcher onClose={() => setSwitching(false)} /> : null;
}
