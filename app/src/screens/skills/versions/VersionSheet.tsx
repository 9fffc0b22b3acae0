import type { Skill } from '@aiteam/contract/skill-library';
import { useMutation } from '@tanstack/react-query';
import { useRef, useState, type ReactElement } from 'react';
import { Button } from '@/components/Button';
import { QueryView } from '@/components/QueryView';
import { Segmented } from '@/components/Segmented';
import { Sheet, type SheetHandle } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { toast } from '@/components/toast';
import { useTranslation } from '@/i18n/translation';
import { AsksSection } from '../AsksSection';
import { BodySection } from '../BodySection';
import { FilesSection } from '../files/FilesSection';
import { useSkill } from '../useSkill';
import { SkillChanges } from './SkillChanges';

const VIEWS = ['changes', 'whole'] as const;

function Changes({ skill, since }: { skill: Skill; since: number }): ReactElement {
  return (
    <QueryView query={useSkill(skill.name, since)}>
      {(before) => (
        <>
          <SkillChanges before={before} after={skill} />
          {JSON.stringify(before.asks) !== JSON.stringify(skill.asks) && <AsksSection asks={skill.asks} />}
        </>
      )}
    </QueryView>
  );
}

interface Props {
  name: string;
  version: number;
  /** The version to compare it with, or 0 for none. */
  since: number;
  action?: { label: string; run: () => Promise<unknown> };
  onClose: () => void;
}

/** One version of a skill, to read before restoring it or moving an agent to it. */
export function VersionSheet({ name, version, since, action, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const sheet = useRef<SheetHandle>(null);
  const query = useSkill(name, version);
  const [view, setView] = useState<(typeof VIEWS)[number]>(since ? 'changes' : 'whole');
  const { mutate, isPending } = useMutation({
    mutationFn: action?.run,
    onSuccess: () => sheet.current?.close(),
    onError: (error) => toast.failure(error),
  });
  const title = t('skills.versions.number', { version });

  return (
    <Sheet
      ref={sheet}
      title={title}
      onClose={onClose}
      footer={action && <Button label={action.label} busy={isPending} onPress={() => mutate()} />}
    >
      {since > 0 && (
        <Segmented
          label={title}
          options={VIEWS.map((value) => ({ value, label: t(`skills.versions.${value}`) }))}
          value={view}
          onChange={setView}
        />
      )}
      <QueryView query={query}>
        {(skill) =>
          view === 'changes' ? (
            <Changes skill={skill} since={since} />
          ) : (
            <>
              <Text>{skill.description}</Text>
              <AsksSection asks={skill.asks} />
              <BodySection body={skill.body} />
              <FilesSection skill={skill} />
            </>
          )
        }
      </QueryView>
    </Sheet>
  );
}
