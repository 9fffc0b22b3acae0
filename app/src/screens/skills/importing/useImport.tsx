import { skillLibraryApi } from '@aiteam/contract/skill-library';
import { useMutation } from '@tanstack/react-query';
import { ApiError, hasCode, upload, type UploadFile } from '@/api';
import { openSheet } from '@/components/layers';
import { toast } from '@/components/toast';
import { pickDocuments } from '@/screens/attachments/pickFiles';
import { ImportSheet } from './ImportSheet';

const TOO_LARGE = new ApiError('bundle_too_large', {
  megabytes: skillLibraryApi.preview.upload.maxBytes / 2 ** 20,
});

/** Asks for files, and shows what each holds before anything is installed. */
export function useImport(
  workspaceId: string,
  agentId?: string,
): { startImport: () => void; reading: boolean } {
  async function review(file: UploadFile): Promise<void> {
    const { items } = await upload(skillLibraryApi.preview, { params: { id: workspaceId }, file });
    await new Promise<void>((resolve) =>
      openSheet((close) => (
        <ImportSheet
          {...{ workspaceId, agentId, file }}
          previews={items}
          onClose={() => {
            close();
            resolve();
          }}
        />
      )),
    );
  }

  const { mutate, isPending } = useMutation({
    async mutationFn(files: UploadFile[]) {
      for (const file of files)
        await review(file).catch((error: unknown) =>
          toast.failure(hasCode(error, 'too_large') ? TOO_LARGE : error),
        );
    },
  });
  return {
    startImport: () => void pickDocuments().then(mutate, (error: unknown) => toast.failure(error)),
    reading: isPending,
  };
}
