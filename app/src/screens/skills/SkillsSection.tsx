import type { Agent } from '@aiteam/contract/agents';
import { Language } from '@aiteam/contract/languages';
import { skillApi, type AgentSkill } from '@aiteam/contract/skills';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { patchItems, refresh, useAction, useApi } from '@/api';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { pickOptions } from '@/components/pickers';
import { QueryView } from '@/components/QueryView';
import { SectionCard } from '@/components/SectionCard';
import { SwitchRow } from '@/components/SwitchRow';

/** Changes to one agent's skills are saved in the order made, and the list is then read again. */
const inOrder = (id: string) => ({ scope: { id }, onSettled: () => void refresh(skillApi.list, { id }) });

function EditableSkill({ agentId: id, skill }: { agentId: string; skill: AgentSkill }): ReactElement {
  const { t } = useTranslation();
  const toggle = useAction(skillApi.toggle, inOrder(id));
  const remove = useAction(skillApi.remove, inOrder(id));
  const params = { id, name: skill.name };

  function setEnabled(enabled: boolean): void {
    patchItems(skillApi.list, { id }, (items) =>
      items.map((item) => (item.name === skill.name ? { ...item, enabled } : item)),
    );
    toggle.mutate({ params, body: { enabled } });
  }

  return (
    <SwitchRow
      bold
      title={skill.title}
      subtitle={skill.description}
      value={skill.enabled}
      onChange={setEnabled}
      actions={
        <IconButton
          icon="trash-outline"
          label={t('skills.remove', { name: skill.title })}
          disabled={remove.isPending}
          onPress={() => remove.mutate({ params })}
        />
      }
    />
  );
}

export function SkillsSection({ agent: { id, can } }: { agent: Agent }): ReactElement {
  const { t, i18n } = useTranslation();
  const query = { locale: Language.parse(i18n.language) };
  const skills = useApi(skillApi.list, { params: { id }, query, keepPrevious: true });
  const library = useApi(skillApi.library, { query, enabled: can.manage });
  const add = useAction(skillApi.add, inOrder(id));
  const held = skills.data?.items ?? [];
  const shown = held.filter(({ enabled }) => enabled || can.manage);
  const addable = (library.data?.items ?? []).filter(
    ({ name }) => !held.some((skill) => skill.name === name),
  );

  async function chooseSkills(): Promise<void> {
    const options = addable.map(({ name, title, description }) => ({
      value: name,
      label: title,
      description,
    }));
    const names = await pickOptions({ title: t('skills.library'), options, confirmLabel: t('skills.add') });
    for (const name of names ?? []) add.mutate({ params: { id }, body: { name } });
  }

  return (
    <QueryView query={skills}>
      {() => (
        <SectionCard
          title={t('skills.title')}
          action={
            can.manage &&
            addable.length > 0 && <Button variant="plain" label={t('skills.add')} onPress={chooseSkills} />
          }
        >
          {shown.length === 0 && <ListRow tone="secondary" lines={4} title={t('skills.none')} />}
          {shown.map((skill) =>
            can.manage ? (
              <EditableSkill key={skill.name} agentId={id} skill={skill} />
            ) : (
              <ListRow key={skill.name} bold lines={4} title={skill.title} subtitle={skill.description} />
            ),
          )}
        </SectionCard>
      )}
    </QueryView>
  );
}
