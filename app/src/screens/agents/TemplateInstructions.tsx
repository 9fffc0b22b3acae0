import type { AgentTemplate } from '@aiteam/contract/templates';
import type { ReactElement } from 'react';
import { Notice } from '@/components/Notice';
import { useTranslation } from '@/i18n/translation';

/** Stands for a template's English instructions until the reader asks for them. */
export function TemplateInstructions({
  template,
  onShow,
}: {
  template: AgentTemplate;
  onShow: () => void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Notice
      text={t('agents.templateInstructions', { role: template.role })}
      action={{ label: t('skills.showEnglish'), onPress: onShow }}
    />
  );
}
