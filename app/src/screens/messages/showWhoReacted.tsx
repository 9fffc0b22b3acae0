import type { Reaction } from '@aiteam/contract/messages';
import { openSheet } from '@/components/layers';
import { MemberRow } from '@/components/MemberRow';
import { List } from '@/components/PagedList';
import { Sheet } from '@/components/Sheet';
import { i18n } from '@/i18n';

export function showWhoReacted(reactions: Reaction[]): void {
  const memberIds = [...new Set(reactions.flatMap((reaction) => reaction.memberIds))];
  const emojiOf = (memberId: string) =>
    reactions.flatMap((reaction) => (reaction.memberIds.includes(memberId) ? reaction.emoji : [])).join(' ');
  openSheet((close) => (
    <Sheet layout="list" title={i18n.t('messages.whoReacted')} onClose={close}>
      <List
        data={memberIds}
        renderItem={({ item }) => <MemberRow memberId={item} subtitle={emojiOf(item)} />}
      />
    </Sheet>
  ));
}
