import type { ReactElement } from 'react';
import { Text } from '@/components/Text';
import { usePresenceWords } from '@/components/usePresenceWords';

/** A member's presence in one line, such as under their name in a DM. */
export function PresenceLine({ memberId }: { memberId: string | undefined }): ReactElement | null {
  const words = usePresenceWords(memberId);
  if (!words) return null;
  return (
    <Text
      aria-live="polite"
      variant="caption"
      tone={words.isObstructed ? 'warning' : 'secondary'}
      numberOfLines={1}
    >
      {[words.state, words.status, words.reason].filter(Boolean).join(' · ')}
    </Text>
  );
}
