import { skillLibraryApi, type ImportChoice, type SkillPreview } from '@aiteam/contract/skill-library';
import { useMutation } from '@tanstack/react-query';
import { useRef, useState, type ReactElement } from 'react';
import { refresh, upload, type UploadFile } from '@/api';
import { Button } from '@/components/Button';
import { Sheet, type SheetHandle } from '@/components/Sheet';
import { toast } from '@/components/toast';
import { useTranslation } from '@/i18n/translation';
import { PreviewCard } from './PreviewCard';

interface Props {
  workspaceId: string;
  agentId?: string;
  file: UploadFile;
  previews: SkillPreview[];
  onClose: () => void;
}

export function ImportSheet({ workspaceId, agentId, file, previews, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const sheet = useRef<SheetHandle>(null);
  // A skill that the library has is still worth giving to an agent.
  const [choices, setChoices] = useState(() =>
    previews.map(({ clash }): ImportChoice => (clash === 'same' && !agentId ? 'skip' : 'add')),
  );
  const count = choices.filter((choice) => choice !== 'skip').length;
  const params = { id: workspaceId };

  const { mutate, isPending } = useMutation({
    mutationFn: () =>
      upload(skillLibraryApi.import, { params, fields: { agentId, choices: choices.join() }, file }),
    onSuccess({ names }) {
      void refresh(skillLibraryApi.list, params);
      sheet.current?.close(() => toast.success(t('skills.importing.done', { count: names.length })));
    },
    onError: (error) => toast.failure(error),
  });

  return (
    <Sheet
      ref={sheet}
      title={t('skills.importing.title')}
      onClose={onClose}
      footer={
        <Button
          label={t('skills.importing.confirm', { count })}
          disabled={count === 0}
          busy={isPending}
          onPress={() => mutate()}
        />
      }
    >
      {previews.map((preview, index) => (
        <PreviewCard
          key={index}
          preview={preview}
          isAlone={previews.length === 1}
          choice={choices[index] ?? 'skip'}
          onChoose={(choice) =>
            setChoices((earlier) => earlier.map((other, place) => (place === index ? choice : other)))
          }
        />
      ))}
    </Sheet>
  );
}
