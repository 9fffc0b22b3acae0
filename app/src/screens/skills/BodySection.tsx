import type { ReactElement } from 'react';
import { SectionCard } from '@/components/SectionCard';
import { useTranslation } from '@/i18n/translation';
import { MessageText } from '@/screens/messages/MessageText';

export function BodySection({ body }: { body: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <SectionCard padded title={t('agents.instructions')}>
      <MessageText text={body || t('agents.noInstructions')} />
    </SectionCard>
  );
}
