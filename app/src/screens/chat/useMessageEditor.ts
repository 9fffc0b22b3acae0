import { limits } from '@aiteam/contract/limits';
import { mentionInProgress } from '@aiteam/contract/mentions';
import { useRef, useState, type RefObject } from 'react';
import type { TextInput, TextInputChangeEvent, TextInputKeyPressEvent } from 'react-native';
import { replaceText, shortcutKey } from '@/platform/textField';
import type { Draft } from '@/state/drafts';
import { useMembers, type MemberProfile } from '@/state/members';
import { useMe } from '@/state/session';
import { suggestMembers } from './MentionPicker';

export const EMPTY_DRAFT: Draft = { text: '', mentionHints: [] };

type Shortcuts = Record<string, (() => void) | undefined>;

interface MessageEditor extends Draft {
  /** Who the mention at the caret could be. */
  suggestions: MemberProfile[];
  active?: MemberProfile;
  setText: (text: string) => void;
  setCaret: (caret: number) => void;
  countEdit: (event: TextInputChangeEvent) => void;
  /** Keys work the suggestions while there are any, and otherwise these shortcuts. */
  onKeyPress: (event: TextInputKeyPressEvent, shortcuts?: Shortcuts) => void;
  mention: (member: MemberProfile) => void;
  clear: () => void;
}

/** The text of a message that is being written or edited, and the mention that is being typed in it. */
export function useMessageEditor(
  field: RefObject<TextInput | null>,
  initial: Draft,
  onChange: (draft: Draft) => void,
): MessageEditor {
  const [draft, setDraft] = useState(initial);
  const [caret, setCaret] = useState(0);
  const [activeIndex, setActiveIndex] = useState(0);
  const [closedAt, setClosedAt] = useState<number>();
  const editCount = useRef(0);
  const { text, mentionHints } = draft;

  const myId = useMe().id;
  const members = useMembers().data ?? [];
  const others = () => members.filter(({ memberId }) => memberId !== myId);
  const typed = mentionInProgress(text, caret);
  const suggestions = typed && typed.start !== closedAt ? suggestMembers(others(), typed.query) : [];

  function save(next: Draft, nextCaret: number): void {
    setDraft(next);
    setCaret(nextCaret);
    setActiveIndex(0);
    if (next.text.length <= (closedAt ?? 0)) setClosedAt(undefined);
    onChange(next);
  }

  function rewrite(next: Draft, nextCaret: number): void {
    if (field.current) replaceText(field.current, next.text, nextCaret, editCount.current);
    field.current?.focus();
    save(next, nextCaret);
  }

  function mention({ memberId, displayName }: MemberProfile): void {
    if (!typed) return;
    const before = `${text.slice(0, typed.start)}@${displayName} `;
    const hints = [...new Set([...mentionHints, memberId])].slice(-limits.mentionsPerMessage);
    rewrite({ text: before + text.slice(caret), mentionHints: hints }, before.length);
    setClosedAt(typed.start);
  }

  const moveActive = (step: number) =>
    setActiveIndex((activeIndex + step + suggestions.length) % suggestions.length);
  const pickerShortcuts = (member: MemberProfile): Shortcuts => ({
    Enter: () => mention(member),
    Tab: () => mention(member),
    ArrowDown: () => moveActive(1),
    ArrowUp: () => moveActive(-1),
    Escape: () => setClosedAt(typed?.start),
  });

  const active = suggestions[activeIndex];
  return {
    ...draft,
    suggestions,
    active,
    setCaret,
    countEdit: ({ nativeEvent }) => void (editCount.current = nativeEvent.eventCount),
    // The field reports its caret after its text, so until then it is taken to have moved with the edit.
    setText: (next) =>
      save(
        { text: next, mentionHints },
        Math.max(0, Math.min(next.length, caret + next.length - text.length)),
      ),
    mention,
    onKeyPress(event, shortcuts = {}) {
      const shortcut = (active ? pickerShortcuts(active) : shortcuts)[shortcutKey(event) ?? ''];
      if (!shortcut) return;
      event.preventDefault();
      shortcut();
    },
    clear: () => rewrite(EMPTY_DRAFT, 0),
  };
}
