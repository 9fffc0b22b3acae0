import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import type { UploadFile } from '@/api';
import { useTranslation } from '@/i18n/translation';
import { pickPicture } from '@/screens/attachments/pickFiles';
import { useTheme } from '@/theme';
import { ListRow } from './ListRow';
import { anchorOf, showMenu } from './menu';
import { toast } from './toast';

interface Props {
  title: string;
  hasPicture: boolean;
  onUpload: (file: UploadFile) => Promise<unknown>;
  onRemove: () => Promise<unknown>;
}

/** The settings row that changes or removes a photo or an icon. */
export function PictureRow({ title, hasPicture, onUpload, onRemove }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { mutate: save, isPending } = useMutation({
    mutationFn: (file: UploadFile | null) => (file ? onUpload(file) : onRemove()),
    onError: (error) => toast.failure(error),
  });

  async function choose(): Promise<void> {
    const [file] = await pickPicture();
    if (file) save(file);
  }

  const items = [
    { label: t('picture.choose'), icon: 'image-outline', onPress: choose },
    { label: t('common.remove'), icon: 'trash-outline', destructive: true, onPress: () => save(null) },
  ] as const;

  return (
    <ListRow
      chevron
      icon="image-outline"
      title={title}
      disabled={isPending}
      trailing={isPending && <ActivityIndicator aria-hidden color={colors.secondary} />}
      onPress={(event) =>
        hasPicture ? showMenu({ title, items: [...items], anchor: anchorOf(event) }) : choose()
      }
    />
  );
}
