import type { Skill } from '@aiteam/contract/skill-library';
import { useState, type ReactElement } from 'react';
import { Field } from '@/components/form';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { QueryView } from '@/components/QueryView';
import { SectionCard } from '@/components/SectionCard';
import { Text } from '@/components/Text';
import { TextDiff } from '@/components/TextDiff';
import { useTranslation } from '@/i18n/translation';
import { useSkillFile } from '../files/useSkillFile';

interface Props {
  before: Skill;
  after: Skill;
}

const hashIn = ({ files }: Skill, path: string): string | undefined =>
  files.find((file) => file.path === path)?.hash;

function FileDiff({ before, after, path }: Props & { path: string }): ReactElement {
  const { t } = useTranslation();
  const [old, current] = [useSkillFile(before, path), useSkillFile(after, path)];
  const absent = { data: { text: '', isCut: false } };
  return (
    <QueryView query={hashIn(before, path) ? old : { ...old, ...absent }}>
      {(was) => (
        <QueryView query={hashIn(after, path) ? current : { ...current, ...absent }}>
          {({ text, isCut }) => (
            <>
              {(text === null || isCut) && (
                <Notice text={t(isCut ? 'skills.files.cut' : 'skills.files.notText')} />
              )}
              {text !== null && <TextDiff before={was.text ?? ''} after={text} />}
            </>
          )}
        </QueryView>
      )}
    </QueryView>
  );
}

function ChangedFile({ before, after, path }: Props & { path: string }): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const detail = !hashIn(before, path)
    ? t('diff.added')
    : hashIn(after, path)
      ? undefined
      : t('diff.removed');
  return (
    <>
      <ListRow
        icon={open ? 'chevron-down' : 'chevron-forward'}
        title={path}
        detail={detail}
        aria-expanded={open}
        onPress={() => setOpen(!open)}
      />
      {open && <FileDiff before={before} after={after} path={path} />}
    </>
  );
}

export function SkillChanges({ before, after }: Props): ReactElement {
  const { t } = useTranslation();
  const texts = [
    { label: t('skills.editor.description'), was: before.modelDescription, is: after.modelDescription },
    { label: t('agents.instructions'), was: before.body, is: after.body },
  ].filter(({ was, is }) => was !== is);
  const paths = [...new Set([...after.files, ...before.files].map(({ path }) => path))].filter(
    (path) => hashIn(before, path) !== hashIn(after, path),
  );

  if (texts.length + paths.length === 0)
    return <Text tone="secondary">{t('skills.versions.onlyHeader')}</Text>;
  return (
    <>
      {texts.map(({ label, was, is }) => (
        <Field key={label} label={label}>
          <TextDiff before={was} after={is} />
        </Field>
      ))}
      {paths.length > 0 && (
        <SectionCard title={t('skills.files.title')}>
          {paths.map((path) => (
            <ChangedFile key={path} before={before} after={after} path={path} />
          ))}
        </SectionCard>
      )}
    </>
  );
}
