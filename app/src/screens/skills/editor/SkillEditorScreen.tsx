import type { ReactElement } from 'react';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { useTranslation } from '@/i18n/translation';
import type { RouteParams } from '@/navigation/types';
import { useSkill } from '../useSkill';
import { SkillForm } from './SkillForm';

export default function SkillEditorScreen({
  workspaceId,
  agentId,
  name,
  copyOf,
}: RouteParams['SkillEditor']): ReactElement {
  const { t } = useTranslation();
  const sourceName = name ?? copyOf;
  const source = useSkill(sourceName);
  const title = t(name ? 'skills.editor.edit' : 'skills.editor.new');

  // Once the form is up it stays, whatever becomes of the skill, so that nothing typed is lost.
  if (sourceName && !source.data)
    return (
      <Screen scroll title={title}>
        <QueryView query={source}>{() => null}</QueryView>
      </Screen>
    );
  return (
    <SkillForm key={sourceName} {...{ workspaceId, agentId, title }} source={source.data} isNew={!name} />
  );
}
