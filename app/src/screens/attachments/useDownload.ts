import { attachmentApi, type Attachment } from '@aiteam/contract/attachments';
import { useMutation } from '@tanstack/react-query';
import { request } from '@/api';
import { toast } from '@/components/toast';
import { saveFile } from './saveFile';

/** Asks for a new link first, since the one in a cached message may have expired. */
export function useDownload({ id }: Attachment): { download: () => void; downloading: boolean } {
  const { mutate, isPending } = useMutation({
    mutationFn: async () => saveFile(await request(attachmentApi.get, { params: { id } })),
    onError: (error) => toast.failure(error),
  });
  return { download: () => mutate(), downloading: isPending };
}
