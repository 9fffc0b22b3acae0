import type { Channel } from '@aiteam/contract/channels';
import type { MemberProfile } from '@/state/members';
import { openSheet } from './layers';
import { OptionPicker, type Option } from './OptionPicker';

export type { Option };

interface Choice<Value> {
  title: string;
  /** A long list gets a search field. */
  options: Option<Value>[];
}

function pick<Value>(
  choice: Choice<Value> & { selected: Value[]; confirmLabel?: string },
): Promise<Value[] | undefined> {
  return new Promise((resolve) => {
    openSheet((close) => (
      <OptionPicker
        {...choice}
        onPick={resolve}
        onClose={() => {
          close();
          resolve(undefined);
        }}
      />
    ));
  });
}

/** Resolves to the value that was chosen, or to undefined when the user backs out. */
export async function pickOption<Value>({
  selected,
  ...choice
}: Choice<Value> & { selected?: Value }): Promise<Value | undefined> {
  return (await pick({ ...choice, selected: selected === undefined ? [] : [selected] }))?.[0];
}

export function pickOptions<Value>({
  selected = [],
  ...choice
}: Choice<Value> & { selected?: Value[]; confirmLabel: string }): Promise<Value[] | undefined> {
  return pick({ ...choice, selected });
}

/** Makes either picker a member picker. */
export const memberOptions = (members: MemberProfile[]): Option<string>[] =>
  members.map(({ memberId, displayName, roleTitle }) => ({
    value: memberId,
    memberId,
    label: displayName,
    description: roleTitle ?? undefined,
  }));

export function channelOption({ id, name, kind, isPrivate }: Channel): Option<string> {
  const icon = isPrivate ? 'lock-closed-outline' : 'chatbubble-outline';
  return { value: id, label: name, icon: kind === 'dm' ? 'person-outline' : icon };
}
