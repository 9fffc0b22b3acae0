import { limits } from '@aiteam/contract/limits';
import { mentionInProgress } from '@aiteam/contract/mentions';
import { useLayoutEffect, useState, type RefObject } from 'react';
import type { TextInput } from 'react-native';
import { fitToText, replaceText } from '@/platform/textField';
import { drafts, type Draft } from '@/state/drafts';
import { useMembers, type MemberProfile } from '@/state/members';
import { useMe } from '@/state/session';
import { suggestMembers } from './MentionPicker';

const EMPTY: Draft = { text: '', mentionHints: [] };

interface DraftEditor extends Draft {
  /** Who the mention at the caret could be. */
  suggestions: MemberProfile[];
  active?: MemberProfile;
  setText: (text: string) => void;
  setCaret: (caret: number) => void;
  moveActive: (step: number) => void;
  dismissSuggestions: () => void;
  mention: (member: MemberProfile) => void;
  clear: () => void;
}

/** The text of a composer, kept on the device, and the mention that is being typed in it. */
export function useDraft(id: string, field: RefObject<TextInput | null>): DraftEditor {
  const [draft, setDraft] = useState(() => drafts.useRecords.getState()[id] ?? EMPTY);
  const [caret, setCaret] = useState(0);
  const [activeIndex, setActiveIndex] = useState(0);
  const [closedAt, setClosedAt] = useState<number>();
  const { text, mentionHints } = draft;

  useLayoutEffect(() => {
    if (field.current) fitToText(field.current);
  }, [field, text]);

  const myId = useMe().id;
  const others = (useMembers().data ?? []).filter(({ memberId }) => memberId !== myId);
  const typed = mentionInProgress(text, caret);
  const suggestions = typed && typed.start !== closedAt ? suggestMembers(others, typed.query) : [];

  function save(next: Draft, nextCaret: number): void {
    setDraft(next);
    setCaret(nextCaret);
    setActiveIndex(0);
    if (next.text.length <= (closedAt ?? 0)) setClosedAt(undefined);
    if (next.text) drafts.put(id, next);
    else drafts.remove(id);
  }

  function rewrite(next: Draft, nextCaret: number): void {
    if (field.current) replaceText(field.current, next.text, nextCaret);
    field.current?.focus();
    save(next, nextCaret);
  }

  return {
    ...draft,
    suggestions,
    active: suggestions[activeIndex],
    setCaret,
    // The field reports its caret after its text, so until then it is taken to have moved with the edit.
    setText: (next) =>
      save(
        { text: next, mentionHints },
        Math.max(0, Math.min(next.length, caret + next.length - text.length)),
      ),
    moveActive: (step) => setActiveIndex((activeIndex + step + suggestions.length) % suggestions.length),
    dismissSuggestions: () => setClosedAt(typed?.start),
    mention({ memberId, displayName }) {
      if (!typed) return;
      const before = `${text.slice(0, typed.start)}@${displayName} `;
      const hints = [...new Set([...mentionHints, memberId])].slice(-limits.mentionsPerMessage);
      rewrite({ text: before + text.slice(caret), mentionHints: hints }, before.length);
      setClosedAt(typed.start);
    },
    clear: () => rewrite(EMPTY, 0),
  };
}
