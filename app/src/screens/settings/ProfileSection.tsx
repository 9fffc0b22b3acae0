import { userApi } from '@aiteam/contract/users';
import type { ReactElement } from 'react';
import { request, upload } from '@/api';
import { Avatar } from '@/components/Avatar';
import { FormSheet, TextField, useForm } from '@/components/form';
import { openSheet } from '@/components/layers';
import { ListRow } from '@/components/ListRow';
import { PictureRow } from '@/components/PictureRow';
import { SectionCard } from '@/components/SectionCard';
import { useTranslation } from '@/i18n/translation';
import { providerNames } from '@/screens/auth/providerNames';
import { updateMe, useMe } from '@/state/session';

function NameSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const form = useForm(userApi.update.body, { displayName: useMe().displayName });
  return (
    <FormSheet
      title={t('settings.editName')}
      form={form}
      submitLabel={t('common.save')}
      onSubmit={(body) => request(userApi.update, { body }).then(updateMe)}
      onClose={onClose}
    >
      <TextField
        form={form}
        name="displayName"
        label={t('auth.yourName')}
        autoComplete="name"
        autoCapitalize="words"
        autoFocus
      />
    </FormSheet>
  );
}

export function ProfileSection(): ReactElement {
  const { t } = useTranslation();
  const { displayName, avatarUrl, authProvider } = useMe();
  return (
    <SectionCard>
      <ListRow
        bold
        title={displayName}
        subtitle={
          authProvider === 'local'
            ? t('settings.localAccount')
            : t('settings.providerAccount', { provider: providerNames[authProvider] })
        }
        leading={<Avatar name={displayName} imageUrl={avatarUrl} size={48} />}
      />
      <ListRow
        chevron
        icon="create-outline"
        title={t('settings.editName')}
        onPress={() => openSheet((close) => <NameSheet onClose={close} />)}
      />
      <PictureRow
        title={t('account.photo')}
        hasPicture={avatarUrl !== null}
        onUpload={(file) => upload(userApi.setPhoto, { file }).then(updateMe)}
        onRemove={() => request(userApi.removePhoto).then(updateMe)}
      />
    </SectionCard>
  );
}
